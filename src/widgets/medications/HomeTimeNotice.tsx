import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findHomeTimezone } from '../../domain/planEdits/travel';
import { formatZoneName } from '../../features/medications/formatSchedule';
import { usePlanRecords } from '../../features/medications/planQueries';
import { useNow } from '../../shared/services/useNow';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { TravelChoices } from './TravelChoices';

/** Says which zone the listed times are in, and offers the switch again after "keep". */
export const HomeTimeNotice = () => {
  const { t } = useTranslation('medications');
  const { now, timezone } = useNow();
  const records = usePlanRecords().data;
  const [isExpanded, setIsExpanded] = useState(false);
  const homeTimezone = records && findHomeTimezone(records.plan, timezone, now);
  if (!homeTimezone) {
    return null;
  }
  return isExpanded ? (
    <TravelChoices
      records={records}
      homeTimezone={homeTimezone}
      onKeep={() => setIsExpanded(false)}
    />
  ) : (
    <ListCard>
      <ListRow
        icon="globe"
        title={t('travel.homeTimes', { home: formatZoneName(homeTimezone) })}
        subtitle={t('travel.phoneZone', { local: formatZoneName(timezone) })}
        onPress={() => setIsExpanded(true)}
      />
    </ListCard>
  );
};
