import { useTranslation } from 'react-i18next';

import { useDeviceSessions } from '../../features/auth/authHooks';
import { describeApiError } from '../../shared/api/describeApiError';
import { AppText } from '../../shared/ui/AppText';
import { ListCard } from '../../shared/ui/Card';
import { ErrorState, LoadingState } from '../../shared/ui/QueryView';
import { Inset, Screen } from '../../shared/ui/Screen';
import { DeviceSessionRow } from '../../widgets/profile/DeviceSessionRow';

export const SignedInDevicesScreen = () => {
  const { t } = useTranslation('profile', { keyPrefix: 'devices' });
  const query = useDeviceSessions();

  return (
    <Screen title={t('title')}>
      {query.isPending && <LoadingState />}
      {query.isError && (
        <ErrorState message={describeApiError(query.error)} onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <>
          <ListCard>
            {query.data.map(session => (
              <DeviceSessionRow key={session.id} session={session} />
            ))}
          </ListCard>
          <Inset>
            <AppText variant="caption">
              {t(query.data.length > 1 ? 'unknownDeviceHint' : 'caregiverHint')}
            </AppText>
          </Inset>
        </>
      )}
    </Screen>
  );
};
