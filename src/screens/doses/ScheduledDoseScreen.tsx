import { useTranslation } from 'react-i18next';

import { listDoses } from '../../domain/doses';
import { useDoseRecords } from '../../features/doses/doseQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { useNow } from '../../shared/services/useNow';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { DoseNotFound, RestoringDoses } from '../../widgets/doses/DosePlaceholders';
import { ScheduledDoseForm } from '../../widgets/doses/ScheduledDoseForm';

export const ScheduledDoseScreen = ({ route }: AppScreenProps<'ScheduledDose'>) => {
  const { t } = useTranslation('doses');
  const { seriesId, localDate } = route.params;
  const { now } = useNow();
  const range = { from: localDate, to: localDate };
  const query = useDoseRecords(range);
  const doses =
    query.isSuccess && !query.data.isRestoring
      ? listDoses(query.data.plan, query.data.logs, range, now)
      : [];
  const dose = doses.find(candidate => candidate.seriesId === seriesId);

  if (dose) {
    return <ScheduledDoseForm key={dose.key} dose={dose} />;
  }
  return (
    <Screen title={t('scheduled.title')}>
      <QueryView query={query}>
        {({ isRestoring }) => (isRestoring ? <RestoringDoses /> : <DoseNotFound />)}
      </QueryView>
    </Screen>
  );
};
