import {
  buildCheckIn,
  buildDoseLog,
  buildPlan,
  parseLocalTime,
  TIMEZONE,
} from '../../../test/builders';
import { buildSeizure } from '../../../test/buildPeriod';
import { createTestDevice } from '../../../test/testDevice';
import { compareFrequency } from '../../domain/statistics/frequency';
import { readFirstEntryTime, readLastSeizure, readPeriod } from './statisticsQueries';

const readJanuary = async (records: Parameters<typeof createTestDevice>[0]) => {
  const { database } = await createTestDevice(records);
  return database.read(reader => readPeriod(reader, { from: '2027-01-01', to: '2027-01-10' }));
};

test('does not start the diary at one recalled old seizure', async () => {
  const period = await readJanuary({ events: [buildSeizure('2026-12-01 10:00')] });

  expect(period.diaryStartDate).toBe('2027-01-01');
});

test('starts the diary at the first imported entry', async () => {
  const events = ['2025-06-01 10:00', '2026-06-01 10:00'].map(time =>
    buildSeizure(time, { source: 'import' }),
  );

  expect((await readJanuary({ events })).diaryStartDate).toBe('2025-06-01');
});

test('assigns each seizure to a period by the date in its own zone', async () => {
  const period = await readJanuary({
    events: [
      buildSeizure('2026-12-21 10:00', { source: 'import' }),
      buildSeizure('2026-12-25 10:00', { kind: 'aura' }),
      buildSeizure('2026-12-31 20:00', { timezone: 'Asia/Singapore' }),
      buildSeizure('2027-01-01 02:00', { timezone: 'America/New_York', seizureCount: 2 }),
    ],
  });

  expect(compareFrequency(period)).toMatchObject({
    current: { seizureCount: 1 },
    previous: { seizureCount: 2 },
  });
});

test('reads the check-in of the day before the range separately', async () => {
  const period = await readJanuary({ check_ins: [buildCheckIn('2026-12-31')] });

  expect(period).toMatchObject({ checkIns: [], dayBefore: { checkIns: [{ date: '2026-12-31' }] } });
});

describe('readFirstEntryTime', () => {
  const { medications, slots } = buildPlan({});
  const events = [buildSeizure('2027-01-05 10:00')];

  test.each([
    ['an event', {}, '2027-01-05 10:00'],
    ['a dose action', { dose_logs: [buildDoseLog(slots[0], '2027-01-04')] }, '2027-01-04 08:00'],
    ['the day of a check-in', { check_ins: [buildCheckIn('2027-01-05')] }, '2027-01-05 00:00'],
  ])('finds %s', async (_name, records, expectedTime) => {
    const { database } = await createTestDevice({ medications, events, ...records });

    const time = await database.read(reader => readFirstEntryTime(reader, TIMEZONE));

    expect(time).toBe(parseLocalTime(expectedTime));
  });

  test('finds nothing in a diary that has only a plan', async () => {
    const { database } = await createTestDevice({ medications, schedule_slots: slots });

    expect(await database.read(reader => readFirstEntryTime(reader, TIMEZONE))).toBeNull();
  });
});

test('reads the last seizure, ignoring a later aura', async () => {
  const seizure = buildSeizure('2027-01-04 10:00');
  const { database } = await createTestDevice({
    events: [
      buildSeizure('2027-01-02 10:00'),
      seizure,
      buildSeizure('2027-01-06 10:00', { kind: 'aura' }),
    ],
  });

  expect(await database.read(readLastSeizure)).toEqual(seizure);
});
