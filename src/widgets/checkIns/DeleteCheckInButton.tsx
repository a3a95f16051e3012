import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/records';
import { deleteCheckIn, restoreCheckIn } from '../../features/checkIns/checkInActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { Button } from '../../shared/ui/Button';
import { useToast } from '../../shared/ui/ToastProvider';

type DeleteCheckInButtonProps = { date: LocalDate; onDeleted: () => void };

export const DeleteCheckInButton = ({ date, onDeleted }: DeleteCheckInButtonProps) => {
  const { t } = useTranslation(['checkIns', 'common']);
  const showToast = useToast();
  const deletion = useDatabaseAction(deleteCheckIn);
  const restoration = useDatabaseAction(restoreCheckIn);

  const deleteWithUndo = (): void =>
    deletion.mutate(date, {
      onSuccess: checkIn => {
        onDeleted();
        showToast({
          message: t('deleted'),
          action: checkIn
            ? { label: t('common:actions.undo'), onPress: () => restoration.mutate(checkIn) }
            : undefined,
        });
      },
    });

  return (
    <Button
      variant="danger"
      icon="trash"
      label={t('delete')}
      isBusy={deletion.isPending || deletion.isSuccess}
      onPress={deleteWithUndo}
    />
  );
};
