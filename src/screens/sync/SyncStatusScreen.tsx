import { useTranslation } from 'react-i18next';

import { useFailedRecords, useManualSync } from '../../features/sync/useSyncStatus';
import { Button } from '../../shared/ui/Button';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { FailedRecordList } from '../../widgets/sync/FailedRecordList';
import { SyncSummary } from '../../widgets/sync/SyncSummary';

export const SyncStatusScreen = () => {
  const { t } = useTranslation('sync');
  const failedRecords = useFailedRecords();
  const manualSync = useManualSync();

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="refresh-cw"
          label={t('syncNow')}
          isBusy={manualSync.isPending}
          onPress={manualSync.mutate}
        />
      }
    >
      <QueryView query={failedRecords}>
        {records => (
          <>
            <SyncSummary />
            {records.length > 0 && <FailedRecordList records={records} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
