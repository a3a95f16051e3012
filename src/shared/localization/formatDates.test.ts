import { formatDate, formatTimeOfDay, getFirstWeekday, setRegionSettings } from './formatDates';

test.each([
  ['GB', '4 January 2027'],
  ['US', 'January 4, 2027'],
])('orders a date as %s does', (countryCode, expected) => {
  setRegionSettings({ countryCode, uses24HourClock: true });

  expect(formatDate('2027-01-04', 'long')).toBe(expected);
});

test.each([
  ['GB', 1],
  ['US', 7],
  ['EG', 6],
])('starts the week in %s on weekday %d', (countryCode, expected) => {
  setRegionSettings({ countryCode, uses24HourClock: true });

  expect(getFirstWeekday()).toBe(expected);
});

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['20:30', '8:30\u00a0PM'],
])('writes %s on a 12-hour clock as %s', (timeOfDay, expected) => {
  setRegionSettings({ countryCode: 'US', uses24HourClock: false });

  expect(formatTimeOfDay(timeOfDay)).toBe(expected);
});
