import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SeizureType } from '../../domain/records';
import { listChangeMarkers } from '../../domain/statistics/chartLayout';
import type { Insights } from '../../domain/statistics/insights';
import { describeDiaryStart, describeFrequency } from '../../features/insights/summaries';
import { formatRate } from '../../shared/localization/formatStatistics';
import { getSeizureTypeLabel, joinDetails } from '../../shared/localization/formatValues';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { FilterChips } from '../../shared/ui/FilterChips';
import { WrapRow } from '../../shared/ui/WrapRow';
import { WeeklyChart } from './WeeklyChart';

const CHART_HEIGHT = 112;

/** Null is the seizures whose type was not recorded. */
type TypeFilter = SeizureType | null | 'all';

type FrequencyCardProps = { insights: Insights };

export const FrequencyCard = ({ insights }: FrequencyCardProps) => {
  const { t } = useTranslation('insights');
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  const { range, trendsByType, doseChanges } = insights;
  const hasFilter = trendsByType.length > 1;
  // A change of range can remove the selected type, and the card then shows all types.
  const typeTrend = hasFilter
    ? trendsByType.find(({ seizureType }) => seizureType === typeFilter)
    : undefined;
  const trend = typeTrend ?? insights.trend;
  const { current, previous, weeks } = trend;
  const title = joinDetails([
    t('frequency.title'),
    typeTrend && getSeizureTypeLabel(typeTrend.seizureType),
  ]);
  const diaryStartNote = describeDiaryStart(current.range, range);

  return (
    <Card>
      <View>
        <AppText variant="row" role="heading">
          {t('frequency.title')}
        </AppText>
        <WrapRow accessible style={styles.headline}>
          <AppText variant="display">{formatRate(current.perWeek)}</AppText>
          <AppText variant="caption">
            {joinDetails([
              t('frequency.total', { seizureCount: current.seizureCount, count: current.dayCount }),
              previous &&
                t('frequency.previousTotal', {
                  seizureCount: previous.seizureCount,
                  dayCount: previous.dayCount,
                }),
            ])}
          </AppText>
        </WrapRow>
      </View>
      {weeks.length > 0 && (
        <WeeklyChart
          title={title}
          weeks={weeks}
          today={range.to}
          tone="seizure"
          height={CHART_HEIGHT}
          markers={listChangeMarkers(
            weeks,
            doseChanges.map(({ change }) => change),
          )}
        />
      )}
      {hasFilter && (
        <View style={styles.filter}>
          <FilterChips<TypeFilter>
            surface="card"
            accessibilityLabel={t('frequency.filter')}
            options={[
              { value: 'all', label: t('frequency.allTypes') },
              ...trendsByType.map(({ seizureType }) => ({
                value: seizureType,
                label: getSeizureTypeLabel(seizureType),
              })),
            ]}
            value={typeTrend ? typeTrend.seizureType : 'all'}
            onChange={setTypeFilter}
          />
        </View>
      )}
      <AppText color="textSecondary">{describeFrequency(trend, typeTrend !== undefined)}</AppText>
      {diaryStartNote && <AppText variant="caption">{diaryStartNote}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline', rowGap: 0 },
  filter: { marginHorizontal: -SPACING.xl },
});
