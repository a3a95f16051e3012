import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FeelingFields } from './FeelingFields';
import { readAmount } from '../../domain/amounts';
import type { Medication } from '../../domain/records';
import type { DoseFormValues } from '../../features/doses/doseForm';
import { formatAmount } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { Card } from '../../shared/ui/Card';
import { DateTimeField } from '../../shared/ui/fields/DateTimeFields';
import { FormTextField } from '../../shared/ui/fields/FormTextField';

type DoseFormFieldsProps = {
  control: Control<DoseFormValues>;
  medication: Medication;
  /** The zone of the dose's log. */
  timezone: string;
};

/** The time, and for a taken dose also its amount and how it felt. */
export const DoseFormFields = ({ control, medication, timezone }: DoseFormFieldsProps) => {
  const { t } = useTranslation('doses');
  const phoneTimezone = useNow().timezone;
  const [status, amountText] = useWatch({ control, name: ['status', 'amount'] });
  const actedTime = useController({ control, name: 'actedTime' });
  const feeling = useController({ control, name: 'feeling' }).field;
  const sideEffects = useController({ control, name: 'sideEffects' }).field;
  const amount = readAmount(amountText);
  const isLiquid = medication.concentrationMgPerMl !== null;

  return (
    <>
      <Card>
        <DateTimeField
          label={t(`form.time.${status}`)}
          value={actedTime.field.value}
          timezone={timezone}
          hint={timezone === phoneTimezone ? undefined : t('form.otherZone', { timezone })}
          error={actedTime.fieldState.error?.message}
          onChange={actedTime.field.onChange}
        />
        {status === 'taken' && (
          <FormTextField
            control={control}
            name="amount"
            label={t('form.amount')}
            inputMode="decimal"
            suffix={medication.unit ?? t('form.defaultUnit')}
            hint={isLiquid && amount !== null ? formatAmount(amount, medication) : undefined}
          />
        )}
      </Card>
      {status === 'taken' && (
        <Card>
          <FeelingFields
            value={{ feeling: feeling.value, sideEffects: sideEffects.value }}
            onChange={value => {
              feeling.onChange(value.feeling);
              sideEffects.onChange(value.sideEffects);
            }}
          />
        </Card>
      )}
    </>
  );
};
