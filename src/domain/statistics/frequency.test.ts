import {
  buildPeriod,
  buildProfileCreatedOn,
  buildSeizure,
  buildTally,
} from '../../../test/buildPeriod';
import { getRangeEndingOn } from '../dates';
import { compareFrequency, filterBySeizureType } from './frequency';

test.each([30, 90, 365])('gives 3.5 a week for 5 seizures in a 10-day diary over %i days', days => {
  const period = buildPeriod({
    range: getRangeEndingOn('2027-01-10', days),
    profile: buildProfileCreatedOn('2027-01-01'),
    events: [
      buildSeizure('2027-01-03 10:00', { seizureCount: 4 }),
      buildSeizure('2027-01-09 10:00'),
    ],
  });

  expect(compareFrequency(period).current).toMatchObject({
    dayCount: 10,
    perWeek: 3.5,
    per28Days: 14,
  });
});

test.each(['aura', 'side_effect', 'other'] as const)('does not count an event of kind %s', kind => {
  const period = buildPeriod({ events: [buildSeizure('2027-01-03 10:00', { kind })] });

  expect(compareFrequency(period).current.seizureCount).toBe(0);
});

test('gives no rate for a range before the diary began', () => {
  const period = buildPeriod({ profile: buildProfileCreatedOn('2027-03-01') });

  expect(compareFrequency(period).current).toMatchObject({
    dayCount: 0,
    perWeek: null,
    per28Days: null,
  });
});

test('counts only the equal period before as the previous period', () => {
  const earlierSeizures = ['2026-12-03', '2026-12-04', '2026-12-31'].map(date => buildTally(date));

  expect(compareFrequency(buildPeriod({ earlierSeizures })).previous?.seizureCount).toBe(2);
});

test('makes no comparison with a period that the diary does not cover', () => {
  const period = buildPeriod({
    profile: buildProfileCreatedOn('2026-12-20'),
    earlierSeizures: [buildTally('2026-12-25')],
  });

  expect(compareFrequency(period)).toMatchObject({ previous: null, changePercent: null });
});

test.each([
  [41, 27, -34],
  [4, 6, 50],
  [4, 4, 0],
  [4, 0, -100],
  [900, 1, -99],
  [0, 3, null],
])('reports a change from %i to %i seizures as %s percent', (before, after, expectedPercent) => {
  const period = buildPeriod({
    earlierSeizures: Array.from({ length: before }, () => buildTally('2026-12-20')),
    events: Array.from({ length: after }, () => buildSeizure('2027-01-03 10:00')),
  });

  expect(compareFrequency(period).changePercent).toBe(expectedPercent);
});

test('filters both periods by seizure type', () => {
  const period = buildPeriod({
    earlierSeizures: [
      buildTally('2026-12-20'),
      buildTally('2026-12-21', { seizureType: 'absence' }),
    ],
    events: [
      buildSeizure('2027-01-03 10:00'),
      buildSeizure('2027-01-04 10:00', { seizureType: 'absence', seizureCount: 2 }),
    ],
  });

  expect(compareFrequency(filterBySeizureType(period, 'absence'))).toMatchObject({
    current: { seizureCount: 2, dayCount: 28 },
    previous: { seizureCount: 1 },
  });
});
