import { useEffect } from 'react';

import { areZonesEquivalent, findHomeTimezone } from '../../domain/planEdits/travel';
import { ACCEPTED_TIMEZONE } from '../../features/medications/planActions';
import { usePlanRecords } from '../../features/medications/planQueries';
import { useSetting, useWriteSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { useNow } from '../../shared/services/useNow';
import { TravelChoices } from '../medications/TravelChoices';

/**
 * Asks only on the phone that has moved. A caregiver's phone that stayed at home is not asked to
 * undo the switch that the traveller's phone made.
 */
export const TravelPrompt = () => {
  const { now, timezone } = useNow();
  const records = usePlanRecords().data;
  const isRestoring = useSetting(IS_RESTORING);
  const acceptedTimezone = useSetting(ACCEPTED_TIMEZONE);
  const { mutate: acceptTimezone } = useWriteSetting(ACCEPTED_TIMEZONE);

  const hasMoved =
    records !== undefined &&
    isRestoring === false &&
    acceptedTimezone !== undefined &&
    (acceptedTimezone === null || !areZonesEquivalent(acceptedTimezone, timezone, now));
  const homeTimezone = hasMoved ? findHomeTimezone(records.plan, timezone, now) : null;
  const hasNothingToAsk = hasMoved && homeTimezone === null;

  useEffect(() => {
    if (hasNothingToAsk) {
      acceptTimezone(timezone);
    }
  }, [acceptTimezone, hasNothingToAsk, timezone]);

  return records && homeTimezone ? (
    <TravelChoices
      records={records}
      homeTimezone={homeTimezone}
      onKeep={() => acceptTimezone(timezone)}
    />
  ) : null;
};
