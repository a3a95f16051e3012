import { buildEvent } from '../../../test/builders';
import { describeLastSeizure, isRepeatable } from './lastSeizure';

test.each([
  ['2027-01-10T00:05:00.000Z', 1, 'Last seizure logged today at 00:05'],
  ['2027-01-10T09:30:00.000Z', 5, '5 seizures logged today, the last at 09:30'],
  ['2027-01-09T23:55:00.000Z', 1, 'Last seizure logged yesterday at 23:55'],
  ['2027-01-04T23:55:00.000Z', 3, 'Last seizure logged 6 days ago'],
])('describes a seizure at %s with %i on its date', (startedAt, seizureCount, expectedText) => {
  const summary = { lastSeizure: buildEvent({ startedAt }), lastDateSeizureCount: seizureCount };

  expect(describeLastSeizure(summary, '2027-01-10')).toBe(expectedText);
});

test.each([
  ['2027-01-09T00:00:00.000Z', true],
  ['2027-01-08T23:59:00.000Z', false],
])('offers to repeat a seizure at %s until the end of the next day', (startedAt, expected) => {
  expect(isRepeatable(buildEvent({ startedAt }), '2027-01-10')).toBe(expected);
});
