import { useTranslation } from 'react-i18next';

import { useStoredMedication } from '../../features/medications/planQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { QueryScreen } from '../../widgets/medications/QueryScreen';
import { StepList } from '../../widgets/medications/StepList';

export const DoseStepsScreen = ({ route }: AppScreenProps<'DoseSteps'>) => {
  const { t } = useTranslation('medications');
  const query = useStoredMedication(route.params.medicationId);
  return (
    <QueryScreen title={t('steps.title')} query={query}>
      {({ plan, medication }) => <StepList plan={plan} medication={medication} />}
    </QueryScreen>
  );
};
