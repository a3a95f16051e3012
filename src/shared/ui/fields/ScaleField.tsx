import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

export const SCALE_VALUES = [1, 2, 3, 4, 5] as const;

export type ScaleValue = (typeof SCALE_VALUES)[number];

export const MOOD_ICONS: Record<ScaleValue, IconName> = {
  1: 'face-angry',
  2: 'face-slightly-frowning',
  3: 'face-neutral',
  4: 'face-slightly-smiling',
  5: 'face-grinning',
};

type ScaleFieldProps = FieldProps & {
  value: number | null;
  /** Pressing the selected value clears it. */
  onChange: (value: ScaleValue | null) => void;
  /** Names each value. With it the options are numbers; without it they are mood faces. */
  getValueLabel?: (value: ScaleValue) => string;
};

/** A choice from 1 to 5. */
export const ScaleField = ({ value, onChange, getValueLabel, ...field }: ScaleFieldProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getLabel = getValueLabel ?? ((option: ScaleValue) => t(`moods.${option}`));
  const selectedValue = SCALE_VALUES.find(option => option === value);

  return (
    <Field
      {...field}
      label={
        selectedValue
          ? t('fields.valueLabel', { label: field.label, value: getLabel(selectedValue) })
          : field.label
      }
    >
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {SCALE_VALUES.map(option => {
          const isSelected = option === value;
          const color = isSelected ? 'onAccent' : 'textSecondary';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={t('fields.valueLabel', { label: field.label, value: getLabel(option) })}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : option)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.accent : colors.field },
              ]}
            >
              {getValueLabel ? (
                <AppText variant="header" color={color}>
                  {option}
                </AppText>
              ) : (
                <Icon name={MOOD_ICONS[option]} size={28} color={color} />
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
