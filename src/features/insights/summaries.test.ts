import {
  buildPeriod,
  buildProfileCreatedOn,
  buildSeizure,
  buildTally,
} from '../../../test/buildPeriod';
import { countSeizuresByDayPart } from '../../domain/statistics/dayParts';
import { compareFrequency } from '../../domain/statistics/frequency';
import { countSeizuresByWeek } from '../../domain/statistics/weeks';
import {
  describeDayParts,
  describeDiaryStart,
  describeFrequency,
  describeMood,
  describeTriggers,
  describeWeeks,
} from './summaries';

const events = [buildSeizure('2027-01-05 10:00', { seizureCount: 2 })];

test.each([
  [0, 'That is 2.0 per 28 days, and none were logged in the 28 days before.'],
  [1, 'That is 2.0 per 28 days, 100% more than in the 28 days before.'],
  [2, 'That is 2.0 per 28 days, about the same as in the 28 days before.'],
  [8, 'That is 2.0 per 28 days, 75% fewer than in the 28 days before.'],
])('compares 2 seizures with %i before', (previousCount, expectedText) => {
  const earlierSeizures = Array.from({ length: previousCount }, () => buildTally('2026-12-20'));

  expect(describeFrequency(compareFrequency(buildPeriod({ events, earlierSeizures })), false)).toBe(
    expectedText,
  );
});

test.each([
  [false, 'No seizures logged in these 28 days.'],
  [true, 'No seizures of this type logged in these 28 days.'],
])(
  'describes a range without seizures when isFilteredByType is %s',
  (isFilteredByType, expectedText) => {
    expect(describeFrequency(compareFrequency(buildPeriod()), isFilteredByType)).toBe(expectedText);
  },
);

test('says when rates leave out the dates before the diary began', () => {
  const { coveredRange, range } = buildPeriod({ profile: buildProfileCreatedOn('2027-01-19') });

  expect(describeDiaryStart(coveredRange, range)).toBe(
    'Your diary began on 19 Jan, so rates use only its 10 days.',
  );
});

test.each([
  [4, /too few days/],
  [
    5,
    /^Poor sleep ranks first: you logged a seizure on 40% of days with it and 10% of days without/,
  ],
  [20, /^Poor sleep ranks first, but seizures were no more common with it/],
])('describes a trigger that occurred on %i days', (dayCount, expectedPattern) => {
  const trigger = {
    tag: 'poor sleep',
    withTrigger: { dayCount, seizureDayCount: 2 },
    withoutTrigger: { dayCount: 20, seizureDayCount: 2 },
  };

  expect(describeTriggers([trigger], 4)).toMatch(expectedPattern);
});

test.each([
  [{ dayCount: 0, mean: null }, /needs check-ins/],
  [{ dayCount: 4, mean: 1 }, /too few/],
  [{ dayCount: 5, mean: 3.5 }, /lower/],
  [{ dayCount: 5, mean: 3.6 }, /about the same/],
  [{ dayCount: 5, mean: 4.5 }, /higher/],
])(
  'describes the mood %j on seizure days against 4 on other days',
  (seizureDays, expectedPattern) => {
    expect(describeMood({ seizureDays, otherDays: { dayCount: 20, mean: 4 } })).toMatch(
      expectedPattern,
    );
  },
);

test.each([
  [2, /too few/],
  [3, /most often at night: 3 of 5/],
])('describes %i seizures at night against 2 in the morning', (seizureCount, expectedPattern) => {
  const period = buildPeriod({
    events: [...events, buildSeizure('2027-01-06 03:00', { seizureCount })],
  });

  expect(describeDayParts(countSeizuresByDayPart(period.seizures))).toMatch(expectedPattern);
});

test('names no part of the day when two are equal', () => {
  const tiedEvents = ['03:00', '10:00'].map(time =>
    buildSeizure(`2027-01-06 ${time}`, { seizureCount: 3 }),
  );

  expect(
    describeDayParts(countSeizuresByDayPart(buildPeriod({ events: tiedEvents }).seizures)),
  ).toMatch(/No single part/);
});

test.each([
  ['2027-01-10', 'Seizures, bar chart. 1 Jan to 3 Jan: 0; 4 Jan to 10 Jan: 2.'],
  [
    '2027-12-31',
    'Seizures, bar chart of 53 weeks, 52 with none logged. Highest week, 4 Jan to 10 Jan: 2.',
  ],
])('gives a text alternative for a chart that ends on %s', (to, expectedText) => {
  const weeks = countSeizuresByWeek(buildPeriod({ events, range: { from: '2027-01-01', to } }), 1);

  expect(describeWeeks('Seizures', weeks, to)).toBe(expectedText);
});
