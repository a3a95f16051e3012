import { SECOND_MS, toInstant, toTime } from '../../domain/dates';
import { createUnscheduledLogDraft } from '../../domain/doseLogDrafts';
import { createEventDraft } from '../../domain/eventDrafts';
import { createRandomId, deriveEmergencyDoseId } from '../../domain/recordIds';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { readEventDoseLogs } from '../../shared/database/emergencyQueries';
import { deleteRecords, saveRecords } from '../../shared/database/localWrites';
import { readSetting, writeSetting } from '../../shared/database/settings';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import type { Clock } from '../../shared/services/Clock';
import { RUNNING_TIMER, type SeizureTimer } from './seizureTimer';

/** Two records of one medication within this interval are a repeated tap, not a second dose. */
export const REPEAT_TAP_INTERVAL_SEC = 30;

/** Stores `newTimer` unless a timer is already running, and returns the one that runs. */
export const startTimer = (
  database: AccountDatabase,
  newTimer: SeizureTimer,
): Promise<SeizureTimer> =>
  database.write(async transaction => {
    const runningTimer = await readSetting(transaction, RUNNING_TIMER);
    if (!runningTimer) {
      await writeSetting(transaction, RUNNING_TIMER, newTimer);
    }
    return runningTimer ?? newTimer;
  });

export type TimerDose = {
  eventId: string;
  medicationId: string;
  amount: number;
  actedTime: number;
};

/** The first dose takes the id of the event's emergency DoseLog, so the event form edits it. */
export const recordTimerDose = (
  database: AccountDatabase,
  clock: Clock,
  dose: TimerDose,
): Promise<void> =>
  database.write(async transaction => {
    const logs = await readEventDoseLogs(transaction, dose.eventId);
    const isRepeatedTap = logs.some(
      log =>
        log.medicationId === dose.medicationId &&
        Math.abs(dose.actedTime - toTime(log.actedAt)) < REPEAT_TAP_INTERVAL_SEC * SECOND_MS,
    );
    if (isRepeatedTap) {
      return;
    }
    const firstDoseId = deriveEmergencyDoseId(dose.eventId);
    const draft = createUnscheduledLogDraft({
      ...dose,
      id: logs.some(log => log.id === firstDoseId) ? createRandomId() : firstDoseId,
      timezone: clock.getTimezone(),
      deviceLabel: await readSetting(transaction, DEVICE_LABEL),
    });
    await saveRecords(transaction, 'dose_logs', [draft], clock.getTime());
  });

/** Deletes a dose that was recorded by mistake. */
export const deleteTimerDose = (
  database: AccountDatabase,
  clock: Clock,
  logId: string,
): Promise<void> =>
  database.write(transaction => deleteRecords(transaction, 'dose_logs', [logId], clock.getTime()));

/** Saves the seizure, linked to the doses given during it, and clears the timer. */
export const stopTimer = (
  database: AccountDatabase,
  clock: Clock,
  { timer, durationSec }: { timer: SeizureTimer; durationSec: number | null },
): Promise<void> =>
  database.write(async transaction => {
    const now = clock.getTime();
    const firstDoseId = deriveEmergencyDoseId(timer.eventId);
    const logs = await readEventDoseLogs(transaction, timer.eventId);
    const firstDose = logs.find(log => log.id === firstDoseId) ?? logs.at(0);
    if (firstDose && firstDose.id !== firstDoseId) {
      // The first dose was deleted, so the next one takes over its id.
      await deleteRecords(transaction, 'dose_logs', [firstDose.id], now);
      await saveRecords(transaction, 'dose_logs', [{ ...firstDose, id: firstDoseId }], now);
    }
    const event = createEventDraft({
      id: timer.eventId,
      // The phone's clock can be set back while the timer runs.
      startedAt: toInstant(Math.min(timer.startTime, now)),
      timezone: timer.timezone,
      durationSec,
      emergencyMedId: firstDose?.medicationId ?? null,
      emergencyDose: firstDose?.amount ?? null,
      deviceLabel: await readSetting(transaction, DEVICE_LABEL),
    });
    await saveRecords(transaction, 'events', [event], now);
    await writeSetting(transaction, RUNNING_TIMER, null);
  });

/** Clears the timer without an event. Its doses were really given, so they stay, unlinked. */
export const discardTimer = (
  database: AccountDatabase,
  clock: Clock,
  timer: SeizureTimer,
): Promise<void> =>
  database.write(async transaction => {
    const logs = await readEventDoseLogs(transaction, timer.eventId);
    const unlinkedLogs = logs.map(log => ({ ...log, eventId: null }));
    await saveRecords(transaction, 'dose_logs', unlinkedLogs, clock.getTime());
    await writeSetting(transaction, RUNNING_TIMER, null);
  });
