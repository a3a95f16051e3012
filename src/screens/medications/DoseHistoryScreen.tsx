import { useTranslation } from 'react-i18next';

import { useStoredMedication } from '../../features/medications/planQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ChangeList } from '../../widgets/medications/ChangeList';

export const DoseHistoryScreen = ({ route }: AppScreenProps<'DoseHistory'>) => {
  const { t } = useTranslation('medications');
  const query = useStoredMedication(route.params.medicationId);
  return (
    <Screen title={t('history.title')}>
      <QueryView query={query}>
        {({ plan, medication }) => <ChangeList plan={plan} medication={medication} />}
      </QueryView>
    </Screen>
  );
};
