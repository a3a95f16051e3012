import { useTranslation } from 'react-i18next';

import { applyLogChange, type LogChange } from './doseLogActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useToast } from '../../shared/ui/ToastProvider';

type LogChangeControls = {
  /** Shows `message` with an Undo button that applies `undoChange`. */
  offerUndo(message: string, undoChange: LogChange): void;
  deleteLogs(logIds: string[], onDeleted?: () => void): void;
};

export const useLogChange = (): LogChangeControls => {
  const { t } = useTranslation(['doses', 'common']);
  const showToast = useToast();
  const { mutate, isPending } = useDatabaseAction(applyLogChange);

  const offerUndo: LogChangeControls['offerUndo'] = (message, undoChange) =>
    showToast({
      message,
      action: { label: t('common:actions.undo'), onPress: () => mutate(undoChange) },
    });

  const deleteLogs: LogChangeControls['deleteLogs'] = (deletedIds, onDeleted) => {
    const onSuccess = (undoChange: LogChange): void => {
      offerUndo(t('form.deleted'), undoChange);
      onDeleted?.();
    };
    // A second deletion would find no logs, and its Undo would restore nothing.
    if (!isPending) {
      mutate({ savedLogs: [], deletedIds }, { onSuccess });
    }
  };

  return { offerUndo, deleteLogs };
};
