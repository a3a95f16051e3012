import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={30} color={foreground} />
      </View>
      <View style={styles.text}>
        {title ? (
          <AppText variant="header" role="heading" isCentered>
            {title}
          </AppText>
        ) : null}
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  icon: { width: 64, height: 64, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  text: { gap: SPACING.xs, maxWidth: '100%' },
});
