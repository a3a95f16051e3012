import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import { toTime } from '../../domain/dates';
import { DEVICE_FORMAT_VERSION, type QueueEntry } from '../../domain/deviceFormats';
import { LIMITS } from '../../domain/limits';
import { type DiaryEvent, type DoseLog, type Draft, SEIZURE_TYPES } from '../../domain/records';

type Envelope = { version: number; accountId?: unknown; table?: unknown; record?: unknown };

export type ParsedQueueFile =
  | { status: 'valid'; entry: QueueEntry }
  | { status: 'invalid' | 'unknown_version' | 'other_account' };

const isInstant = (text: string): boolean => new Date(toTime(text)).toJSON() === text;

const idSchema = string().uuid().required();
const instantSchema = string().required().test(isInstant);
const amountSchema = number().positive().max(LIMITS.amount);
const tagsSchema = array(string().required().max(LIMITS.tagLength)).required().max(LIMITS.tagCount);

const commonFields = {
  id: idSchema,
  timezone: string().required(),
  sideEffects: tagsSchema,
  deviceLabel: string().defined().nullable(),
};

const eventSchema: ObjectSchema<Draft<DiaryEvent>> = object({
  ...commonFields,
  kind: string<'seizure'>().required().oneOf(['seizure']),
  startedAt: instantSchema,
  durationSec: number().integer().min(0).max(LIMITS.durationSec).defined().nullable(),
  seizureType: string().oneOf(SEIZURE_TYPES).defined().nullable(),
  seizureCount: number().integer().min(1).max(LIMITS.seizureCount).required(),
  deviceSwipe: boolean().required(),
  emergencyMedId: idSchema.nullable(),
  emergencyDose: amountSchema.defined().nullable(),
  triggers: tagsSchema,
  notes: string().defined().max(LIMITS.notesLength),
  isDuringSleep: boolean().defined().nullable(),
  hasInjury: boolean().defined().nullable(),
  source: string<'widget' | 'watch'>().required().oneOf(['widget', 'watch']),
});

const doseLogSchema: ObjectSchema<Draft<DoseLog>> = object({
  ...commonFields,
  medicationId: idSchema,
  slotId: idSchema,
  seriesId: idSchema,
  localDate: string()
    .required()
    .test(date => isInstant(`${date}T00:00:00.000Z`)),
  scheduledAt: instantSchema,
  actedAt: instantSchema,
  status: string<'taken'>().required().oneOf(['taken']),
  amount: amountSchema.required(),
  feeling: number().integer().min(1).max(5).defined().nullable(),
  eventId: idSchema.nullable(),
});

/** Null unless `contents` is a JSON object with a numeric `version`. */
export const parseEnvelope = (contents: string): Envelope | null => {
  try {
    const envelope = JSON.parse(contents);
    return typeof envelope?.version === 'number' ? envelope : null;
  } catch {
    return null;
  }
};

const isQueueEntry = (envelope: Envelope): envelope is QueueEntry =>
  (envelope.table === 'events' &&
    eventSchema.required().isValidSync(envelope.record, { strict: true })) ||
  (envelope.table === 'dose_logs' &&
    doseLogSchema.required().isValidSync(envelope.record, { strict: true }));

export const parseQueueFile = (contents: string, accountId: string): ParsedQueueFile => {
  const envelope = parseEnvelope(contents);
  if (envelope && envelope.version !== DEVICE_FORMAT_VERSION) {
    return { status: 'unknown_version' };
  }
  if (typeof envelope?.accountId !== 'string') {
    return { status: 'invalid' };
  }
  if (envelope.accountId !== accountId) {
    return { status: 'other_account' };
  }
  return isQueueEntry(envelope) ? { status: 'valid', entry: envelope } : { status: 'invalid' };
};
