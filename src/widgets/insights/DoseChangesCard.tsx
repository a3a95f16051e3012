import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/records';
import type { DoseChangeComparison } from '../../domain/statistics/doseChangeComparison';
import { describeDoseChange, formatDatedChange } from '../../features/insights/summaries';
import { formatNearDate } from '../../shared/localization/formatDates';
import { formatDoseChange } from '../../shared/localization/formatPlan';
import { formatDateRange, formatRate, NO_VALUE } from '../../shared/localization/formatStatistics';
import { joinDetails } from '../../shared/localization/formatValues';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Divider } from '../../shared/ui/Card';
import { ExpandableList } from './ExpandableList';
import { InsightCard } from './InsightCard';
import { ValueRow } from './ValueRow';

const COLLAPSED_CHANGE_COUNT = 2;
const SIDES = [
  { name: 'before', color: 'outline' },
  { name: 'after', color: 'seizure' },
] as const;

type ChangeComparisonProps = { comparison: DoseChangeComparison; today: LocalDate };

const ChangeComparison = ({ comparison, today }: ChangeComparisonProps) => {
  const { t } = useTranslation('insights');
  const { change, before, after, coverage, otherChanges } = comparison;
  const maxRate = Math.max(before.per28Days ?? 0, after.per28Days ?? 0);
  const hasRates = coverage !== 'insufficient';

  return (
    <View style={styles.comparison}>
      <Divider />
      <View>
        <AppText variant="strong">{formatDoseChange(change)}</AppText>
        <AppText variant="caption">
          {t('doseChanges.from', { date: formatNearDate(change.date, today) })}
        </AppText>
      </View>
      {SIDES.map(({ name, color }) => {
        const { range, dayCount, seizureCount, per28Days } = comparison[name];
        return (
          <ValueRow
            key={name}
            label={t(`doseChanges.${name}`)}
            detail={
              dayCount === 0
                ? t('doseChanges.noDays')
                : joinDetails([
                    t('frequency.total', { seizureCount, count: dayCount }),
                    formatDateRange(range, today),
                  ])
            }
            value={hasRates ? formatRate(per28Days) : NO_VALUE}
            bar={hasRates ? { fraction: per28Days ? per28Days / maxRate : 0, color } : undefined}
          />
        );
      })}
      <AppText color="textSecondary">{describeDoseChange(comparison)}</AppText>
      {otherChanges.length > 0 && (
        <AppText variant="label" color="warning">
          {t('doseChanges.otherChanges', {
            count: otherChanges.length,
            change: formatDatedChange(otherChanges[0], today),
          })}
        </AppText>
      )}
    </View>
  );
};

type DoseChangesCardProps = { comparisons: DoseChangeComparison[]; today: LocalDate };

export const DoseChangesCard = ({ comparisons, today }: DoseChangesCardProps) => {
  const { t } = useTranslation('insights');
  return (
    <InsightCard title={t('doseChanges.title')} summary={t('doseChanges.subtitle')}>
      <ExpandableList title={t('doseChanges.title')} collapsedCount={COLLAPSED_CHANGE_COUNT}>
        {[...comparisons].reverse().map(comparison => (
          <ChangeComparison
            key={comparison.change.date + comparison.change.medication.id}
            comparison={comparison}
            today={today}
          />
        ))}
      </ExpandableList>
      <AppText variant="caption">{t('doseChanges.caution')}</AppText>
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  comparison: { gap: SPACING.md },
});
