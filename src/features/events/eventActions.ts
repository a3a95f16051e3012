import { toTime } from '../../domain/dates';
import { createUnscheduledLogDraft } from '../../domain/doseLogDrafts';
import { deriveEmergencyDoseId } from '../../domain/recordIds';
import type { DiaryEvent, DoseLog, Draft, SeizureType } from '../../domain/records';
import type { AccountDatabase, Transaction } from '../../shared/database/accountDatabase';
import { readEventDoseLogs } from '../../shared/database/emergencyQueries';
import { deleteRecords, saveRecords } from '../../shared/database/localWrites';
import { readRecord, readRecords } from '../../shared/database/recordRows';
import { readSetting } from '../../shared/database/settings';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import { readLastSeizure } from '../../shared/database/statisticsQueries';
import type { Clock } from '../../shared/services/Clock';
import { createNewEvent, type EventEdit, mergeEventEdit } from './eventForm';

const DOUBLE_TAP_INTERVAL_MS = 1000;
const EMERGENCY_DOSE_FIELDS = ['emergencyMedId', 'emergencyDose', 'startedAt'] as const;

/** Creates, updates or deletes the event's emergency DoseLog to match `event`. */
const reconcileEmergencyDose = async (
  transaction: Transaction,
  event: Draft<DiaryEvent>,
  previousEvent: DiaryEvent | null,
  now: number,
): Promise<void> => {
  if (EMERGENCY_DOSE_FIELDS.every(field => event[field] === previousEvent?.[field])) {
    return;
  }
  const id = deriveEmergencyDoseId(event.id);
  const log = await readRecord(transaction, 'dose_logs', id);
  if (event.emergencyMedId === null || event.emergencyDose === null) {
    // A sync conflict can leave a dose that the event does not name. The user did not remove it.
    const isRemoved = log !== null && Boolean(previousEvent?.emergencyMedId);
    await deleteRecords(transaction, 'dose_logs', isRemoved ? [id] : [], now);
    return;
  }
  // A dose that was recorded with its real time keeps it. Any other follows the event's start.
  const hasOwnTime = log !== null && log.actedAt !== previousEvent?.startedAt;
  const draft = createUnscheduledLogDraft({
    id,
    eventId: event.id,
    medicationId: event.emergencyMedId,
    amount: event.emergencyDose,
    actedTime: toTime(hasOwnTime ? log.actedAt : event.startedAt),
    timezone: hasOwnTime ? log.timezone : event.timezone,
    deviceLabel: log ? log.deviceLabel : await readSetting(transaction, DEVICE_LABEL),
  });
  const feedback = log && { feeling: log.feeling, sideEffects: log.sideEffects };
  await saveRecords(transaction, 'dose_logs', [{ ...draft, ...feedback }], now);
};

const writeEvent = async (
  transaction: Transaction,
  event: Draft<DiaryEvent>,
  previousEvent: DiaryEvent | null,
  now: number,
): Promise<void> => {
  const deviceLabel = previousEvent
    ? previousEvent.deviceLabel
    : await readSetting(transaction, DEVICE_LABEL);
  await saveRecords(transaction, 'events', [{ ...event, deviceLabel }], now);
  await reconcileEmergencyDose(transaction, event, previousEvent, now);
};

/** Creates or edits the event together with its emergency DoseLog. */
export const saveEvent = (
  database: AccountDatabase,
  clock: Clock,
  edit: EventEdit,
): Promise<void> =>
  database.write(async transaction => {
    const storedEvent = await readRecord(transaction, 'events', edit.editedEvent.id);
    await writeEvent(transaction, mergeEventEdit(edit, storedEvent), storedEvent, clock.getTime());
  });

/** Logs a seizure in one tap and returns it. A double tap returns the first tap's seizure. */
export const logSeizureNow = (
  database: AccountDatabase,
  clock: Clock,
  seizureType: SeizureType | null,
): Promise<Draft<DiaryEvent>> =>
  database.write(async transaction => {
    const now = clock.getTime();
    const lastSeizure = await readLastSeizure(transaction);
    if (lastSeizure && Math.abs(now - toTime(lastSeizure.startedAt)) < DOUBLE_TAP_INTERVAL_MS) {
      return lastSeizure;
    }
    const event = { ...createNewEvent(clock), seizureType };
    await writeEvent(transaction, event, null, now);
    return event;
  });

export type DeletedRecords = { events: DiaryEvent[]; doseLogs: DoseLog[] };

/** Deletes the event and its doses, and returns them for `restoreEvent`. */
export const deleteEvent = (
  database: AccountDatabase,
  clock: Clock,
  eventId: string,
): Promise<DeletedRecords> =>
  database.write(async transaction => {
    const now = clock.getTime();
    const events = await readRecords(transaction, 'events', [eventId]);
    const doseLogs = await readEventDoseLogs(transaction, eventId);
    const logIds = doseLogs.map(log => log.id);
    await deleteRecords(transaction, 'events', [eventId], now);
    await deleteRecords(transaction, 'dose_logs', logIds, now);
    return { events, doseLogs };
  });

export const restoreEvent = (
  database: AccountDatabase,
  clock: Clock,
  { events, doseLogs }: DeletedRecords,
): Promise<void> =>
  database.write(async transaction => {
    await saveRecords(transaction, 'events', events, clock.getTime());
    await saveRecords(transaction, 'dose_logs', doseLogs, clock.getTime());
  });
