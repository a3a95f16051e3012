import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { extractCode } from '../../features/auth/authSchemas';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Field, useFieldBoxStyle } from '../../shared/ui/fields/Field';

type CodeFieldProps = {
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
};

/** One input with no `maxLength`, so that autofill and a paste with other text both work. */
export const CodeField = ({ value, error, onChange, onSubmit }: CodeFieldProps) => {
  const { t } = useTranslation('auth');
  const { colors, isDark } = useTheme();
  const boxStyle = useFieldBoxStyle(Boolean(error), true);

  return (
    <Field label={t('code.label')} error={error}>
      <View style={boxStyle}>
        <TextInput
          aria-label={t('code.label')}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.2}
          value={value}
          onChangeText={text => onChange(extractCode(text))}
          onSubmitEditing={onSubmit}
          style={[styles.input, { color: colors.text }]}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    fontSize: 26,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 6,
    textAlign: 'center',
  },
});
