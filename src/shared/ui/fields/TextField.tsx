import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import type { IconName } from '../icons';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { FieldInput, type FieldInputProps } from './FieldInput';

export type TextFieldProps = FieldProps &
  Omit<FieldInputProps, 'style' | 'secureTextEntry'> & {
    icon?: IconName;
    /** A unit, shown after the text. */
    suffix?: string;
    isPassword?: boolean;
    /** What the field sits on. */
    surface?: 'card' | 'page';
  };

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  suffix,
  isPassword = false,
  surface = 'card',
  ...inputProps
}: TextFieldProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          boxStyle,
          isPassword && styles.passwordBox,
          surface === 'page' && { backgroundColor: colors.card },
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <FieldInput
          aria-label={label}
          secureTextEntry={isPassword && !isPasswordShown}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {suffix ? (
          <AppText variant="caption" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {isPassword && (
          <IconButton
            variant="muted"
            icon={isPasswordShown ? 'eye-off' : 'eye'}
            accessibilityLabel={t(isPasswordShown ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  passwordBox: { paddingRight: SPACING.xs },
  multiline: { minHeight: 88, paddingTop: SPACING.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
});
