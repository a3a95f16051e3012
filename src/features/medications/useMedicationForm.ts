import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import { lazy } from 'yup';

import { addDays } from '../../domain/dates';
import { getStepSchedule } from '../../domain/planEdits/doseSteps';
import { type EditContext, getLaterDate, hasFields } from '../../domain/planEdits/editContext';
import {
  createBlankMedication,
  hasScheduleBegun,
  type MedicationEdit,
} from '../../domain/planEdits/medicationEdits';
import { listEditableSlots } from '../../domain/planEdits/runningSeries';
import type { Medication, Plan } from '../../domain/records';
import { getRemainingAmount } from '../../domain/supply';
import { useNow } from '../../shared/services/useNow';
import { createMedicationValues, type MedicationValues, toMedicationEdit } from './medicationForm';
import { createMedicationSchema } from './medicationSchema';
import { prepareEdit } from './planActions';
import type { MedicationRecords } from './planQueries';

export type MedicationForm = {
  form: UseFormReturn<MedicationValues>;
  /** Undefined until a new medication is saved. */
  medication: Medication | undefined;
  plan: Plan;
  context: EditContext;
  hasSchedule: boolean;
  toEdit: (values: MedicationValues) => MedicationEdit;
};

export const useMedicationForm = (
  records: MedicationRecords,
  medicationId: string,
): MedicationForm => {
  const reading = useNow();
  const { plan, context } = prepareEdit(records, reading);
  const medication = plan.medications.find(({ id }) => id === medicationId);
  const slots = listEditableSlots(plan, medicationId, context);
  const hasSchedule = slots.length > 0;
  const hasBegun = hasScheduleBegun(plan, medicationId, context);
  const storedValues = createMedicationValues({
    medication: medication ?? createBlankMedication(medicationId, context),
    slots,
    remainingAmount: medication ? getRemainingAmount(medication, records.usedAmounts) : null,
    hasBegun,
    today: reading.today,
  });
  const [initialValues, setInitialValues] = useState(storedValues);

  const firstStep = getStepSchedule(plan, medicationId, context.now).steps.at(0);
  const dateBeforeSteps = firstStep ? addDays(firstStep.date, -1) : null;
  const latestStartDate = hasBegun
    ? getLaterDate(reading.today, storedValues.startDate)
    : dateBeforeSteps;
  const form = useForm<MedicationValues>({
    defaultValues: initialValues,
    resolver: yupResolver(
      lazy(values => createMedicationSchema(values, latestStartDate)),
    ) as Resolver<MedicationValues>,
  });

  // An untouched form follows the stored records, which sync or the steps screen can change.
  const { isDirty } = form.formState;
  const isOutdated = hasSchedule && !isDirty && !hasFields(initialValues, storedValues);
  useEffect(() => {
    if (isOutdated) {
      setInitialValues(storedValues);
      form.reset(storedValues);
    }
  }, [form, isOutdated, storedValues]);

  return {
    form,
    medication,
    plan,
    context,
    hasSchedule,
    toEdit: values => toMedicationEdit({ medicationId, isNew: !medication }, initialValues, values),
  };
};
