import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInsights } from '../../features/insights/useInsights';
import { QueryView } from '../../shared/ui/QueryView';
import { Inset } from '../../shared/ui/Screen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { InsightCards } from './InsightCards';
import { LockedInsights } from './LockedInsights';

const RANGE_DAY_COUNTS = [30, 90, 365];

export const InsightsContent = () => {
  const { t } = useTranslation('insights');
  const [dayCount, setDayCount] = useState(RANGE_DAY_COUNTS[0]);
  const query = useInsights(dayCount);

  return (
    <QueryView query={query}>
      {state =>
        state.isLocked ? (
          <LockedInsights lock={state.lock} />
        ) : (
          <>
            <Inset>
              <SegmentedControl
                accessibilityLabel={t('range')}
                options={RANGE_DAY_COUNTS.map(count => ({
                  value: count,
                  label: t('days', { count }),
                }))}
                value={dayCount}
                onChange={setDayCount}
              />
            </Inset>
            <InsightCards insights={state.insights} lastSeizure={state.lastSeizure} />
          </>
        )
      }
    </QueryView>
  );
};
