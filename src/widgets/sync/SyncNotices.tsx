import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSync, useSyncActivity } from '../../features/sync/useSync';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { ClockNotice } from './ClockNotice';

export const SyncNotices = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { failedCount } = useSync();
  const failure = useSyncActivity('failure');

  return (
    <>
      {failedCount > 0 && (
        <Notice
          tone="warning"
          icon="circle-alert"
          title={t('failed.title', { count: failedCount })}
          message={t('failed.message', { count: failedCount })}
        >
          <Button
            size="small"
            label={t('failed.review')}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </Notice>
      )}
      {failure === 'storage' && (
        <Notice
          tone="warning"
          icon="triangle-alert"
          title={t('conditions.storage.title')}
          message={t('conditions.storage.message')}
        />
      )}
      <ClockNotice />
    </>
  );
};
