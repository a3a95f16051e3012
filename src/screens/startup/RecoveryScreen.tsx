import { useTranslation } from 'react-i18next';

import { toTime } from '../../domain/dates';
import { logSeizureNow } from '../../features/events/eventActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { formatTime } from '../../shared/localization/formatDates';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Notice } from '../../shared/ui/Notice';
import { CenteredPage } from '../../widgets/startup/CenteredPage';

type RecoveryScreenProps = { onRestart: () => void };

/** Replaces the app's screens after a render error. It reads nothing from the diary. */
export const RecoveryScreen = ({ onRestart }: RecoveryScreenProps) => {
  const { t } = useTranslation();
  const { mutate: logSeizure, data: seizure, isPending } = useDatabaseAction(logSeizureNow);

  return (
    <CenteredPage>
      <EmptyState
        icon="circle-alert"
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
      />
      {seizure ? (
        <Notice
          isAlert
          tone="success"
          icon="circle-check"
          message={t('recovery.seizureLogged', {
            time: formatTime(toTime(seizure.startedAt), seizure.timezone),
          })}
        />
      ) : (
        <Button
          size="large"
          icon="activity"
          label={t('recovery.logSeizure')}
          isBusy={isPending}
          onPress={() => logSeizure(null)}
        />
      )}
      <Button variant="secondary" label={t('recovery.restart')} onPress={onRestart} />
      {seizure && (
        <Button
          variant="plain"
          label={t('logAnotherSeizure', { ns: 'events' })}
          onPress={() => logSeizure(null)}
        />
      )}
    </CenteredPage>
  );
};
