import { useTranslation } from 'react-i18next';

import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useToast } from '../../shared/ui/ToastProvider';
import { applyLogChange, type LogChange } from './doseLogActions';

type LogChangeControls = {
  /** Shows `message` with an Undo button that applies `undoChange`. */
  offerUndo(message: string, undoChange: LogChange): void;
  deleteLogs(logIds: string[], onDeleted?: () => void): Promise<void>;
};

export const useLogChange = (): LogChangeControls => {
  const { t } = useTranslation(['doses', 'common']);
  const showToast = useToast();
  const { mutate, mutateAsync } = useDatabaseAction(applyLogChange);

  const offerUndo: LogChangeControls['offerUndo'] = (message, undoChange) =>
    showToast({
      message,
      action: { label: t('common:actions.undo'), onPress: () => mutate(undoChange) },
    });

  const deleteLogs: LogChangeControls['deleteLogs'] = async (deletedIds, onDeleted) => {
    // The action has already shown its error.
    const undoChange = await mutateAsync({ savedLogs: [], deletedIds }).catch(() => null);
    // The second tap of a double tap finds no logs, and must not replace the first one's Undo.
    if (undoChange && undoChange.savedLogs.length > 0) {
      offerUndo(t('form.deleted'), undoChange);
      onDeleted?.();
    }
  };

  return { offerUndo, deleteLogs };
};
