import { toInstant } from './dates';
import { getLocalDate, getTimeOfDay, isValidTimezone, resolveWallClock } from './timezones';

test.each([
  ['an ordinary time', '2027-01-10', '08:00', 'Europe/Berlin', '2027-01-10T07:00:00.000Z'],
  ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
  ['a 45-minute offset', '2027-01-10', '08:00', 'Asia/Kathmandu', '2027-01-10T02:15:00.000Z'],
  ['a skipped midnight', '2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00:00.000Z'],
])('resolves %s', (_name, date, timeOfDay, timezone, expected) => {
  expect(toInstant(resolveWallClock(date, timeOfDay, timezone))).toBe(expected);
});

test.each([
  ['Pacific/Auckland', '2027-01-11', '09:00'],
  ['America/Los_Angeles', '2027-01-10', '12:00'],
])('reads the wall clock in %s', (timezone, expectedDate, expectedTime) => {
  const time = Date.parse('2027-01-10T20:00:00Z');

  expect(getLocalDate(time, timezone)).toBe(expectedDate);
  expect(getTimeOfDay(time, timezone)).toBe(expectedTime);
});

test('reports an unknown zone as invalid', () => {
  expect(isValidTimezone('Europe/Atlantis')).toBe(false);
});

test('throws for an unknown zone', () => {
  expect(() => getLocalDate(0, 'Europe/Atlantis')).toThrow(RangeError);
});
