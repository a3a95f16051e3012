import { useTranslation } from 'react-i18next';

import { useUnscheduledDose } from '../../features/doses/doseQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { DoseNotFound } from '../../widgets/doses/DosePlaceholders';
import { UnscheduledDoseForm } from '../../widgets/doses/UnscheduledDoseForm';
import { UnscheduledDoseSummary } from '../../widgets/doses/UnscheduledDoseSummary';

export const UnscheduledDoseScreen = ({ navigation, route }: AppScreenProps<'UnscheduledDose'>) => {
  const { t } = useTranslation('doses');
  const { medicationId, logId } = route.params;
  const query = useUnscheduledDose(medicationId, logId);
  const title = t(logId ? 'unscheduled.editTitle' : 'unscheduled.newTitle');
  const records = query.isSuccess ? query.data : null;
  const eventId = records?.owningEventId;

  if (records && eventId) {
    return (
      <Screen
        kind="modal"
        title={title}
        footer={
          <Button
            label={t('unscheduled.openEvent')}
            onPress={() => navigation.replace('LogEvent', { eventId })}
          />
        }
      >
        <UnscheduledDoseSummary records={records} />
        <Notice tone="seizure" icon="activity" message={t('unscheduled.partOfEvent')} />
      </Screen>
    );
  }
  if (records) {
    return <UnscheduledDoseForm title={title} records={records} />;
  }
  return (
    <Screen kind="modal" title={title}>
      <QueryView query={query}>{() => <DoseNotFound />}</QueryView>
    </Screen>
  );
};
