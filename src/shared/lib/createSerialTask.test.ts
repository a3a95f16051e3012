import { createSerialTask } from './createSerialTask';

test('answers the calls made during a run with one more run', async () => {
  const laterRuns: Promise<void>[] = [];
  const task = jest.fn().mockImplementationOnce(async () => {
    laterRuns.push(runTask(), runTask());
  });
  const runTask = createSerialTask(task);

  await runTask();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

test('runs again after a failure', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed'));
  const runTask = createSerialTask(task);
  await Promise.allSettled([runTask()]);

  await runTask();

  expect(task).toHaveBeenCalledTimes(2);
});
