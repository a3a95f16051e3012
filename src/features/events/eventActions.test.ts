import { buildEvent } from '../../../test/builders';
import { MIDAZOLAM, readAllDoseLogs, readAllEvents } from '../../../test/emergencyDiary';
import { createTestDevice } from '../../../test/testDevice';
import { deriveEmergencyDoseId } from '../../domain/recordIds';
import type { DiaryEvent, DoseLog } from '../../domain/records';
import { saveRecords } from '../../shared/database/localWrites';
import { deleteEvent, logSeizureNow, restoreEvent, saveEvent } from './eventActions';

const seizure = buildEvent({ emergencyMedId: MIDAZOLAM.id, emergencyDose: 2 });
const EARLIER_START = '2027-01-09T23:00:00.000Z';

const NO_DOSE = { emergencyMedId: null, emergencyDose: null };

const createEdit = (changes: Partial<DiaryEvent> = {}, initialEvent = seizure) => ({
  initialEvent,
  editedEvent: { ...initialEvent, ...changes },
});

/** A phone that holds `seizure`, with `logChanges` applied to its emergency DoseLog. */
const createDeviceWithSeizure = async (logChanges: Partial<DoseLog> = {}) => {
  const { database, clock } = await createTestDevice({ medications: [MIDAZOLAM] });
  await saveEvent(database, clock, createEdit());
  const [log] = await readAllDoseLogs(database);
  await database.write(transaction =>
    saveRecords(transaction, 'dose_logs', [{ ...log, ...logChanges }], clock.getTime()),
  );
  return { database, clock };
};

describe('saveEvent', () => {
  test('creates a taken DoseLog for the emergency medication', async () => {
    const { database, clock } = await createTestDevice();

    await saveEvent(database, clock, createEdit());

    expect(await readAllDoseLogs(database)).toMatchObject([
      {
        id: deriveEmergencyDoseId(seizure.id),
        eventId: seizure.id,
        medicationId: MIDAZOLAM.id,
        status: 'taken',
        amount: 2,
        actedAt: seizure.startedAt,
      },
    ]);
  });

  test('updates the amount of the same DoseLog and keeps its feeling', async () => {
    const { database, clock } = await createDeviceWithSeizure({ feeling: 2 });

    await saveEvent(database, clock, createEdit({ emergencyDose: 1 }));

    expect(await readAllDoseLogs(database)).toMatchObject([{ amount: 1, feeling: 2 }]);
  });

  test('moves the DoseLog with the start of the event', async () => {
    const { database, clock } = await createDeviceWithSeizure();

    await saveEvent(database, clock, createEdit({ startedAt: EARLIER_START }));

    expect(await readAllDoseLogs(database)).toMatchObject([
      { actedAt: EARLIER_START, localDate: '2027-01-09' },
    ]);
  });

  test('keeps the time of a dose that has its own', async () => {
    const actedAt = '2027-01-10T09:05:00.000Z';
    const { database, clock } = await createDeviceWithSeizure({ actedAt });

    await saveEvent(database, clock, createEdit({ startedAt: EARLIER_START }));

    expect(await readAllDoseLogs(database)).toMatchObject([{ actedAt }]);
  });

  test('leaves the DoseLog alone when only the notes change', async () => {
    const { database, clock } = await createDeviceWithSeizure();
    const expectedLogs = await readAllDoseLogs(database);

    await saveEvent(database, clock, createEdit({ notes: 'Edited' }));

    expect(await readAllDoseLogs(database)).toEqual(expectedLogs);
  });

  test('deletes the DoseLog when the medication is removed', async () => {
    const { database, clock } = await createDeviceWithSeizure();

    await saveEvent(database, clock, createEdit(NO_DOSE));

    expect(await readAllDoseLogs(database)).toEqual([]);
  });

  test('stores no event when its DoseLog cannot be written', async () => {
    const { database, clock, services } = await createTestDevice();
    services.sqlDriver.failStatements(/INSERT OR REPLACE INTO "dose_logs"/);

    await expect(saveEvent(database, clock, createEdit())).rejects.toThrow();

    expect(await readAllEvents(database)).toEqual([]);
  });
});

describe('saveEvent after another phone changed the event', () => {
  test('keeps an emergency dose that was added while the form was open', async () => {
    const { database, clock } = await createDeviceWithSeizure();

    await saveEvent(database, clock, createEdit({ notes: 'Edited' }, { ...seizure, ...NO_DOSE }));

    expect(await readAllEvents(database)).toMatchObject([{ notes: 'Edited', emergencyDose: 2 }]);
    expect(await readAllDoseLogs(database)).toHaveLength(1);
  });

  test('saves an edited amount with the medication that the form showed', async () => {
    const { database, clock } = await createDeviceWithSeizure();
    await saveEvent(database, clock, createEdit(NO_DOSE));

    await saveEvent(database, clock, createEdit({ emergencyDose: 1 }));

    expect(await readAllDoseLogs(database)).toMatchObject([
      { medicationId: MIDAZOLAM.id, amount: 1 },
    ]);
  });

  test('saves the whole form when the kind was changed', async () => {
    const { database, clock } = await createDeviceWithSeizure();
    await saveEvent(database, clock, createEdit({ kind: 'other', ...NO_DOSE }));

    await saveEvent(database, clock, createEdit({ seizureCount: 3 }));

    expect(await readAllEvents(database)).toMatchObject([{ kind: 'seizure', seizureCount: 3 }]);
  });

  test('keeps a dose that the winning version of the event does not name', async () => {
    const { database, clock } = await createDeviceWithSeizure();
    const winner = { ...seizure, ...NO_DOSE };
    await database.write(transaction =>
      saveRecords(transaction, 'events', [winner], clock.getTime()),
    );

    await saveEvent(database, clock, createEdit({ startedAt: EARLIER_START }, winner));

    expect(await readAllDoseLogs(database)).toHaveLength(1);
  });
});

describe('deleteEvent', () => {
  test('deletes the event with its DoseLog', async () => {
    const { database, clock } = await createDeviceWithSeizure();

    await deleteEvent(database, clock, seizure.id);

    expect(await readAllEvents(database)).toEqual([]);
    expect(await readAllDoseLogs(database)).toEqual([]);
  });

  test('is undone by restoreEvent', async () => {
    const { database, clock } = await createDeviceWithSeizure({ feeling: 2 });

    await restoreEvent(database, clock, await deleteEvent(database, clock, seizure.id));

    expect(await readAllEvents(database)).toMatchObject([{ id: seizure.id, emergencyDose: 2 }]);
    expect(await readAllDoseLogs(database)).toMatchObject([{ eventId: seizure.id, feeling: 2 }]);
  });
});

describe('logSeizureNow', () => {
  test('logs one seizure for a double tap', async () => {
    const { database, clock } = await createTestDevice();

    await Promise.all([
      logSeizureNow(database, clock, 'absence'),
      logSeizureNow(database, clock, 'absence'),
    ]);

    expect(await readAllEvents(database)).toMatchObject([{ seizureType: 'absence' }]);
  });

  test('logs two seizures that are seconds apart', async () => {
    const { database, clock } = await createTestDevice();
    await logSeizureNow(database, clock, 'myoclonic');
    clock.advanceTime(2000);

    await logSeizureNow(database, clock, 'myoclonic');

    expect(await readAllEvents(database)).toHaveLength(2);
  });
});
