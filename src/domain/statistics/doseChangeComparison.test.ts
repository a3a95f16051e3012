import { buildMedication, buildSlot } from '../../../test/builders';
import {
  buildPeriod,
  buildProfileCreatedOn,
  buildSeizure,
  buildTally,
} from '../../../test/buildPeriod';
import { compareDoseChanges, listPeriodChanges } from './doseChangeComparison';

const medication = buildMedication({ startDate: '2019-01-01' });

/** A dose from 2020 that rises on each of `changeDates`. */
const buildSteppedPlan = (...changeDates: string[]) => ({
  medications: [medication],
  slots: ['2020-01-01', ...changeDates].map((startDate, index) =>
    buildSlot(medication, { seriesId: medication.id, startDate, doseAmount: 25 * (index + 1) }),
  ),
  stops: [],
});

test('compares the 28-day frequency of up to 84 days on each side', () => {
  const period = buildPeriod({
    plan: buildSteppedPlan('2027-01-01'),
    earlierSeizures: [buildTally('2026-10-08'), buildTally('2026-10-09', { seizureCount: 12 })],
    events: [buildSeizure('2027-01-01 10:00')],
  });

  expect(compareDoseChanges(period)).toMatchObject([
    {
      before: { range: { from: '2026-10-09', to: '2026-12-31' }, per28Days: 4 },
      after: { range: { from: '2027-01-01', to: '2027-01-28' }, per28Days: 1 },
      coverage: 'full',
      changePercent: -75,
    },
  ]);
});

test('leaves out the dates before the diary began', () => {
  const period = buildPeriod({
    plan: buildSteppedPlan('2027-01-01'),
    profile: buildProfileCreatedOn('2026-12-22'),
  });

  expect(compareDoseChanges(period)).toMatchObject([
    { before: { dayCount: 10 }, coverage: 'short' },
  ]);
});

test.each([
  ['2027-01-02', 'short'],
  ['2027-01-22', 'short'],
  ['2027-01-23', 'insufficient'],
])('gives no percent for a change on %s, whose coverage is %s', (date, coverage) => {
  const period = buildPeriod({
    plan: buildSteppedPlan(date),
    earlierSeizures: [buildTally('2026-12-20')],
  });

  expect(compareDoseChanges(period)).toMatchObject([{ coverage, changePercent: null }]);
});

test('names the other changes within either side', () => {
  const plan = buildSteppedPlan(
    '2026-10-09',
    '2026-12-01',
    '2027-01-01',
    '2027-01-20',
    '2027-02-01',
  );

  const [{ otherChanges }] = compareDoseChanges(buildPeriod({ plan }));

  expect(otherChanges.map(change => change.date)).toEqual(['2026-12-01', '2027-01-20']);
});

test('marks only the changes inside the period', () => {
  const plan = buildSteppedPlan('2026-12-31', '2027-01-05', '2027-01-29');

  expect(listPeriodChanges(buildPeriod({ plan })).map(change => change.date)).toEqual([
    '2027-01-05',
  ]);
});

test.each([
  ['2019-06-01', 0],
  ['2027-01-01', 0],
  ['2027-01-02', 1],
])(
  'marks a medication taken since %s, in a diary from 1 January, %i times',
  (startDate, expectedCount) => {
    const newMedication = buildMedication({ startDate });
    const slots = [buildSlot(newMedication, { startDate: '2027-01-02' })];

    const period = buildPeriod({
      plan: { medications: [newMedication], slots, stops: [] },
      profile: buildProfileCreatedOn('2027-01-01'),
    });

    expect(listPeriodChanges(period)).toHaveLength(expectedCount);
  },
);

test.each([
  ['with an earlier start date', '2025-06-01', '2027-01-10'],
  ['on the day of signing up', '2027-01-05', '2027-01-05'],
])(
  'does not mark in an imported diary a medication entered %s',
  (_name, startDate, firstDoseDate) => {
    const newMedication = buildMedication({ startDate });
    const slots = [buildSlot(newMedication, { startDate: firstDoseDate })];

    const period = buildPeriod({
      plan: { medications: [newMedication], slots, stops: [] },
      profile: buildProfileCreatedOn('2027-01-05'),
      firstImportDate: '2020-01-01',
    });

    expect(listPeriodChanges(period)).toEqual([]);
  },
);
