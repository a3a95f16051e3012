import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/records';
import { CLUSTER_SEIZURE_COUNT } from '../../domain/statistics/clusters';
import type { HistoryDay } from '../../features/history/historyDays';
import { getYear } from '../../features/history/months';
import { formatDate } from '../../shared/localization/formatDates';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { SectionHeader } from '../../shared/ui/Section';

type DayHeaderProps = { day: HistoryDay; today: LocalDate; hasSeizureCount: boolean };

export const DayHeader = ({ day, today, hasSeizureCount }: DayHeaderProps) => {
  const { t } = useTranslation('history');
  const isCurrentYear = getYear(day.date) === getYear(today);
  return (
    <View style={styles.header}>
      <SectionHeader
        title={formatDate(day.date, isCurrentYear ? 'dayTitle' : 'long')}
        detail={
          hasSeizureCount && day.seizureCount > 0
            ? t('day.seizureCount', { count: day.seizureCount })
            : undefined
        }
      />
      {day.hasCluster && (
        <AppText variant="caption" style={styles.rule}>
          {t('day.clusterRule', { seizureCount: CLUSTER_SEIZURE_COUNT })}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  rule: { paddingHorizontal: SPACING.xl },
});
