import { HOUR_MS } from '../../domain/dates';
import { getSyncCondition, needsClockNotice } from './syncCondition';

test.each([
  [{}, 'upToDate'],
  [{ pendingCount: 1 }, 'syncing'],
  [{ lastSyncTime: null }, 'restoring'],
  [{ failedCount: 1, pendingCount: 1 }, 'rejected'],
  [{ failedCount: 1, failure: 'unreachable' }, 'unreachable'],
])('describes %j as %s', (facts, expected) => {
  const idleFacts = { pendingCount: 0, failedCount: 0, failure: null, lastSyncTime: 0 };

  expect(getSyncCondition({ ...idleFacts, ...facts })).toBe(expected);
});

test.each([
  [1, 0, false],
  [1.01, 0, true],
  [-1.01, 0, true],
  [3.01, 3, false],
  [0, 3, false],
  [-3, 3, true],
])('with the clock %f h ahead and %f h dismissed, a notice is %s', (hours, dismissed, expected) => {
  expect(needsClockNotice(hours * HOUR_MS, dismissed * HOUR_MS)).toBe(expected);
});
