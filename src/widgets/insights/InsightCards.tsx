import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { countDates } from '../../domain/dates';
import type { Insights } from '../../domain/statistics/insights';
import type { LastSeizure } from '../../features/insights/readInsights';
import { AppText } from '../../shared/ui/AppText';
import { Inset } from '../../shared/ui/Screen';
import { AdherenceCard } from './AdherenceCard';
import { DoseChangesCard } from './DoseChangesCard';
import { FrequencyCard } from './FrequencyCard';
import { KeyFigures } from './KeyFigures';
import { MoodCard } from './MoodCard';
import { SeizureDetailsCard } from './SeizureDetailsCard';
import { SideEffectsCard } from './SideEffectsCard';
import { TimeOfDayCard } from './TimeOfDayCard';
import { TriggersCard } from './TriggersCard';

type InsightCardsProps = { insights: Insights; lastSeizure: LastSeizure | null };

/** Memoized, because the parent renders on every clock tick and focus change. */
export const InsightCards = memo(({ insights, lastSeizure }: InsightCardsProps) => {
  const { t } = useTranslation('insights');
  const { range, entryDayCount, doseChanges } = insights;

  return (
    <>
      <FrequencyCard insights={insights} />
      <KeyFigures insights={insights} lastSeizure={lastSeizure} />
      <TriggersCard insights={insights} />
      {doseChanges.length > 0 && <DoseChangesCard comparisons={doseChanges} today={range.to} />}
      <AdherenceCard insights={insights} />
      <SideEffectsCard sideEffects={insights.sideEffects} today={range.to} />
      <MoodCard mood={insights.mood} />
      <TimeOfDayCard dayParts={insights.dayParts} />
      <SeizureDetailsCard insights={insights} />
      <Inset>
        <AppText variant="caption" isCentered>
          {t('entryDays', { entryDayCount, dayCount: countDates(range) })}
        </AppText>
        <AppText variant="caption" isCentered>
          {t('disclaimer')}
        </AppText>
      </Inset>
    </>
  );
});
