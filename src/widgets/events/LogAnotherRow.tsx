import { useTranslation } from 'react-i18next';

import { toTime } from '../../domain/dates';
import type { SeizureType } from '../../domain/records';
import { deleteEvent, logSeizureNow } from '../../features/events/eventActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { formatTime } from '../../shared/localization/formatDates';
import { getEventTitle } from '../../shared/localization/formatValues';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/ToastProvider';

type LogAnotherRowProps = { seizureType: SeizureType | null };

/** Logs one more seizure of `seizureType` in one tap. */
export const LogAnotherRow = ({ seizureType }: LogAnotherRowProps) => {
  const { t } = useTranslation(['today', 'common']);
  const showToast = useToast();
  const logging = useDatabaseAction(logSeizureNow);
  const deletion = useDatabaseAction(deleteEvent);
  const title = getEventTitle({ kind: 'seizure', seizureType, seizureCount: 1 });

  const logWithUndo = (): void =>
    logging.mutate(seizureType, {
      onSuccess: ({ id, startedAt, timezone }) =>
        showToast({
          message: t('recent.logged', { title, time: formatTime(toTime(startedAt), timezone) }),
          action: { label: t('common:actions.undo'), onPress: () => deletion.mutate(id) },
        }),
    });

  return (
    <ListRow
      leading={<Badge tone="accent" icon="repeat" />}
      title={t('recent.logAnother')}
      subtitle={t('recent.logAnotherHint', { title: title.toLowerCase() })}
      endIcon="plus"
      onPress={logWithUndo}
    />
  );
};
