import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

export const FieldError = ({ message }: { message?: string }) => {
  useAnnouncement(message);
  return message ? (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="circle-alert" size={18} color="error" />
      <AppText variant="label" color="error">
        {message}
      </AppText>
    </View>
  ) : null;
};

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** A control with its label above it and its error or hint below it. */
export const Field = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) => (
  <View style={[styles.field, style]}>
    {!isLabelHidden && (
      <AppText variant="label" style={styles.note}>
        {label}
      </AppText>
    )}
    {children}
    <FieldError message={error} />
    {hint && !error ? (
      <AppText variant="caption" style={styles.note}>
        {hint}
      </AppText>
    ) : null}
  </View>
);

/** The style of the pill that holds a field's value. */
export const useFieldBoxStyle = (hasError: boolean, isFocused = false): StyleProp<ViewStyle> => {
  const { colors } = useTheme();
  const restingBorder = isFocused ? colors.accent : colors.field;
  return [
    styles.box,
    { backgroundColor: colors.field, borderColor: hasError ? colors.error : restingBorder },
  ];
};

const styles = StyleSheet.create({
  field: { gap: 6, maxWidth: '100%' },
  note: { paddingHorizontal: SPACING.xs },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
