import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readAmount } from '../../domain/amounts';
import type { Medication } from '../../domain/records';
import type { DoseFormValues } from '../../features/doses/doseForm';
import { formatZoneName, getUnitLabel } from '../../features/medications/formatSchedule';
import { formatAmount } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { DateTimeField } from '../../shared/ui/fields/DateTimeFields';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { WrapRow } from '../../shared/ui/WrapRow';
import { FeelingFields } from './FeelingFields';

type DoseFormFieldsProps = {
  control: Control<DoseFormValues>;
  medication: Medication;
  /** The zone of the dose's log. */
  timezone: string;
  /** Adds a button that sets the time to now. */
  hasNowButton?: boolean;
};

/** The time, and for a taken dose also its amount and how it felt. */
export const DoseFormFields = ({
  control,
  medication,
  timezone,
  hasNowButton = false,
}: DoseFormFieldsProps) => {
  const { t } = useTranslation('doses');
  const { now, timezone: phoneTimezone } = useNow();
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
          hint={
            timezone === phoneTimezone
              ? undefined
              : t('form.otherZone', { zone: formatZoneName(timezone) })
          }
          error={actedTime.fieldState.error?.message}
          onChange={actedTime.field.onChange}
        />
        {status === 'taken' && hasNowButton && (
          <WrapRow>
            <Chip
              role="button"
              icon="clock"
              label={t('form.takenNow')}
              onPress={() => actedTime.field.onChange(now)}
            />
          </WrapRow>
        )}
        {status === 'taken' && (
          <FormTextField
            control={control}
            name="amount"
            label={t('form.amount')}
            inputMode="decimal"
            suffix={getUnitLabel(medication.unit)}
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
