import i18next from 'i18next';
import { array, boolean, mixed, number, object, type ObjectSchema, string } from 'yup';

import { readAmount, writeAmount } from '../../domain/amounts';
import { MINUTE_MS, toInstant, toTime } from '../../domain/dates';
import { createEventDraft } from '../../domain/eventDrafts';
import { LIMITS } from '../../domain/limits';
import { createRandomId } from '../../domain/recordIds';
import type { DiaryEvent, Draft, EventKind, LocalDate, SeizureType } from '../../domain/records';
import { getTimeOfDay, resolveWallClock } from '../../domain/timezones';
import {
  createDurationSchema,
  type DurationText,
  readDuration,
  writeDuration,
} from '../../shared/forms/durationSchema';
import {
  createAmountSchema,
  createTextSchema,
  createWholeNumberSchema,
  findFutureTimeError,
} from '../../shared/forms/fieldSchemas';
import { pickChangedFields } from '../../shared/forms/pickChangedFields';
import type { Clock } from '../../shared/services/Clock';
import { readClock } from '../../shared/services/useNow';

export type EventFormValues = {
  kind: EventKind;
  startTime: number;
  duration: DurationText;
  seizureType: SeizureType | null;
  seizureCount: string;
  isDuringSleep: boolean | null;
  hasInjury: boolean | null;
  deviceSwipe: boolean;
  emergencyMedId: string | null;
  emergencyDose: string;
  triggers: string[];
  sideEffects: string[];
  notes: string;
};

/** A device swipe or an emergency dose is also given at an aura, to stop the seizure. */
export const hasTreatmentFields = (kind: EventKind): boolean =>
  kind === 'seizure' || kind === 'aura';

const findStartTimeError = (startTime: number, now: number): string | null =>
  startTime < Date.UTC(LIMITS.minYear, 0)
    ? i18next.t('events:form.startTooEarly', { year: LIMITS.minYear })
    : findFutureTimeError(startTime, now);

/** A field that the chosen kind hides is not validated, because it is not saved. */
export const createEventSchema = (clock: Clock): ObjectSchema<EventFormValues> =>
  object({
    kind: mixed<EventKind>().defined(),
    startTime: number()
      .defined()
      .test((startTime, context) => {
        const message = findStartTimeError(startTime, clock.getTime());
        return message === null || context.createError({ message });
      }),
    duration: createDurationSchema({ minSec: 0, maxSec: LIMITS.durationSec, isOptional: true }),
    seizureType: mixed<SeizureType>().nullable().defined(),
    seizureCount: string()
      .defined()
      .when('kind', { is: 'seizure', then: () => createWholeNumberSchema(1, LIMITS.seizureCount) }),
    isDuringSleep: boolean().nullable().defined(),
    hasInjury: boolean().nullable().defined(),
    deviceSwipe: boolean().defined(),
    emergencyMedId: string().nullable().defined(),
    emergencyDose: string()
      .defined()
      .when(['kind', 'emergencyMedId'], {
        is: (kind: EventKind, medicationId: string | null) =>
          hasTreatmentFields(kind) && medicationId !== null,
        then: () => createAmountSchema(),
      }),
    triggers: array(string().defined()).defined(),
    sideEffects: array(string().defined()).defined(),
    notes: createTextSchema(LIMITS.notesLength),
  });

/** An event that starts now, or at the current time of day on `date`. */
export const createNewEvent = (
  clock: Clock,
  { kind = 'seizure', date }: { kind?: EventKind; date?: LocalDate } = {},
): Draft<DiaryEvent> => {
  const { now, timezone, today } = readClock(clock);
  const startTime =
    date && date !== today ? resolveWallClock(date, getTimeOfDay(now, timezone), timezone) : now;
  return createEventDraft({
    id: createRandomId(),
    kind,
    startedAt: toInstant(startTime),
    timezone,
  });
};

export const getEventFormValues = (event: Draft<DiaryEvent>): EventFormValues => ({
  kind: event.kind,
  startTime: toTime(event.startedAt),
  duration: writeDuration(event.durationSec),
  seizureType: event.seizureType,
  seizureCount: String(event.seizureCount),
  isDuringSleep: event.isDuringSleep,
  hasInjury: event.hasInjury,
  deviceSwipe: event.deviceSwipe,
  emergencyMedId: event.emergencyMedId,
  emergencyDose: writeAmount(event.emergencyDose),
  triggers: event.triggers,
  sideEffects: event.sideEffects,
  notes: event.notes,
});

const isSameMinute = (time: number, otherTime: number): boolean =>
  Math.floor(time / MINUTE_MS) === Math.floor(otherTime / MINUTE_MS);

/** Applies valid `values` to `event`. The fields of other kinds take their defaults. */
export const applyEventForm = (
  event: Draft<DiaryEvent>,
  values: EventFormValues,
): Draft<DiaryEvent> => {
  const { kind, startTime, emergencyMedId } = values;
  return createEventDraft({
    id: event.id,
    timezone: event.timezone,
    source: event.source,
    deviceLabel: event.deviceLabel,
    kind,
    // The picker has no seconds, so confirming the same minute must not drop them.
    startedAt: isSameMinute(startTime, toTime(event.startedAt))
      ? event.startedAt
      : toInstant(startTime),
    durationSec: readDuration(values.duration),
    notes: values.notes,
    ...(kind === 'side_effect'
      ? { sideEffects: values.sideEffects }
      : { triggers: values.triggers }),
    ...(kind === 'seizure' && {
      seizureType: values.seizureType,
      seizureCount: Number(values.seizureCount),
      isDuringSleep: values.isDuringSleep,
      hasInjury: values.hasInjury,
    }),
    ...(hasTreatmentFields(kind) && {
      deviceSwipe: values.deviceSwipe,
      emergencyMedId,
      emergencyDose: emergencyMedId === null ? null : readAmount(values.emergencyDose),
    }),
  });
};

export type EventEdit = { initialEvent: Draft<DiaryEvent>; editedEvent: Draft<DiaryEvent> };

/** Applies the edit's changes to `storedEvent`, which another phone may have changed or deleted. */
export const mergeEventEdit = (
  { initialEvent, editedEvent }: EventEdit,
  storedEvent: DiaryEvent | null,
): Draft<DiaryEvent> => {
  // The form's changes may not exist on an event of another kind.
  if (storedEvent?.kind !== initialEvent.kind) {
    return editedEvent;
  }
  const changes = pickChangedFields(initialEvent, editedEvent);
  // An amount is in its medication's unit, so both come from one version.
  const { emergencyMedId, emergencyDose } =
    'emergencyMedId' in changes || 'emergencyDose' in changes ? editedEvent : storedEvent;
  const mergedEvent = { ...storedEvent, ...changes, emergencyMedId, emergencyDose };
  return applyEventForm(mergedEvent, getEventFormValues(mergedEvent));
};
