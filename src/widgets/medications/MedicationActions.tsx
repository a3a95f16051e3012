import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/records';
import { saveMedication } from '../../features/medications/planActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { ListCard } from '../../shared/ui/Card';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/ToastProvider';

type MedicationActionsProps = {
  medication: Medication;
  hasSchedule: boolean;
  onArchived: () => void;
};

export const MedicationActions = ({
  medication,
  hasSchedule,
  onArchived,
}: MedicationActionsProps) => {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const save = useDatabaseAction(saveMedication);
  const { id: medicationId, name } = medication;

  const archiveMedication = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('archive.question', { name }),
      message: t(
        medication.category === 'scheduled' ? 'archive.scheduledMessage' : 'archive.message',
      ),
      confirmLabel: t('archive.confirm'),
      isDestructive: true,
    });
    const closeScreen = (): void => {
      showToast({ message: t('archive.done', { name }) });
      onArchived();
    };
    if (isConfirmed) {
      save.mutate({ medicationId, fields: { archived: true } }, { onSuccess: closeScreen });
    }
  };

  return (
    <ListCard>
      {hasSchedule && (
        <ListRow
          icon="rotate-ccw-clock"
          title={t('history.title')}
          onPress={() => navigation.navigate('DoseHistory', { medicationId })}
        />
      )}
      <ListRow
        icon="archive"
        title={t('archive.action')}
        endIcon={null}
        isDestructive
        onPress={archiveMedication}
      />
    </ListCard>
  );
};
