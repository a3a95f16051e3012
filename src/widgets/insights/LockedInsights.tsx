import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type InsightsLock, LOCK_DAY_COUNT } from '../../domain/statistics/lock';
import { getLocalDate } from '../../domain/timezones';
import { formatDate, formatTime } from '../../shared/localization/formatDates';
import { useNow } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { Button } from '../../shared/ui/Button';
import { Card, ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Section } from '../../shared/ui/Section';

const PREVIEW_ROWS = [
  { name: 'frequency', icon: 'chart-column', tone: 'seizure' },
  { name: 'adherence', icon: 'pill', tone: 'success' },
  { name: 'triggers', icon: 'moon', tone: 'accent' },
] as const;

type LockedInsightsProps = { lock: InsightsLock };

export const LockedInsights = ({
  lock: { remainingDayCount, unlockTime },
}: LockedInsightsProps) => {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { timezone, today } = useNow();
  const message =
    unlockTime === null
      ? t('lock.noEntry')
      : t('lock.unlockTime', {
          date: formatDate(getLocalDate(unlockTime, timezone), 'dayTitle'),
          time: formatTime(unlockTime, timezone),
        });

  return (
    <>
      <Card>
        <EmptyState icon="lock" title={t('lock.title')} message={message}>
          <View style={styles.progress}>
            <ProgressBar
              fraction={Math.max(0, 1 - remainingDayCount / LOCK_DAY_COUNT)}
              accessibilityLabel={t('lock.progress')}
            />
            <AppText variant="strong" isCentered>
              {remainingDayCount === 0
                ? t('lock.laterToday')
                : t('lock.remaining', { count: remainingDayCount })}
            </AppText>
          </View>
          <Button
            variant="tint"
            label={t('lock.checkIn')}
            onPress={() => navigation.navigate('CheckIn', { date: today })}
          />
        </EmptyState>
      </Card>
      <Section title={t('lock.previewTitle')}>
        <ListCard>
          {PREVIEW_ROWS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<Badge icon={icon} tone={tone} />}
              title={t(`lock.preview.${name}.title`)}
              subtitle={t(`lock.preview.${name}.subtitle`)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: SPACING.sm },
});
