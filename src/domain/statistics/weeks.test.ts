import { buildPeriod, buildProfileCreatedOn, buildSeizure } from '../../../test/buildPeriod';
import { countSeizuresByWeek, findWeekPosition } from './weeks';

const MONDAY = 1;
const SUNDAY = 7;

test('cuts the first and last week at the range and marks them partial', () => {
  const weeks = countSeizuresByWeek(buildPeriod(), MONDAY);

  expect(weeks.map(({ range, isPartial }) => [range.from, range.to, isPartial])).toEqual([
    ['2027-01-01', '2027-01-03', true],
    ['2027-01-04', '2027-01-10', false],
    ['2027-01-11', '2027-01-17', false],
    ['2027-01-18', '2027-01-24', false],
    ['2027-01-25', '2027-01-28', true],
  ]);
});

test.each([
  [MONDAY, [0, 3, 1, 0, 0]],
  [SUNDAY, [0, 0, 4, 0, 0]],
])('adds up seizureCount in weeks that start on weekday %i', (firstWeekday, expectedCounts) => {
  const events = [
    buildSeizure('2027-01-10 23:59', { seizureCount: 3 }),
    buildSeizure('2027-01-11 00:00'),
  ];

  const weeks = countSeizuresByWeek(buildPeriod({ events }), firstWeekday);

  expect(weeks.map(week => week.count)).toEqual(expectedCounts);
});

test.each([
  ['2027-01-20', 2],
  ['2027-01-29', 0],
])('leaves out the weeks before a diary that began on %s', (date, expectedWeekCount) => {
  const period = buildPeriod({ profile: buildProfileCreatedOn(date) });

  expect(countSeizuresByWeek(period, MONDAY)).toHaveLength(expectedWeekCount);
});

test.each([
  ['2027-01-11', 2],
  ['2027-01-27', 4.5],
  ['2027-01-29', null],
])('positions %s at %s on the chart', (date, expectedPosition) => {
  expect(findWeekPosition(countSeizuresByWeek(buildPeriod(), MONDAY), date)).toBe(expectedPosition);
});
