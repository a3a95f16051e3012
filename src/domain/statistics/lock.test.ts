import { parseLocalTime, TIMEZONE } from '../../../test/builders';
import { findInsightsLock } from './lock';

const findLock = (firstEntry: string, now: string) =>
  findInsightsLock(parseLocalTime(firstEntry), parseLocalTime(now), TIMEZONE);

test('is locked for 7 days while the diary has no entry', () => {
  expect(findInsightsLock(null, 0, TIMEZONE)).toEqual({ remainingDayCount: 7, unlockTime: null });
});

test.each([
  ['2027-01-04 12:00', 7],
  ['2027-01-10 12:00', 1],
  ['2027-01-11 11:59', 0],
])('is locked at %s with %i days remaining', (now, expectedDayCount) => {
  expect(findLock('2027-01-04 12:00', now)?.remainingDayCount).toBe(expectedDayCount);
});

test('unlocks 7 days after the first entry', () => {
  expect(findLock('2027-01-04 12:00', '2027-01-11 12:00')).toBeNull();
});

test.each([
  ['2027-03-25 12:00', '2027-04-01 12:00'],
  ['2027-10-28 12:00', '2027-11-04 12:00'],
])('keeps the clock time of %s across a clock change', (firstEntry, expectedTime) => {
  expect(findLock(firstEntry, firstEntry)?.unlockTime).toBe(parseLocalTime(expectedTime));
});
