import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/records';
import type { SideEffectSummary } from '../../domain/statistics/sideEffects';
import { describeSideEffects } from '../../features/insights/summaries';
import { getTagLabel } from '../../shared/localization/formatValues';
import { ExpandableList } from './ExpandableList';
import { InsightCard } from './InsightCard';
import { ValueRow } from './ValueRow';
import { WeeklyChart } from './WeeklyChart';

const CHART_HEIGHT = 64;
const COLLAPSED_SIDE_EFFECT_COUNT = 5;

type SideEffectsCardProps = { sideEffects: SideEffectSummary; today: LocalDate };

export const SideEffectsCard = ({ sideEffects, today }: SideEffectsCardProps) => {
  const { t } = useTranslation('insights');
  const { totalCount, tagCounts, unnamedCount, weeks } = sideEffects;

  return (
    <InsightCard title={t('sideEffects.title')} summary={describeSideEffects(sideEffects)}>
      {totalCount > 0 && (
        <WeeklyChart
          title={t('sideEffects.chartTitle')}
          weeks={weeks}
          today={today}
          tone="warning"
          height={CHART_HEIGHT}
        />
      )}
      <ExpandableList title={t('sideEffects.title')} collapsedCount={COLLAPSED_SIDE_EFFECT_COUNT}>
        {tagCounts.map(({ tag, count }) => (
          <ValueRow key={tag} label={getTagLabel(tag)} value={t('times', { count })} />
        ))}
      </ExpandableList>
      {unnamedCount > 0 && (
        <ValueRow label={t('sideEffects.unnamed')} value={t('times', { count: unnamedCount })} />
      )}
    </InsightCard>
  );
};
