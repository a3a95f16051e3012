import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoseStatus } from '../../domain/doses';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

type StatusPillProps = { label: string; tone: Tone; icon?: IconName };

export const StatusPill = memo(({ label, tone, icon }: StatusPillProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

export const DOSE_STATUS_APPEARANCE: Record<DoseStatus, { tone: Tone; icon: IconName }> = {
  due: { tone: 'accent', icon: 'bell' },
  snoozed: { tone: 'accent', icon: 'alarm-clock' },
  taken: { tone: 'success', icon: 'check' },
  skipped: { tone: 'neutral', icon: 'skip-forward' },
  missed: { tone: 'warning', icon: 'circle-alert' },
};

export const DoseStatusPill = ({ status }: { status: DoseStatus }) => {
  const { t } = useTranslation();
  return <StatusPill label={t(`doseStatuses.${status}`)} {...DOSE_STATUS_APPEARANCE[status]} />;
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.badge,
  },
  label: { fontWeight: '600' },
});
