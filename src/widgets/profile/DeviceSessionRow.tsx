import { useTranslation } from 'react-i18next';

import { toTime } from '../../domain/dates';
import { getLocalDate } from '../../domain/timezones';
import { useSessionRevocation } from '../../features/auth/authHooks';
import type { DeviceSession } from '../../features/auth/deviceSessions';
import { describeApiError } from '../../shared/api/describeApiError';
import { formatNearDate } from '../../shared/localization/formatDates';
import { useNow } from '../../shared/services/useNow';
import { Badge } from '../../shared/ui/Badge';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { ListRow } from '../../shared/ui/ListRow';
import { StatusPill } from '../../shared/ui/StatusPill';
import { useToast } from '../../shared/ui/ToastProvider';

type DeviceSessionRowProps = { session: DeviceSession };

export const DeviceSessionRow = ({ session }: DeviceSessionRowProps) => {
  const { t } = useTranslation('profile', { keyPrefix: 'devices' });
  const { timezone, today } = useNow();
  const confirm = useConfirm();
  const showToast = useToast();
  const revocation = useSessionRevocation();
  const label = session.deviceLabel || t('unnamed');
  const formatInstant = (instant: string): string =>
    formatNearDate(getLocalDate(toTime(instant), timezone), today);

  const confirmRevocation = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('confirmTitle', { label }),
      message: t('confirmMessage'),
      confirmLabel: t('signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // The promise is awaited because a revoked row unmounts, which drops `mutate` callbacks.
      await revocation.mutateAsync(session.id).then(
        () => showToast({ message: t('revoked', { label }) }),
        error => showToast({ message: describeApiError(error), isError: true }),
      );
    }
  };

  return (
    <ListRow
      leading={<Badge icon="smartphone" tone={session.isCurrent ? 'accent' : 'neutral'} />}
      title={label}
      subtitle={t(session.isCurrent ? 'signedIn' : 'signedInAndUsed', {
        createdDate: formatInstant(session.createdAt),
        lastUsedDate: formatInstant(session.lastUsedAt),
      })}
      trailing={
        session.isCurrent ? (
          <StatusPill tone="accent" label={t('current')} />
        ) : (
          <Button
            variant="danger"
            size="small"
            label={t('signOut')}
            accessibilityLabel={t('signOutDevice', { label })}
            isBusy={revocation.isPending}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
};
