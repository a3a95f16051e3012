import type { DiaryEvent, Draft } from './records';

type RequiredEventFields = Pick<DiaryEvent, 'id' | 'startedAt' | 'timezone'>;

/** A single seizure with no details, unless `fields` says otherwise. */
export const createEventDraft = (
  fields: RequiredEventFields & Partial<Draft<DiaryEvent>>,
): Draft<DiaryEvent> => ({
  kind: 'seizure',
  durationSec: null,
  seizureType: null,
  seizureCount: 1,
  deviceSwipe: false,
  emergencyMedId: null,
  emergencyDose: null,
  triggers: [],
  sideEffects: [],
  notes: '',
  isDuringSleep: null,
  hasInjury: null,
  source: 'phone',
  deviceLabel: null,
  ...fields,
});

/** The clock time given to an imported row that has only a date. */
export const UNKNOWN_IMPORT_TIME = '12:00';
