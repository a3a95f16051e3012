import {
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildPlan,
  parseLocalTime,
} from '../../../test/builders';
import { groupIntoDays, selectListedDays } from './historyDays';
import { listHistoryEntries } from './historyEntries';
import { filterEntries, type HistoryFilter } from './historyFilters';

const plan = buildPlan(
  { startDate: '2027-01-09' },
  { startDate: '2027-01-09', timeOfDay: '20:00' },
);
const [morningSlot, eveningSlot] = plan.slots;

const entries = listHistoryEntries(
  {
    range: { from: '2026-12-28', to: '2027-01-31' },
    plan,
    doseLogs: [
      buildDoseLog(morningSlot, '2027-01-09', { sideEffects: ['nausea'] }),
      buildDoseLog(eveningSlot, '2027-01-09'),
      buildDoseLog(morningSlot, '2027-01-10'),
    ],
    events: [
      buildEvent({ startedAt: '2027-01-04T09:00:00.000Z', seizureCount: 4 }),
      buildEvent({ startedAt: '2027-01-04T10:00:00.000Z' }),
      buildEvent({ startedAt: '2027-01-04T11:00:00.000Z', kind: 'aura' }),
      buildEvent({ startedAt: '2027-01-02T11:00:00.000Z', kind: 'side_effect' }),
    ],
    checkIns: [buildCheckIn('2026-12-30')],
    isRestoring: false,
  },
  { now: parseLocalTime('2027-01-10 23:30'), today: '2027-01-10' },
);
const days = groupIntoDays(entries);

const findDay = (date: string) => days.find(day => day.date === date);

describe('groupIntoDays', () => {
  test.each([
    ['2027-01-10', ['doseNotTaken']],
    ['2027-01-09', ['doseTaken']],
    ['2027-01-04', ['seizure', 'otherEvent']],
    ['2026-12-30', ['checkIn']],
  ])('marks %s with %j', (date, expected) => {
    expect(findDay(date)?.markers).toEqual(expected);
  });

  test('adds up the counts of seizures and leaves out auras', () => {
    expect(findDay('2027-01-04')?.seizureCount).toBe(5);
  });

  test('flags only the days that hold part of a cluster', () => {
    expect(days.filter(day => day.hasCluster)).toMatchObject([{ date: '2027-01-04' }]);
  });
});

describe('selectListedDays', () => {
  test.each([
    [null, ['2027-01-10', '2027-01-09', '2027-01-04', '2027-01-02']],
    ['2027-01-04', ['2027-01-04', '2027-01-02']],
    ['2027-01-03', ['2027-01-03', '2027-01-02']],
  ])('with the selected date %s lists %j', (selectedDate, expected) => {
    const listedDays = selectListedDays(days, '2027-01-01', selectedDate);

    expect(listedDays.map(day => day.date)).toEqual(expected);
  });
});

describe('filterEntries', () => {
  it.each<[HistoryFilter, string[]]>([
    ['seizure', ['event', 'event']],
    ['aura', ['event']],
    ['other', []],
    ['checkIn', ['checkIn']],
    ['dose', ['dose', 'dose', 'planChange', 'dose', 'dose']],
    ['side_effect', ['dose', 'event']],
  ])('with the filter %s keeps %j', (filter, expected) => {
    expect(filterEntries(entries, filter).map(entry => entry.type)).toEqual(expected);
  });
});
