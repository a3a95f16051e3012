import { useTranslation } from 'react-i18next';

import type { DayPartCount } from '../../domain/statistics/dayParts';
import { countSeizures } from '../../domain/statistics/frequency';
import { describeDayParts } from '../../features/insights/summaries';
import { formatTimeOfDay } from '../../shared/localization/formatDates';
import { InsightCard } from './InsightCard';
import { ValueRow } from './ValueRow';

type TimeOfDayCardProps = { dayParts: DayPartCount[] };

export const TimeOfDayCard = ({ dayParts }: TimeOfDayCardProps) => {
  const { t } = useTranslation('insights');
  const totalCount = countSeizures(dayParts);

  return (
    <InsightCard title={t('dayParts.title')} summary={describeDayParts(dayParts)}>
      {totalCount > 0 &&
        dayParts.map(({ name, from, to, seizureCount }) => (
          <ValueRow
            key={name}
            label={t(`dayParts.names.${name}`)}
            detail={t('formats.range', { from: formatTimeOfDay(from), to: formatTimeOfDay(to) })}
            value={t('number', { value: seizureCount })}
            bar={{ fraction: seizureCount / totalCount, color: 'seizure' }}
          />
        ))}
    </InsightCard>
  );
};
