import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { TextField } from './TextField';
import type { DurationText } from '../../forms/durationSchema';
import { SPACING } from '../../theme/metrics';

const PARTS = ['minutes', 'seconds'] as const;

type FormDurationFieldProps<Values extends FieldValues> = FieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** Minutes and seconds, bound to a `DurationText` value of a form. */
export const FormDurationField = <Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormDurationFieldProps<Values>) => {
  const { t } = useTranslation('events');
  const { field, fieldState } = useController({ control, name });
  const duration: DurationText = field.value;

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View style={styles.row}>
        {PARTS.map(part => (
          <TextField
            key={part}
            ref={part === 'minutes' ? field.ref : undefined}
            isLabelHidden
            selectTextOnFocus
            label={t(`duration.${part}`, { label: fieldProps.label })}
            suffix={t(`duration.${part}Unit`)}
            placeholder="–"
            inputMode="numeric"
            value={duration[part]}
            onChangeText={text => field.onChange({ ...duration, [part]: text })}
            style={styles.part}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  part: { flex: 1 },
});
