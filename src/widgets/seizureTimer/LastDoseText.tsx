import { useTranslation } from 'react-i18next';

import { toTime } from '../../domain/dates';
import type { DoseLog } from '../../domain/records';
import { useOutdatedSyncTime } from '../../features/sync/useOutdatedSyncTime';
import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { formatDateTime } from '../../shared/localization/formatDates';
import { useToday } from '../../shared/services/useNow';
import { AppText } from '../../shared/ui/AppText';

/** When a medication was last given, with a warning while this phone may lack a later dose. */
export const LastDoseText = ({ lastLog }: { lastLog: DoseLog | null }) => {
  const { t } = useTranslation('timer');
  const today = useToday();
  const isRestoring = useSetting(IS_RESTORING);
  const isOutdated = useOutdatedSyncTime() !== null;

  return (
    <>
      <AppText variant="caption">
        {lastLog
          ? t('doses.lastGiven', {
              time: formatDateTime(toTime(lastLog.actedAt), lastLog.timezone, today),
            })
          : t('doses.neverGiven')}
      </AppText>
      {(isRestoring || isOutdated) && (
        <AppText variant="label" color="warning">
          {t('doses.outdated')}
        </AppText>
      )}
    </>
  );
};
