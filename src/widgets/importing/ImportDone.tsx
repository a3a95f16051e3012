import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { undoEventImport } from '../../features/importing/csv/importEvents';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';

type ImportDoneProps = {
  /** The events that a CSV file added. Null after a restore, which has no undo. */
  eventIds: string[] | null;
  onUndo: () => void;
};

export const ImportDone = ({ eventIds, onUndo }: ImportDoneProps) => {
  const { t } = useTranslation(['importing', 'common']);
  const navigation = useNavigation();
  const undoing = useDatabaseAction(undoEventImport);

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="circle-check"
        tone="success"
        title={t('done.title')}
        message={eventIds ? t('done.imported', { count: eventIds.length }) : t('done.restored')}
      >
        <Button
          variant="tint"
          label={t('done.openHistory')}
          onPress={() => navigation.navigate('History')}
        />
        {eventIds && (
          <Button
            variant="plain"
            label={t('done.undo')}
            isBusy={undoing.isPending}
            onPress={() => undoing.mutate(eventIds, { onSuccess: onUndo })}
          />
        )}
      </EmptyState>
    </Screen>
  );
};
