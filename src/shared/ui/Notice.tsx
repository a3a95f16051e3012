import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './icons';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  /** Announces the notice to a screen reader when it appears. */
  isAlert?: boolean;
  onDismiss?: () => void;
  /** Buttons or details, below the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A tinted card with a message that needs the user's attention. */
export const Notice = ({
  tone,
  icon,
  title,
  message,
  isAlert = false,
  onDismiss,
  children,
  style,
}: NoticeProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={foreground} />
        <View style={styles.text}>
          {title ? <AppText variant="strong">{title}</AppText> : null}
          {message ? <AppText style={styles.message}>{message}</AppText> : null}
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="x" accessibilityLabel={t('actions.dismiss')} onPress={onDismiss} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  message: { fontSize: 14 },
  dismiss: { margin: -11 },
});
