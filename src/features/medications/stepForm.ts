import i18next from 'i18next';
import { object, type Schema } from 'yup';

import { addDays } from '../../domain/dates';
import { LIMITS } from '../../domain/limits';
import {
  createStep,
  type DoseStep,
  getStepSchedule,
  type StepInput,
  type StepSchedule,
} from '../../domain/planEdits/doseSteps';
import { getCurrentDate } from '../../domain/planEdits/runningSeries';
import type { LocalDate, Medication, Plan } from '../../domain/records';
import { listChangedSlots } from '../../domain/regimens';
import { createCheckedTextSchema, createWholeNumberSchema } from '../../shared/forms/fieldSchemas';
import { formatDate } from '../../shared/localization/formatDates';
import {
  createTimesSchema,
  findYearError,
  type TimeValues,
  toDoseTimes,
  toTimeValues,
} from './doseTimesForm';
import { getStopDate, listUpcomingSteps } from './medicationSummary';

export const STEP_KINDS = ['dose', 'stop'] as const;

export type StepValues = {
  kind: (typeof STEP_KINDS)[number];
  /** For a stop, the first date without doses. */
  date: LocalDate;
  times: TimeValues[];
  intervalDays: string;
};

/** The schedule without the step that is being edited. */
export type StepLimits = StepSchedule & { stopDate: LocalDate | null };

type StepForm = { limits: StepLimits; previousStep: DoseStep; initialValues: StepValues };

const DEFAULT_STEP_DAYS = 14;

/** `stepDate` is the date of the step or the stop to edit, or null for a new last step. */
export const prepareStepForm = (
  plan: Plan,
  medication: Medication,
  stepDate: LocalDate | null,
  now: number,
): StepForm => {
  const { base } = getStepSchedule(plan, medication.id, now);
  const steps = listUpcomingSteps(plan, medication, now);
  const stopDate = getStopDate(medication);
  const otherSteps = steps.filter(step => step.date !== stepDate);
  const previousStep = otherSteps.findLast(step => stepDate === null || step.date < stepDate) ?? {
    date: getCurrentDate(plan, medication.id, now),
    regimen: base.regimen,
  };
  const { regimen } = steps.find(step => step.date === stepDate) ?? previousStep;
  return {
    limits: { base, steps: otherSteps, stopDate },
    previousStep,
    initialValues: {
      kind: stepDate !== null && stepDate === stopDate ? 'stop' : 'dose',
      date: stepDate ?? addDays(previousStep.date, DEFAULT_STEP_DAYS),
      times: regimen.map(toTimeValues),
      intervalDays: String(regimen.at(0)?.intervalDays ?? 1),
    },
  };
};

export const toStepInput = ({ date, times, intervalDays }: StepValues): StepInput => ({
  date,
  intervalDays: Number(intervalDays),
  times: toDoseTimes(times, ''),
});

const findDateError = (
  { kind, date }: StepValues,
  { base, steps, stopDate }: StepLimits,
): string | null => {
  const lastStep = steps.at(-1);
  const earliestDate = kind === 'stop' && lastStep ? addDays(lastStep.date, 1) : base.date;
  if (date < earliestDate) {
    return i18next.t('medications:errors.earlyStep', { date: formatDate(earliestDate, 'medium') });
  }
  if (kind === 'dose' && stopDate !== null && date >= stopDate) {
    return i18next.t('medications:errors.stepAfterStop', { date: formatDate(stopDate, 'medium') });
  }
  return steps.some(step => step.date === date)
    ? i18next.t('medications:errors.duplicateStep')
    : findYearError(date);
};

export const createStepSchema = (values: StepValues, limits: StepLimits): Schema =>
  object({
    date: createCheckedTextSchema(() => findDateError(values, limits)),
    ...(values.kind === 'dose' && {
      times: createTimesSchema(values.times, ''),
      intervalDays: createWholeNumberSchema(1, LIMITS.intervalDays),
    }),
  });

/** A step that repeats the one before it would not be stored. */
export const isStepRedundant = (input: StepInput, schedule: StepSchedule): boolean => {
  const { regimen } = schedule.steps.findLast(step => step.date < input.date) ?? schedule.base;
  return listChangedSlots(regimen, createStep(input, schedule).regimen).length === 0;
};
