import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TimeOfDay } from '../../domain/records';
import { getTimeOfDay } from '../../domain/timezones';
import { useProfile } from '../../shared/database/databaseHooks';
import { formatDate } from '../../shared/localization/formatDates';
import { useNow } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Gradient } from '../../shared/ui/Gradient';
import { IconButton } from '../../shared/ui/IconButton';
import { WrapRow } from '../../shared/ui/WrapRow';
import { LastSeizureSummary } from '../events/LastSeizureSummary';
import { TimerButton } from '../seizureTimer/TimerButton';

const getDayPeriod = (timeOfDay: TimeOfDay): 'morning' | 'afternoon' | 'evening' => {
  if (timeOfDay < '04:00' || timeOfDay >= '18:00') {
    return 'evening';
  }
  return timeOfDay < '12:00' ? 'morning' : 'afternoon';
};

export const TodayHeader = () => {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { now, timezone, today } = useNow();
  const firstName = useProfile().data?.displayName.split(' ')[0];
  const greeting = t(`greetings.${getDayPeriod(getTimeOfDay(now, timezone))}`);

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}>
      <Gradient variant="header" />
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="caption" color="onGradient" maxFontSizeMultiplier={1.5}>
            {formatDate(today, 'dayTitle')}
          </AppText>
          <AppText variant="title" role="heading" color="onGradient" maxFontSizeMultiplier={1.1}>
            {firstName ? t('namedGreeting', { greeting, name: firstName }) : greeting}
          </AppText>
        </View>
        <IconButton
          variant="overlay"
          icon="calendar-days"
          accessibilityLabel={t('history')}
          onPress={() => navigation.navigate('History')}
        />
      </View>
      <WrapRow>
        <Button
          variant="onGradient"
          size="large"
          icon="activity"
          label={t('logSeizure')}
          onPress={() => navigation.navigate('LogEvent', { kind: 'seizure' })}
          style={styles.logButton}
        />
        <TimerButton style={styles.timerButton} />
      </WrapRow>
      <LastSeizureSummary />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  logButton: { flexGrow: 5, paddingHorizontal: SPACING.lg },
  timerButton: { flexGrow: 1, minHeight: 64, paddingHorizontal: SPACING.md, borderRadius: 32 },
});
