import { toInstant } from './dates';
import type { DoseLog, DoseLogStatus, Draft } from './records';
import type { ScheduledDose } from './schedule';
import { getLocalDate } from './timezones';

type LogFields = { id: string; actedTime: number; deviceLabel: string | null };

/** The log keeps the dose's zone, so that the scheduled clock time never shifts. */
export const createScheduledLogDraft = (
  dose: ScheduledDose,
  { id, status, actedTime, deviceLabel }: LogFields & { status: DoseLogStatus },
): Draft<DoseLog> => ({
  id,
  medicationId: dose.medication.id,
  slotId: dose.slotId,
  seriesId: dose.seriesId,
  localDate: dose.localDate,
  timezone: dose.timezone,
  scheduledAt: toInstant(dose.scheduledTime),
  actedAt: toInstant(actedTime),
  status,
  amount: dose.amount,
  feeling: null,
  sideEffects: [],
  eventId: null,
  deviceLabel,
});

/** A taken as-needed or emergency dose. */
export const createUnscheduledLogDraft = ({
  actedTime,
  ...fields
}: LogFields &
  Pick<DoseLog, 'medicationId' | 'amount' | 'timezone' | 'eventId'>): Draft<DoseLog> => ({
  ...fields,
  slotId: null,
  seriesId: null,
  localDate: getLocalDate(actedTime, fields.timezone),
  scheduledAt: null,
  actedAt: toInstant(actedTime),
  status: 'taken',
  feeling: null,
  sideEffects: [],
});
