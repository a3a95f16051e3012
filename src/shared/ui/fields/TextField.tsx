import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import type { IconName } from '../icons';
import { IsInsideSheetContext } from '../Sheet';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'style' | 'secureTextEntry'> & {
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
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);
  // A sheet moves clear of the keyboard only for its own input component.
  const Input = (
    useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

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
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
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
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: inputProps.readOnly ? colors.textSecondary : colors.text },
          ]}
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
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontSize: 16,
  },
  multiline: { minHeight: 88, paddingTop: SPACING.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
});
