import { buildPeriod, buildSeizure } from '../../../test/buildPeriod';
import { countSeizuresByDayPart } from './dayParts';

test.each([
  ['00:00', 'Europe/London', [2, 0, 0, 0]],
  ['05:59', 'Europe/London', [2, 0, 0, 0]],
  ['06:00', 'Europe/London', [0, 2, 0, 0]],
  ['12:00', 'Europe/London', [0, 0, 2, 0]],
  ['23:59', 'Europe/London', [0, 0, 0, 2]],
  ['12:00', 'Asia/Singapore', [0, 0, 0, 2]],
])(
  'assigns %s UTC, logged in %s, to its local part of the day',
  (time, timezone, expectedCounts) => {
    const events = [buildSeizure(`2027-01-03 ${time}`, { timezone, seizureCount: 2 })];

    const dayParts = countSeizuresByDayPart(buildPeriod({ events }).seizures);

    expect(dayParts.map(dayPart => dayPart.seizureCount)).toEqual(expectedCounts);
  },
);

test('leaves out only the imported seizure that has no time of its own', () => {
  const events = ['12:00', '12:01'].map(time =>
    buildSeizure(`2027-01-03 ${time}`, { source: 'import' }),
  );

  const dayParts = countSeizuresByDayPart(buildPeriod({ events }).seizures);

  expect(dayParts.map(dayPart => dayPart.seizureCount)).toEqual([0, 0, 1, 0]);
});
