import {
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildPlan,
  parseLocalTime,
  TIMEZONE,
} from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { toInstant } from '../../domain/dates';
import { createUnscheduledLogDraft } from '../../domain/doseLogDrafts';
import { createRandomId, deriveEmergencyDoseId } from '../../domain/recordIds';
import type { DoseLog } from '../../domain/records';
import { readDoseLogs } from '../../shared/database/diaryQueries';
import {
  applyLogChange,
  editScheduledDose,
  saveDoseFeeling,
  saveUnscheduledDose,
  type ScheduledDoseEdit,
} from './doseLogActions';
import { readUnscheduledDose } from './doseQueries';

const DATE = '2027-01-10';
const plan = buildPlan({});
const [slot] = plan.slots;
const emergency = buildMedication({ name: 'Midazolam', category: 'emergency' });
const event = buildEvent();
const details = {
  actedTime: parseLocalTime('2027-01-10 08:40'),
  amount: 50,
  feeling: 4,
  sideEffects: ['nausea'],
};

const createDevice = async (logs: DoseLog[] = []) => {
  const { database, clock } = await createTestDevice({
    medications: [...plan.medications, emergency],
    schedule_slots: plan.slots,
    dose_logs: logs,
    events: [event],
  });
  return {
    database,
    clock,
    readLogs: () => database.read(reader => readDoseLogs(reader, { from: '2027-01-09', to: DATE })),
    editDose: (status: ScheduledDoseEdit['status']) =>
      editScheduledDose(database, clock, {
        ...details,
        status,
        dose: { seriesId: slot.seriesId, localDate: DATE },
      }),
  };
};

const buildEmergencyLog = (id: string): DoseLog => ({
  ...createUnscheduledLogDraft({
    id,
    medicationId: emergency.id,
    eventId: event.id,
    actedTime: details.actedTime,
    amount: 10,
    timezone: TIMEZONE,
    deviceLabel: 'Other phone',
  }),
  updatedAt: event.updatedAt,
});

describe('a scheduled dose', () => {
  test('is corrected from missed to taken with its real time and amount', async () => {
    const { editDose, readLogs } = await createDevice();

    await editDose('taken');

    expect(await readLogs()).toMatchObject([
      { status: 'taken', actedAt: '2027-01-10T08:40:00.000Z', amount: 50, feeling: 4 },
    ]);
  });

  test('loses its taken logs and their details when it becomes skipped', async () => {
    const { editDose, readLogs } = await createDevice([
      buildDoseLog(slot, DATE),
      buildDoseLog(slot, DATE),
    ]);

    await editDose('skipped');

    expect(await readLogs()).toMatchObject([
      { status: 'skipped', amount: 100, feeling: null, sideEffects: [] },
    ]);
  });

  test('keeps its log and phone when the status stays', async () => {
    const log = buildDoseLog(slot, DATE, { deviceLabel: 'Other phone' });
    const { editDose, readLogs } = await createDevice([log]);

    await editDose('taken');

    expect(await readLogs()).toMatchObject([
      { id: log.id, deviceLabel: 'Other phone', amount: 50 },
    ]);
  });

  test('keeps a possible double dose when the status stays taken', async () => {
    const { editDose, readLogs } = await createDevice([
      buildDoseLog(slot, DATE),
      buildDoseLog(slot, DATE),
    ]);

    await editDose('taken');

    expect(await readLogs()).toHaveLength(2);
  });

  test('gets its logs back when an edit is undone', async () => {
    const log = buildDoseLog(slot, DATE, { feeling: 2 });
    const { database, clock, editDose, readLogs } = await createDevice([log]);

    await applyLogChange(database, clock, await editDose('missed'));

    expect(await readLogs()).toEqual([{ ...log, updatedAt: expect.any(String) }]);
  });

  test('stores a feeling on its log', async () => {
    const log = buildDoseLog(slot, DATE);
    const { database, clock, readLogs } = await createDevice([log]);

    await saveDoseFeeling(database, clock, { logId: log.id, feeling: 2, sideEffects: ['rash'] });

    expect(await readLogs()).toMatchObject([
      { actedAt: log.actedAt, feeling: 2, sideEffects: ['rash'] },
    ]);
  });
});

describe('an unscheduled dose', () => {
  const input = { ...details, logId: createRandomId(), medicationId: emergency.id };

  test('is logged once when it is saved twice', async () => {
    const { database, clock, readLogs } = await createDevice();

    await saveUnscheduledDose(database, clock, input);
    await saveUnscheduledDose(database, clock, input);

    expect(await readLogs()).toMatchObject([{ seriesId: null, status: 'taken', amount: 50 }]);
  });

  test('keeps its zone, phone and event when its time is edited', async () => {
    const { database, clock, readLogs } = await createDevice([buildEmergencyLog(input.logId)]);
    const actedTime = parseLocalTime('2027-01-09 23:30');
    clock.setTimezone('Asia/Tokyo');

    await saveUnscheduledDose(database, clock, { ...input, actedTime });

    expect(await readLogs()).toMatchObject([
      {
        actedAt: toInstant(actedTime),
        localDate: '2027-01-09',
        timezone: TIMEZONE,
        deviceLabel: 'Other phone',
        eventId: event.id,
      },
    ]);
  });

  test.each([
    [
      'belongs to its event when it is the emergency dose',
      deriveEmergencyDoseId(event.id),
      event.id,
    ],
    ['stands alone when it is a further dose of the event', input.logId, null],
  ])('%s', async (_name, logId, owningEventId) => {
    const { database } = await createDevice([buildEmergencyLog(logId)]);

    const records = await database.read(reader => readUnscheduledDose(reader, emergency.id, logId));

    expect(records).toMatchObject({ owningEventId });
  });
});
