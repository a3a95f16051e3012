import { Fragment, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { DurationText } from '../../forms/durationSchema';
import { SPACING, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { FieldInput } from './FieldInput';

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
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(fieldState.invalid, isFocused);

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View style={[boxStyle, styles.box]}>
        {PARTS.map(part => (
          <Fragment key={part}>
            <FieldInput
              ref={part === 'minutes' ? field.ref : undefined}
              selectTextOnFocus
              aria-label={t(`duration.${part}`, { label: fieldProps.label })}
              placeholder="–"
              inputMode="numeric"
              value={duration[part]}
              onChangeText={text => field.onChange({ ...duration, [part]: text })}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[styles.input, { maxWidth: MIN_TOUCH_SIZE * fontScale }]}
            />
            <AppText variant="caption" style={styles.unit}>
              {t(`duration.${part}Unit`)}
            </AppText>
          </Fragment>
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { gap: SPACING.xs, paddingLeft: SPACING.xs },
  input: { textAlign: 'right' },
  unit: { flexShrink: 0 },
});
