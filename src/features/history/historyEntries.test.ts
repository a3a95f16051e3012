import type { DiaryRecords } from '../../../dev/demo/storeDiary';
import {
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildSlot,
  parseLocalTime,
} from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { listDates } from '../../domain/dates';
import { writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { readClock } from '../../shared/services/useNow';
import { listHistoryEntries } from './historyEntries';
import { readMonthRecords } from './historyQueries';

const medication = buildMedication();
const slot = buildSlot(medication, { startDate: '2027-01-10' });
const plan = { medications: [medication], schedule_slots: [slot] };

const readEntries = async (
  records: Partial<DiaryRecords>,
  { time = '2027-01-10 12:00', isRestoring = false } = {},
) => {
  const { database, clock } = await createTestDevice(records, { now: parseLocalTime(time) });
  await database.write(transaction => writeSetting(transaction, IS_RESTORING, isRestoring));
  const monthRecords = await database.read(reader => readMonthRecords(reader, '2027-01-01'));
  return listHistoryEntries(monthRecords, readClock(clock));
};

const readDoseEntries = async (...parameters: Parameters<typeof readEntries>) =>
  (await readEntries(...parameters)).filter(entry => entry.type === 'dose');

describe('dose entries', () => {
  test.each([
    ['07:59', []],
    ['10:59', ['due']],
    ['11:01', ['missed']],
  ])('lists an untouched 08:00 dose at %s as %j', async (timeOfDay, expected) => {
    const entries = await readDoseEntries(plan, { time: `2027-01-10 ${timeOfDay}` });

    expect(entries.map(entry => entry.status)).toEqual(expected);
  });

  test('lists only logged doses during a restore', async () => {
    const dose_logs = [buildDoseLog(slot, '2027-01-11')];

    const entries = await readDoseEntries(
      { ...plan, dose_logs },
      { time: '2027-01-12 12:00', isRestoring: true },
    );

    expect(entries).toMatchObject([{ date: '2027-01-11', status: 'taken' }]);
  });

  test('lists both logs when two phones marked one dose taken', async () => {
    const dose_logs = [
      buildDoseLog(slot, '2027-01-10', { deviceLabel: 'Pixel' }),
      buildDoseLog(slot, '2027-01-10', {
        deviceLabel: 'iPhone',
        actedAt: '2027-01-10T08:20:00.000Z',
      }),
    ];

    const entries = await readDoseEntries({ ...plan, dose_logs });

    expect(entries.map(entry => entry.takenLog?.deviceLabel)).toEqual(['iPhone', 'Pixel']);
  });

  test('lists a dose that was snoozed and then taken once', async () => {
    const dose_logs = [
      buildDoseLog(slot, '2027-01-10', { status: 'snoozed' }),
      buildDoseLog(slot, '2027-01-10'),
    ];

    expect(await readDoseEntries({ ...plan, dose_logs })).toMatchObject([{ status: 'taken' }]);
  });

  test('keeps a dose taken after midnight on the date that it was due', async () => {
    const dose_logs = [buildDoseLog(slot, '2027-01-10', { actedAt: '2027-01-11T00:20:00.000Z' })];

    const entries = await readDoseEntries({ ...plan, dose_logs }, { time: '2027-01-11 01:00' });

    expect(entries).toMatchObject([{ date: '2027-01-10', status: 'taken' }]);
  });

  test('lists an unscheduled dose', async () => {
    const log = buildDoseLog(slot, '2027-01-09', { seriesId: null, slotId: null, amount: 10 });

    const entries = await readDoseEntries({ medications: [medication], dose_logs: [log] });

    expect(entries).toMatchObject([{ status: 'taken', amount: 10, scheduledDose: null }]);
  });
});

describe('a change from 25 mg to 50 mg on 15 January', () => {
  const firstSlot = buildSlot(medication, { doseAmount: 25 });
  const { seriesId } = firstSlot;
  const secondSlot = buildSlot(medication, { seriesId, startDate: '2027-01-15', doseAmount: 50 });
  const records = {
    medications: [medication],
    schedule_slots: [firstSlot, secondSlot],
    dose_logs: listDates({ from: '2027-01-01', to: '2027-01-15' }).map(date =>
      buildDoseLog(date < '2027-01-15' ? firstSlot : secondSlot, date),
    ),
  };

  const listChanges = async (time: string) =>
    (await readEntries(records, { time }))
      .filter(entry => entry.type === 'planChange')
      .map(entry => [entry.date, entry.change.kind]);

  test('keeps the 14 earlier doses at 25 mg', async () => {
    const entries = await readDoseEntries(records, { time: '2027-01-15 12:00' });

    expect(entries.map(entry => entry.amount)).toEqual([50, ...Array(14).fill(25)]);
  });

  test('shows as one change', async () => {
    expect(await listChanges('2027-01-15 12:00')).toEqual([
      ['2027-01-15', 'change'],
      ['2027-01-01', 'start'],
    ]);
  });

  test('does not show before its date', async () => {
    expect(await listChanges('2027-01-14 12:00')).toEqual([['2027-01-01', 'start']]);
  });
});

describe('event entries', () => {
  test('dates an event in the zone in which it was logged', async () => {
    const event = buildEvent({ startedAt: '2027-01-05T02:00:00.000Z', timezone: 'America/Denver' });

    expect(await readEntries({ events: [event] })).toMatchObject([{ date: '2027-01-04' }]);
  });

  test('marks a cluster that starts before the calendar page', async () => {
    const events = [
      buildEvent({ startedAt: '2026-12-25T22:00:00.000Z', seizureCount: 2 }),
      buildEvent({ startedAt: '2026-12-26T06:00:00.000Z' }),
      buildEvent({ startedAt: '2027-01-05T06:00:00.000Z' }),
    ];

    expect(await readEntries({ events })).toMatchObject([
      { date: '2027-01-05', isClustered: false },
      { date: '2026-12-26', isClustered: true },
    ]);
  });
});

describe('listHistoryEntries', () => {
  test('orders a day as plan change, timed entries newest first, then check-in', async () => {
    const events = [buildEvent({ startedAt: '2027-01-10T09:00:00.000Z' })];

    const entries = await readEntries({ ...plan, events, check_ins: [buildCheckIn('2027-01-10')] });

    expect(entries.map(entry => entry.type)).toEqual(['planChange', 'event', 'dose', 'checkIn']);
  });
});

describe('readMonthRecords', () => {
  test('reads no record from outside the calendar page', async () => {
    const { database } = await createTestDevice({
      ...plan,
      dose_logs: [buildDoseLog(slot, '2027-01-10')],
      events: [buildEvent()],
      check_ins: [buildCheckIn('2027-01-10')],
    });

    const records = await database.read(reader => readMonthRecords(reader, '2027-02-01'));

    expect(records).toMatchObject({ doseLogs: [], events: [], checkIns: [] });
  });
});
