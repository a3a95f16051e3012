import i18next from 'i18next';

import { MILLILITRE_UNIT, writeAmount } from '../../domain/amounts';
import type { DiaryEvent, Medication, SeizureType } from '../../domain/records';
import { findDefaultTag } from '../../domain/tags';

/** "750 mg", or "2 mL = 10 mg" for a liquid with a concentration. */
export const formatAmount = (
  amount: number,
  { unit, concentrationMgPerMl }: Pick<Medication, 'unit' | 'concentrationMgPerMl'>,
): string => {
  const value = writeAmount(amount);
  if (unit === MILLILITRE_UNIT && concentrationMgPerMl !== null) {
    return i18next.t('amounts.liquid', { value, mass: writeAmount(amount * concentrationMgPerMl) });
  }
  const countedUnit = unit ?? 'dose';
  return isCountedUnit(countedUnit)
    ? i18next.t(`amounts.${countedUnit}`, { value, count: amount })
    : i18next.t('amounts.measured', { value, unit });
};

/** The units that take a plural. A medication without a unit is counted in doses. */
export const COUNTED_UNITS = ['tablet', 'capsule', 'spray', 'drop', 'sachet', 'dose'] as const;

const isCountedUnit = (unit: string): unit is (typeof COUNTED_UNITS)[number] =>
  COUNTED_UNITS.some(countedUnit => countedUnit === unit);

/** "45 s", "1 min 42 s" or "2 h 5 min", to the nearest second. */
export const formatDuration = (durationSec: number): string => {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor((totalSeconds % 3600) / 60);
  const seconds = totalSeconds % 60;
  return [
    hours > 0 && i18next.t('durations.hours', { value: hours }),
    minutes > 0 && i18next.t('durations.minutes', { value: minutes }),
    (seconds > 0 || totalSeconds === 0) && i18next.t('durations.seconds', { value: seconds }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** "A", "A and B" or "A, B and C". */
export const formatList = (items: readonly string[]): string =>
  items.length < 2
    ? items.join('')
    : i18next.t('list', { start: items.slice(0, -1).join(', '), end: items.at(-1) });

/** Joins the details that are present: "45 s · Poor sleep". */
export const joinDetails = (details: readonly (string | null | undefined | false)[]): string =>
  details.filter(Boolean).join(' · ');

export const getTagLabel = (tag: string): string => {
  const defaultTag = findDefaultTag(tag);
  return defaultTag ? i18next.t(`tags.${defaultTag}`) : tag;
};

export const getSeizureTypeLabel = (seizureType: SeizureType | null): string =>
  i18next.t(`seizureTypes.${seizureType ?? 'notRecorded'}`);

/** "Tonic-clonic seizure", "3 seizures" or "Aura". */
export const getEventTitle = ({
  kind,
  seizureType,
  seizureCount: count,
}: Pick<DiaryEvent, 'kind' | 'seizureType' | 'seizureCount'>): string => {
  if (kind !== 'seizure') {
    return i18next.t(`eventKinds.${kind}`);
  }
  if (seizureType === null || seizureType === 'unknown') {
    return i18next.t('seizureTitle', { count });
  }
  const type = getSeizureTypeLabel(seizureType);
  return i18next.t('typedSeizureTitle', { count, type, lowerCaseType: type.toLowerCase() });
};
