import { useTranslation } from 'react-i18next';

import { useStoredMedication } from '../../features/medications/planQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { QueryScreen } from '../../widgets/medications/QueryScreen';
import { StepEditor } from '../../widgets/medications/StepEditor';

export const DoseStepEditScreen = ({ route }: AppScreenProps<'DoseStepEdit'>) => {
  const { t } = useTranslation('medications');
  const { medicationId, stepDate = null } = route.params;
  const title = t(stepDate === null ? 'steps.add' : 'steps.edit');
  const query = useStoredMedication(medicationId);
  return (
    <QueryScreen title={title} query={query}>
      {records => (
        <StepEditor
          title={title}
          records={records}
          medication={records.medication}
          stepDate={stepDate}
        />
      )}
    </QueryScreen>
  );
};
