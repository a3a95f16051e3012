import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../domain/dates';
import type { LocalDate, Medication } from '../../domain/records';
import {
  formatDayCount,
  formatInlineDate,
  getUnitLabel,
} from '../../features/medications/formatSchedule';
import { STEP_KINDS, type StepValues } from '../../features/medications/stepForm';
import { useToday } from '../../shared/services/useNow';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { DateField } from '../../shared/ui/fields/DateTimeFields';
import { Field } from '../../shared/ui/fields/Field';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { WrapRow } from '../../shared/ui/WrapRow';
import { DoseTimesFields } from './DoseTimesFields';

const PRESET_DAY_COUNTS = [7, 14, 28];

type StepFieldsProps = {
  medication: Medication;
  /** The date from which the presets count, and the dose that is taken until the step. */
  previous: { date: LocalDate; dosage: string };
  canChangeKind: boolean;
};

export const StepFields = ({ medication, previous, canChangeKind }: StepFieldsProps) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { control } = useFormContext<StepValues>();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: date, fieldState } = useController({ control, name: 'date' });
  const presetsLabel = t('steps.after', {
    dosage: previous.dosage,
    date: formatInlineDate(previous.date, today),
  });

  return (
    <>
      <Card>
        {canChangeKind && (
          <SegmentedControl
            accessibilityLabel={t('steps.kind')}
            options={STEP_KINDS.map(value => ({ value, label: t(`steps.kinds.${value}`) }))}
            value={kind.value}
            onChange={kind.onChange}
          />
        )}
        <Field label={presetsLabel}>
          <WrapRow role="radiogroup" aria-label={presetsLabel}>
            {PRESET_DAY_COUNTS.map(dayCount => (
              <Chip
                key={dayCount}
                role="radio"
                label={formatDayCount(dayCount)}
                isSelected={date.value === addDays(previous.date, dayCount)}
                onPress={() => date.onChange(addDays(previous.date, dayCount))}
              />
            ))}
          </WrapRow>
        </Field>
        <DateField
          label={t(`steps.dateLabels.${kind.value}`)}
          value={date.value}
          error={fieldState.error?.message}
          onChange={date.onChange}
        />
      </Card>
      {kind.value === 'dose' && (
        <Card>
          <DoseTimesFields unitLabel={getUnitLabel(medication.unit)} />
          <FormTextField
            control={control}
            name="intervalDays"
            label={t('form.interval')}
            hint={t('steps.intervalHint')}
            suffix={t('form.days')}
            inputMode="numeric"
          />
        </Card>
      )}
    </>
  );
};
