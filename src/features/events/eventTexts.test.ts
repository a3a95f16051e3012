import { describeLastSeizure } from './eventTexts';
import { buildEvent } from '../../../test/builders';

test.each([
  ['2027-01-10T00:05:00.000Z', 'Last seizure logged today at 00:05'],
  ['2027-01-09T23:55:00.000Z', 'Last seizure logged yesterday at 23:55'],
  ['2027-01-04T23:55:00.000Z', 'Last seizure logged 6 days ago'],
])('describes a seizure at %s by calendar date', (startedAt, expectedText) => {
  expect(describeLastSeizure(buildEvent({ startedAt }), '2027-01-10')).toBe(expectedText);
});
