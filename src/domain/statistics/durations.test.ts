import { buildPeriod, buildSeizure } from '../../../test/buildPeriod';
import { summarizeDurations } from './durations';

const summarize = (durations: (number | null)[], seizureCount = 1) => {
  const events = durations.map(durationSec =>
    buildSeizure('2027-01-03 10:00', { durationSec, seizureCount }),
  );
  return summarizeDurations(buildPeriod({ events }).seizures);
};

test('gives the mean, median and longest duration', () => {
  expect(summarize([100, 9, 20])).toMatchObject({ meanSec: 43, medianSec: 20, longestSec: 100 });
});

test('takes the median of an even count between its two middle values', () => {
  expect(summarize([10, 20, 30, 200])?.medianSec).toBe(25);
});

test('leaves out events without a duration, but not a duration of 0', () => {
  expect(summarize([60, null, 0])).toMatchObject({ timedCount: 2, meanSec: 30 });
});

test('counts an event once whatever its seizureCount', () => {
  expect(summarize([60], 5)?.timedCount).toBe(1);
});

test('counts 5 minutes or longer as long', () => {
  expect(summarize([299, 300, 301])?.longCount).toBe(2);
});

test('has no summary when no event has a duration', () => {
  expect(summarize([null])).toBeNull();
});
