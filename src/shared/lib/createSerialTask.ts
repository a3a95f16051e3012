/**
 * Wraps `task` so that its runs never overlap. Every call is answered by a run that starts after
 * the call, and the calls made while a run is in progress share the next one.
 */
export const createSerialTask = (task: () => Promise<void>): (() => Promise<void>) => {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return () => {
    if (!nextRun) {
      nextRun = lastRun.then(() => {
        nextRun = null;
        return task();
      });
      lastRun = nextRun.catch(() => undefined);
    }
    return nextRun;
  };
};
