import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/records';
import { hasEnded } from '../../features/medications/medicationSummary';
import { saveMedication } from '../../features/medications/planActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useToday } from '../../shared/services/useNow';
import { Button } from '../../shared/ui/Button';
import { useToast } from '../../shared/ui/ToastProvider';

export const RestoreButton = ({ medication }: { medication: Medication }) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const showToast = useToast();
  const { id: medicationId, name, category } = medication;
  const hasReminders = category === 'scheduled' && !hasEnded(medication, today);
  // The button unmounts once the medication is restored, so the action itself shows the message.
  const restore = useDatabaseAction(async (database, clock) => {
    await saveMedication(database, clock, { medicationId, fields: { archived: false } });
    showToast({
      message: t(hasReminders ? 'archive.restoredWithReminders' : 'archive.restored', { name }),
    });
  });

  return (
    <Button
      variant="tint"
      size="small"
      label={t('archive.restore')}
      accessibilityLabel={t('archive.restoreLabel', { name })}
      isBusy={restore.isPending}
      onPress={restore.mutate}
    />
  );
};
