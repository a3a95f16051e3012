import { useTranslation } from 'react-i18next';

import type { Insights } from '../../domain/statistics/insights';
import { describeDurations } from '../../features/insights/summaries';
import { formatDuration } from '../../shared/localization/formatValues';
import { InsightCard } from './InsightCard';
import { ValueRow } from './ValueRow';

type SeizureDetailsCardProps = { insights: Insights };

export const SeizureDetailsCard = ({ insights }: SeizureDetailsCardProps) => {
  const { t } = useTranslation('insights');
  const { durations, fromSleepCount, auraCount, emergencyDoseCount } = insights;

  return (
    <InsightCard title={t('details.title')} summary={describeDurations(durations)}>
      {durations && (
        <>
          <ValueRow label={t('details.median')} value={formatDuration(durations.medianSec)} />
          <ValueRow label={t('details.long')} value={t('number', { value: durations.longCount })} />
        </>
      )}
      <ValueRow label={t('details.fromSleep')} value={t('number', { value: fromSleepCount })} />
      <ValueRow
        label={t('details.emergencyDoses')}
        value={t('number', { value: emergencyDoseCount })}
      />
      <ValueRow label={t('details.auras')} value={t('number', { value: auraCount })} />
    </InsightCard>
  );
};
