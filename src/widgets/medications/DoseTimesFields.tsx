import { Controller, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import { createTimeValues, type TimeValues } from '../../features/medications/doseTimesForm';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { TimeField } from '../../shared/ui/fields/DateTimeFields';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { IconButton } from '../../shared/ui/IconButton';
import { useFontScale } from '../../shared/ui/useFontScale';
import { WrapRow } from '../../shared/ui/WrapRow';

const MIN_FIELD_WIDTH = 124;

type DoseTimesFieldsProps = {
  unitLabel: string;
  /** The amount of a row that is left empty. */
  defaultAmount?: string;
};

/** Edits the `times` of the surrounding form. */
export const DoseTimesFields = ({ unitLabel, defaultAmount }: DoseTimesFieldsProps) => {
  const { t } = useTranslation('medications');
  const fontScale = useFontScale();
  const { control, getValues } = useFormContext<{ times: TimeValues[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <WrapRow style={styles.fields}>
            <Controller
              control={control}
              name={`times.${index}.timeOfDay`}
              render={({ field, fieldState }) => (
                <TimeField
                  label={t('form.time', { number: index + 1 })}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                  style={fieldStyle}
                />
              )}
            />
            <FormTextField
              control={control}
              name={`times.${index}.amount`}
              label={t('form.amount', { number: index + 1 })}
              placeholder={defaultAmount}
              suffix={unitLabel}
              inputMode="decimal"
              selectTextOnFocus
              style={fieldStyle}
            />
          </WrapRow>
          {fields.length > 1 && (
            <View style={{ marginTop: 18 * fontScale + SPACING.sm }}>
              <IconButton
                variant="muted"
                icon="x"
                accessibilityLabel={t('form.removeTime', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      {fields.length < LIMITS.timesPerMedication ? (
        <Button
          variant="tint"
          size="small"
          icon="plus"
          label={t('form.addTime')}
          onPress={() => append(createTimeValues(getValues('times')), { shouldFocus: false })}
          style={styles.addButton}
        />
      ) : (
        <AppText variant="caption">
          {t('form.timeLimit', { limit: LIMITS.timesPerMedication })}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fields: { flex: 1, alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
  addButton: { alignSelf: 'flex-start' },
});
