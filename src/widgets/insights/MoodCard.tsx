import { useTranslation } from 'react-i18next';

import type { MoodComparison } from '../../domain/statistics/mood';
import { describeMood } from '../../features/insights/summaries';
import { InsightCard } from './InsightCard';
import { ValueRow } from './ValueRow';

const MAX_MOOD = 5;
const DAY_GROUPS = [
  { name: 'seizureDays', color: 'seizure' },
  { name: 'otherDays', color: 'outline' },
] as const;

type MoodCardProps = { mood: MoodComparison };

export const MoodCard = ({ mood }: MoodCardProps) => {
  const { t } = useTranslation('insights');
  return (
    <InsightCard title={t('mood.title')} summary={describeMood(mood)}>
      {DAY_GROUPS.map(({ name, color }) => {
        const { mean, dayCount } = mood[name];
        return mean === null ? null : (
          <ValueRow
            key={name}
            label={t(`mood.${name}`)}
            detail={t('mood.checkIns', { count: dayCount })}
            value={t('mood.value', { mean: mean.toFixed(1) })}
            bar={{ fraction: mean / MAX_MOOD, color }}
          />
        );
      })}
    </InsightCard>
  );
};
