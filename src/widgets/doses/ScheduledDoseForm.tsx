import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DAY_MS } from '../../domain/dates';
import type { Dose } from '../../domain/doses';
import {
  createDoseSchema,
  DOSE_OUTCOMES,
  type DoseFormValues,
  getScheduledDoseValues,
  toDoseDetails,
} from '../../features/doses/doseForm';
import { editScheduledDose } from '../../features/doses/doseLogActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useServices } from '../../shared/services/servicesContext';
import { Inset } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { DoseFormFields } from './DoseFormFields';
import { DoseFormScreen } from './DoseFormScreen';
import { DoseLogCard } from './DoseLogCard';

type ScheduledDoseFormProps = { dose: Dose };

export const ScheduledDoseForm = ({ dose }: ScheduledDoseFormProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const { clock } = useServices();
  const editAction = useDatabaseAction(editScheduledDose);
  const form = useForm<DoseFormValues>({
    defaultValues: getScheduledDoseValues(dose, clock.getTime()),
    // A log that arrives from another phone replaces the fields that the user has not changed.
    values: dose.decidingLog ? getScheduledDoseValues(dose, clock.getTime()) : undefined,
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(createDoseSchema(clock, dose.scheduledTime)),
  });
  const status = useController({ control: form.control, name: 'status' }).field;

  return (
    <DoseFormScreen
      title={t('scheduled.title')}
      form={form}
      logIds={dose.logs.map(log => log.id)}
      saveDose={values =>
        editAction.mutateAsync({ ...toDoseDetails(values), status: values.status, dose })
      }
    >
      <DoseLogCard dose={dose} />
      <Inset>
        <SegmentedControl
          accessibilityLabel={t('form.status')}
          options={DOSE_OUTCOMES.map(value => ({
            value,
            label: t(`common:doseStatuses.${value}`),
          }))}
          value={status.value}
          onChange={status.onChange}
        />
      </Inset>
      <DoseFormFields
        control={form.control}
        medication={dose.medication}
        timezone={dose.timezone}
        hasNowButton={dose.status === 'missed' && clock.getTime() - dose.scheduledTime < DAY_MS}
      />
    </DoseFormScreen>
  );
};
