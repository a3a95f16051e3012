import i18next from 'i18next';
import { mixed, type MixedSchema } from 'yup';

import { formatDuration } from '../localization/formatValues';

/** A duration as it was typed. `seconds` may exceed 59. */
export type DurationText = { minutes: string; seconds: string };

export const writeDuration = (durationSec: number | null): DurationText =>
  durationSec === null
    ? { minutes: '', seconds: '' }
    : { minutes: String(Math.floor(durationSec / 60)), seconds: String(durationSec % 60) };

/** Null when both parts are blank. `duration` must have passed `createDurationSchema`. */
export const readDuration = ({ minutes, seconds }: DurationText): number | null =>
  (minutes + seconds).trim() === '' ? null : Number(minutes) * 60 + Number(seconds);

type DurationRange = { minSec: number; maxSec: number; isOptional?: boolean };

const findDurationError = (
  duration: DurationText,
  { minSec, maxSec, isOptional = false }: DurationRange,
): string | null => {
  if (![duration.minutes, duration.seconds].every(text => /^\d*$/.test(text.trim()))) {
    return i18next.t('events:duration.notWhole');
  }
  const durationSec = readDuration(duration);
  const isValid =
    durationSec === null ? isOptional : durationSec >= minSec && durationSec <= maxSec;
  return isValid
    ? null
    : i18next.t('events:duration.outOfRange', {
        min: formatDuration(minSec),
        max: formatDuration(maxSec),
      });
};

export const createDurationSchema = (range: DurationRange): MixedSchema<DurationText> =>
  mixed<DurationText>()
    .defined()
    .test((duration, context) => {
      const message = findDurationError(duration, range);
      return message === null || context.createError({ message });
    });
