import { buildCheckIn, buildDoseLog, buildPlan, parseLocalTime } from '../../../test/builders';
import { buildPeriod, buildSeizure } from '../../../test/buildPeriod';
import { listPeriodDoses, type PeriodRecords } from './period';
import { countNotedTriggers, rankTriggers } from './triggers';

const rank = (records: Partial<PeriodRecords>, localTime = '2027-01-28 12:00') => {
  const period = buildPeriod(records);
  const now = parseLocalTime(localTime);
  return rankTriggers(period, listPeriodDoses(period, now), now);
};

const rankTags = (...parameters: Parameters<typeof rank>) =>
  rank(...parameters).map(({ tag }) => tag);

const events = [buildSeizure('2027-01-10 10:00')];

test.each([
  ['2027-01-08', []],
  ['2027-01-09', ['alcohol']],
  ['2027-01-10', ['alcohol']],
  ['2027-01-11', []],
])('links a tag on %s to a seizure on 10 January as %j', (date, expectedTags) => {
  expect(rankTags({ events, checkIns: [buildCheckIn(date, { tags: ['alcohol'] })] })).toEqual(
    expectedTags,
  );
});

test.each([
  [{ sleepHours: 5.5 }, ['poor sleep']],
  [{ sleepHours: 0 }, ['poor sleep']],
  [{ sleepHours: 6 }, []],
  [{ stress: 4 }, ['stress']],
  [{ stress: 3 }, []],
  [{ stress: 5, tags: ['Stress'] }, ['stress']],
])('derives from the check-in %j the triggers %j', (fields, expectedTags) => {
  expect(rankTags({ events, checkIns: [buildCheckIn('2027-01-10', fields)] })).toEqual(
    expectedTags,
  );
});

test.each([
  ['skipped', ['missed dose']],
  ['missed', ['missed dose']],
  ['taken', []],
] as const)(
  'derives from a dose that was %s the day before the triggers %j',
  (status, expectedTags) => {
    const plan = buildPlan({ startDate: '2027-01-09', timeOfDay: '20:00' });
    const doseLogs = [buildDoseLog(plan.slots[0], '2027-01-09', { status })];
    const checkIns = [buildCheckIn('2027-01-10')];

    expect(rankTags({ plan, doseLogs, events, checkIns }, '2027-01-10 12:00')).toEqual(
      expectedTags,
    );
  },
);

test('uses the check-in and the doses of the day before the range', () => {
  const records = {
    plan: buildPlan({ startDate: '2026-12-31', timeOfDay: '20:00' }),
    events: [buildSeizure('2027-01-01 10:00')],
    checkIns: [buildCheckIn('2026-12-31', { tags: ['alcohol'] })],
  };

  expect(rankTags(records, '2027-01-01 12:00')).toEqual(['alcohol', 'missed dose']);
});

test('compares days with and without a trigger, leaving out days with neither check-in', () => {
  const comparisons = rank({
    events: ['03 09:00', '03 15:00', '11 09:00', '20 09:00'].map(time =>
      buildSeizure(`2027-01-${time}`),
    ),
    checkIns: [
      buildCheckIn('2027-01-02', { tags: ['Travel'] }),
      buildCheckIn('2027-01-03', { tags: ['travel'] }),
      buildCheckIn('2027-01-10'),
    ],
  });

  expect(comparisons).toEqual([
    {
      tag: 'Travel',
      withTrigger: { dayCount: 3, seizureDayCount: 1 },
      withoutTrigger: { dayCount: 2, seizureDayCount: 1 },
    },
  ]);
});

test('ranks by seizure days, not by seizures', () => {
  const tags = rankTags({
    events: [
      buildSeizure('2027-01-03 09:00', { seizureCount: 9 }),
      buildSeizure('2027-01-10 09:00'),
      buildSeizure('2027-01-11 09:00'),
    ],
    checkIns: [
      buildCheckIn('2027-01-03', { tags: ['alcohol'] }),
      buildCheckIn('2027-01-10', { tags: ['travel'] }),
    ],
  });

  expect(tags).toEqual(['travel', 'alcohol']);
});

describe('triggers ticked on events', () => {
  const tickedEvents = [
    buildSeizure('2027-01-10 09:00', { triggers: ['Heat', 'alcohol'] }),
    buildSeizure('2027-01-11 09:00', { triggers: ['heat'] }),
  ];

  test('are counted per event', () => {
    expect(countNotedTriggers(buildPeriod({ events: tickedEvents }))).toEqual([
      { tag: 'Heat', count: 2 },
      { tag: 'alcohol', count: 1 },
    ]);
  });

  test('are left out of the ranking', () => {
    expect(rankTags({ events: tickedEvents, checkIns: [buildCheckIn('2027-01-10')] })).toEqual([]);
  });
});
