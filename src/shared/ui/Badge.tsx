import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Medication, MedicationCategory } from '../../domain/records';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

type BadgeProps = { tone: Tone } & ({ icon: IconName } | { initials: string });

export const Badge = memo((props: BadgeProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[props.tone];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[background] }]}>
      {'icon' in props ? (
        <Icon name={props.icon} color={foreground} />
      ) : (
        <AppText variant="strong" color={foreground} maxFontSizeMultiplier={1}>
          {props.initials}
        </AppText>
      )}
    </View>
  );
});

const UNSCHEDULED_TONES: Partial<Record<MedicationCategory, Tone>> = {
  as_needed: 'success',
  emergency: 'warning',
};

type MedicationBadgeProps = { medication: Pick<Medication, 'name' | 'category'> };

export const MedicationBadge = ({ medication: { name, category } }: MedicationBadgeProps) => {
  const initials = [...name].slice(0, 2).join('').toUpperCase();
  // The tone follows from the initials, so a medication looks the same on every screen and phone.
  const scheduledTone = (initials.codePointAt(1) ?? 0) % 8 < 4 ? 'seizure' : 'accent';
  return <Badge initials={initials} tone={UNSCHEDULED_TONES[category] ?? scheduledTone} />;
};

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
