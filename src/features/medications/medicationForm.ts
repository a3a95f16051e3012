import { MILLILITRE_UNIT, readAmount, writeAmount } from '../../domain/amounts';
import { sortBy } from '../../domain/collections';
import { addDays, ALL_WEEKDAYS, countDaysBetween } from '../../domain/dates';
import { hasFields } from '../../domain/planEdits/editContext';
import type { MedicationEdit } from '../../domain/planEdits/medicationEdits';
import type { DayPattern, DoseTime } from '../../domain/planEdits/versions';
import type { LocalDate, Medication, MedicationCategory, ScheduleSlot } from '../../domain/records';
import type { Regimen } from '../../domain/regimens';
import { createTimeValues, type TimeValues, toDoseTimes, toTimeValues } from './doseTimesForm';

export const MASS_UNITS = ['mg', 'mcg', 'g'];
export const REPEAT_MODES = ['daily', 'weekdays', 'interval'] as const;

export type MedicationValues = {
  name: string;
  category: MedicationCategory;
  strength: string;
  /** Empty for a medication that is counted in doses. */
  unit: string;
  concentration: string;
  times: TimeValues[];
  repeatMode: (typeof REPEAT_MODES)[number];
  weekdays: number[];
  intervalDays: string;
  /** A dose day of the interval. Null counts from the start date. */
  anchorDate: LocalDate | null;
  startDate: LocalDate;
  endDate: LocalDate | null;
  includesEarlierDoses: boolean;
  supply: string;
  expiryDate: LocalDate | null;
  articleUrl: string;
};

type FormSource = {
  medication: Medication;
  slots: Regimen;
  remainingAmount: number | null;
  hasBegun: boolean;
  today: LocalDate;
};

const getRepeatMode = ({ weekdays, intervalDays }: DayPattern): MedicationValues['repeatMode'] => {
  if (intervalDays > 1) {
    return 'interval';
  }
  return weekdays.length < ALL_WEEKDAYS.length ? 'weekdays' : 'daily';
};

const getNextIntervalDate = (slot: ScheduleSlot, today: LocalDate): LocalDate => {
  const { anchorDate, startDate, intervalDays } = slot;
  const offset = countDaysBetween(today, anchorDate ?? startDate) % intervalDays;
  return addDays(today, (offset + intervalDays) % intervalDays);
};

export const createMedicationValues = ({
  medication,
  slots,
  remainingAmount,
  hasBegun,
  today,
}: FormSource): MedicationValues => {
  const slot = slots.at(0);
  return {
    name: medication.name,
    category: medication.category,
    strength: writeAmount(medication.strength),
    unit: medication.unit ?? '',
    concentration: writeAmount(medication.concentrationMgPerMl),
    times: slot ? slots.map(toTimeValues) : [createTimeValues([])],
    repeatMode: slot ? getRepeatMode(slot) : 'daily',
    weekdays: slot && getRepeatMode(slot) === 'weekdays' ? slot.weekdays : [],
    intervalDays: String(Math.max(2, slot?.intervalDays ?? 2)),
    anchorDate: slot && hasBegun ? getNextIntervalDate(slot, today) : null,
    startDate: medication.startDate,
    endDate: medication.endDate,
    includesEarlierDoses: false,
    supply: writeAmount(remainingAmount),
    expiryDate: medication.expiryDate,
    articleUrl: medication.articleUrl ?? '',
  };
};

const toMedicationFields = (values: MedicationValues): NonNullable<MedicationEdit['fields']> => ({
  name: values.name.trim(),
  category: values.category,
  strength: readAmount(values.strength),
  unit: values.unit || null,
  concentrationMgPerMl: values.unit === MILLILITRE_UNIT ? readAmount(values.concentration) : null,
  startDate: values.startDate,
  endDate: values.endDate,
  supplyAmount: readAmount(values.supply),
  expiryDate: values.expiryDate,
  articleUrl: values.articleUrl.trim() || null,
});

const toDayPattern = (values: MedicationValues): Partial<DayPattern> => ({
  weekdays: values.repeatMode === 'weekdays' ? sortBy(values.weekdays, day => day) : ALL_WEEKDAYS,
  ...(values.repeatMode === 'interval'
    ? {
        intervalDays: Number(values.intervalDays),
        anchorDate: values.anchorDate ?? values.startDate,
      }
    : { intervalDays: 1 }),
});

const pickChangedFields = <Fields extends object>(
  oldFields: Fields,
  newFields: Fields,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(newFields).filter(
      ([key, value]) => !hasFields(oldFields, { [key]: value } as Partial<Fields>),
    ),
  ) as Partial<Fields>;

const toScheduleEdit = (
  initialValues: MedicationValues,
  values: MedicationValues,
): Omit<MedicationEdit, 'medicationId'> => {
  // The blank row of a form without a schedule has no amount, and is no stored time.
  const oldTimes = toDoseTimes(initialValues.times, '');
  const newTimes = toDoseTimes(values.times, values.strength);
  const findSameSeries = (times: DoseTime[], { seriesId }: DoseTime): DoseTime | undefined =>
    times.find(time => time.seriesId === seriesId);
  const newPattern = toDayPattern(values);
  const pattern = pickChangedFields(toDayPattern(initialValues), newPattern);

  return {
    // A new interval counts from the date on the form, even if the user left that date alone.
    pattern: pattern.intervalDays === undefined ? pattern : newPattern,
    changedTimes: newTimes.flatMap(time => {
      const oldTime = findSameSeries(oldTimes, time);
      return oldTime ? { seriesId: time.seriesId, ...pickChangedFields(oldTime, time) } : [];
    }),
    addedTimes: newTimes.filter(time => !findSameSeries(oldTimes, time)),
    removedSeriesIds: oldTimes
      .filter(time => !findSameSeries(newTimes, time))
      .map(time => time.seriesId),
    includesEarlierDoses: values.includesEarlierDoses,
  };
};

/** The difference between the form as it opened and as it stands. */
export const toMedicationEdit = (
  { medicationId, isNew }: { medicationId: string; isNew: boolean },
  initialValues: MedicationValues,
  values: MedicationValues,
): MedicationEdit => ({
  medicationId,
  fields: pickChangedFields(
    isNew ? {} : toMedicationFields(initialValues),
    toMedicationFields(values),
  ),
  ...(values.category === 'scheduled' ? toScheduleEdit(initialValues, values) : {}),
});
