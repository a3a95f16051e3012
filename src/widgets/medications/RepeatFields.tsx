import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ALL_WEEKDAYS } from '../../domain/dates';
import { type MedicationValues, REPEAT_MODES } from '../../features/medications/medicationForm';
import { formatWeekday } from '../../shared/localization/formatDates';
import { sortWeekdays } from '../../shared/localization/formatPlan';
import { Chip } from '../../shared/ui/Chip';
import { Field } from '../../shared/ui/fields/Field';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { WrapRow } from '../../shared/ui/WrapRow';
import { FormDateField } from './FormDateField';

const WeekdaysField = () => {
  const { t } = useTranslation('medications');
  const { field, fieldState } = useController<MedicationValues, 'weekdays'>({ name: 'weekdays' });
  const toggleWeekday = (weekday: number): void =>
    field.onChange(ALL_WEEKDAYS.filter(day => field.value.includes(day) !== (day === weekday)));

  return (
    <Field label={t('form.weekdays')} error={fieldState.error?.message}>
      <WrapRow role="group" aria-label={t('form.weekdays')}>
        {sortWeekdays(ALL_WEEKDAYS).map(weekday => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'weekdayShort')}
            accessibilityLabel={formatWeekday(weekday, 'weekdayLong')}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </WrapRow>
    </Field>
  );
};

export const RepeatFields = () => {
  const { t } = useTranslation('medications');
  const { control } = useFormContext<MedicationValues>();
  const { field } = useController({ control, name: 'repeatMode' });
  const anchorDate = useWatch({ control, name: 'anchorDate' });

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('form.repeat')}
        options={REPEAT_MODES.map(value => ({ value, label: t(`form.repeatModes.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'weekdays' && <WeekdaysField />}
      {field.value === 'interval' && (
        <FormTextField
          control={control}
          name="intervalDays"
          label={t('form.interval')}
          hint={t('form.intervalHint')}
          suffix={t('form.days')}
          inputMode="numeric"
        />
      )}
      {field.value === 'interval' && anchorDate !== null && (
        <WrapRow>
          <FormDateField name="anchorDate" label={t('form.anchorDate')} />
        </WrapRow>
      )}
    </>
  );
};
