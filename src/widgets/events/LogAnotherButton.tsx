import { useTranslation } from 'react-i18next';

import { toTime } from '../../domain/dates';
import type { SeizureType } from '../../domain/records';
import { deleteEvent, logSeizureNow } from '../../features/events/eventActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { formatTime } from '../../shared/localization/formatDates';
import { getEventTitle } from '../../shared/localization/formatValues';
import { Button } from '../../shared/ui/Button';
import { useToast } from '../../shared/ui/ToastProvider';

type LogAnotherButtonProps = { seizureType: SeizureType | null };

/** Logs one more seizure of `seizureType` in one tap. */
export const LogAnotherButton = ({ seizureType }: LogAnotherButtonProps) => {
  const { t } = useTranslation(['today', 'common']);
  const showToast = useToast();
  const logging = useDatabaseAction(logSeizureNow);
  const deletion = useDatabaseAction(deleteEvent);
  const title = getEventTitle({ kind: 'seizure', seizureType, seizureCount: 1 });

  const logWithUndo = (): void =>
    logging.mutate(seizureType, {
      onSuccess: ({ id, startedAt, timezone }) =>
        showToast({
          message: t('logAnother.logged', { title, time: formatTime(toTime(startedAt), timezone) }),
          action: { label: t('common:actions.undo'), onPress: () => deletion.mutate(id) },
        }),
    });

  return (
    <Button
      variant="overlay"
      size="small"
      icon="plus"
      label={t('logAnother.action', { title: title.toLowerCase() })}
      onPress={logWithUndo}
    />
  );
};
