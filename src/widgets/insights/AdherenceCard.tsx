import { useTranslation } from 'react-i18next';

import type { Insights } from '../../domain/statistics/insights';
import { describeAdherence } from '../../features/insights/summaries';
import { formatPercent } from '../../shared/localization/formatStatistics';
import { InsightCard } from './InsightCard';
import { ValueRow } from './ValueRow';

type AdherenceCardProps = { insights: Insights };

export const AdherenceCard = ({
  insights: { adherence, adherenceByMedication },
}: AdherenceCardProps) => {
  const { t } = useTranslation('insights');
  return (
    <InsightCard title={t('adherence.title')} summary={describeAdherence(adherence)}>
      {adherenceByMedication.map(
        ({ medication, percent, takenCount, skippedCount, missedCount }) => (
          <ValueRow
            key={medication.id}
            label={medication.name}
            detail={t('adherence.counts', { takenCount, skippedCount, missedCount })}
            value={formatPercent(percent)}
            bar={{ fraction: (percent ?? 0) / 100, color: 'success' }}
          />
        ),
      )}
    </InsightCard>
  );
};
