import { indexById, sortBy } from '../collections';
import type { DiaryEvent, DoseLog, Medication } from '../records';
import type { Period } from './period';

export type EmergencyDose = {
  log: DoseLog;
  medication: Medication;
  /** Null when the dose was logged by itself, or when its event is outside the period. */
  event: DiaryEvent | null;
};

/** Oldest first. A dose given for an event counts even if its medication's category has changed. */
export const listEmergencyDoses = ({ plan, events, doseLogs }: Period): EmergencyDose[] => {
  const medicationsById = indexById(plan.medications);
  const eventsById = indexById(events);
  const unscheduledLogs = doseLogs.filter(log => log.status === 'taken' && log.seriesId === null);

  return sortBy(unscheduledLogs, log => log.actedAt).flatMap(log => {
    const medication = medicationsById.get(log.medicationId);
    if (!medication || (medication.category !== 'emergency' && log.eventId === null)) {
      return [];
    }
    const event = log.eventId === null ? undefined : eventsById.get(log.eventId);
    return [{ log, medication, event: event ?? null }];
  });
};
