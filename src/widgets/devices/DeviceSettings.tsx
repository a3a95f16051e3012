import { useTranslation } from 'react-i18next';

import { useEnableHealthSync } from '../../features/health/healthHooks';
import { HEALTH_SYNC } from '../../features/health/healthSettings';
import { useSetting, useWriteSetting } from '../../shared/database/databaseHooks';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { HealthProblemNotice } from './HealthProblemNotice';
import { WatchStatusRow } from './WatchStatusRow';

export const DeviceSettings = () => {
  const { t } = useTranslation(['devices', 'health']);
  const healthSync = useSetting(HEALTH_SYNC) ?? HEALTH_SYNC.defaultValue;
  const healthSetting = useWriteSetting(HEALTH_SYNC);
  const accessRequest = useEnableHealthSync();
  const disableHealthSync = (): void => healthSetting.mutate({ status: 'off' });

  const { status } = healthSync;
  const isRefused = status === 'denied' || status === 'unsupported';

  return (
    <Section title={t('sectionTitle')}>
      <ListCard>
        <SwitchRow
          icon="heart-pulse"
          title={t('health:toggle.title')}
          subtitle={t('health:toggle.hint')}
          value={status === 'on' || accessRequest.isPending}
          isDisabled={accessRequest.isPending}
          onChange={isEnabled => (isEnabled ? accessRequest.mutate() : disableHealthSync())}
        />
      </ListCard>
      {accessRequest.isError && (
        <HealthProblemNotice isAlert problem="failed" onDismiss={accessRequest.reset} />
      )}
      {isRefused && !accessRequest.isError && !accessRequest.isPending && (
        <HealthProblemNotice
          problem={status}
          isAlert={accessRequest.isSuccess}
          onDismiss={disableHealthSync}
        />
      )}
      {healthSync.status === 'on' && !healthSync.canWriteSeizures && (
        <HealthProblemNotice problem="sleepOnly" />
      )}
      <ListCard>
        <WatchStatusRow />
        <ListRow icon="layers" title={t('widgets.title')} subtitle={t('widgets.hint')} />
      </ListCard>
    </Section>
  );
};
