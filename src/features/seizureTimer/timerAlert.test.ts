import { createTestDevice } from '../../../test/testDevice';
import { MINUTE_MS } from '../../domain/dates';
import { readActionPlan, saveActionPlan } from './actionPlan';
import { createTimer } from './seizureTimer';
import { discardTimer, startTimer } from './timerActions';
import { createAlertReconciler } from './timerAlert';

const createAlertingDevice = async () => {
  const device = await createTestDevice();
  const timer = await startTimer(device.database, createTimer(device.clock));
  const reconcileAlert = createAlertReconciler(device.services, device.database);
  await reconcileAlert();
  return { ...device, timer, reconcileAlert, notifier: device.services.notifier };
};

test('schedules the notification at the threshold', async () => {
  const { notifier, timer } = await createAlertingDevice();

  expect(await notifier.getScheduledNotifications()).toMatchObject([
    { id: 'seizure-timer', at: timer.startTime + 5 * MINUTE_MS, content: { hasSound: true } },
  ]);
});

test('moves the notification when the threshold changes', async () => {
  const { database, clock, notifier, timer, reconcileAlert } = await createAlertingDevice();
  const values = await database.read(readActionPlan);
  await saveActionPlan(database, clock, { ...values, threshold: { minutes: '3', seconds: '' } });

  await reconcileAlert();

  expect(await notifier.getScheduledNotifications()).toMatchObject([
    { at: timer.startTime + 3 * MINUTE_MS },
  ]);
});

test('cancels the notification when the timer ends', async () => {
  const { database, clock, notifier, timer, reconcileAlert } = await createAlertingDevice();
  await discardTimer(database, clock, timer);

  await reconcileAlert();

  expect(await notifier.getScheduledNotifications()).toEqual([]);
});

test('leaves the displayed notification while the timer runs', async () => {
  const { clock, notifier, reconcileAlert } = await createAlertingDevice();
  clock.advanceTime(6 * MINUTE_MS);

  await reconcileAlert();

  expect(await notifier.getDisplayedNotifications()).toMatchObject([{ id: 'seizure-timer' }]);
});
