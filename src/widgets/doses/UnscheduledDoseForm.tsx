import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { createRandomId } from '../../domain/recordIds';
import {
  createDoseSchema,
  createDoseValues,
  type DoseFormValues,
  getLogValues,
  toDoseDetails,
} from '../../features/doses/doseForm';
import { saveUnscheduledDose } from '../../features/doses/doseLogActions';
import type { UnscheduledDoseRecords } from '../../features/doses/doseQueries';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useServices } from '../../shared/services/servicesContext';
import { DoseFormFields } from './DoseFormFields';
import { DoseFormScreen } from './DoseFormScreen';
import { UnscheduledDoseSummary } from './UnscheduledDoseSummary';

type UnscheduledDoseFormProps = { title: string; records: UnscheduledDoseRecords };

export const UnscheduledDoseForm = ({ title, records }: UnscheduledDoseFormProps) => {
  const { medication, log } = records;
  const { clock } = useServices();
  const saveAction = useDatabaseAction(saveUnscheduledDose);
  // One id for the life of the form, so that saving twice cannot log two doses.
  const [logId] = useState(() => log?.id ?? createRandomId());
  const form = useForm<DoseFormValues>({
    defaultValues: log ? getLogValues(log) : createDoseValues(clock.getTime(), medication.strength),
    resolver: yupResolver(createDoseSchema(clock)),
  });

  return (
    <DoseFormScreen
      kind="modal"
      title={title}
      form={form}
      logIds={log ? [log.id] : []}
      saveDose={values =>
        saveAction.mutateAsync({ ...toDoseDetails(values), logId, medicationId: medication.id })
      }
    >
      <UnscheduledDoseSummary records={records} />
      <DoseFormFields
        control={form.control}
        medication={medication}
        timezone={log?.timezone ?? clock.getTimezone()}
      />
    </DoseFormScreen>
  );
};
