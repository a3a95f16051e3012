import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRandomId } from '../../domain/recordIds';
import { useMedicationRecords } from '../../features/medications/planQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { MedicationEditor } from '../../widgets/medications/MedicationEditor';
import { QueryScreen } from '../../widgets/medications/QueryScreen';

export const MedicationEditScreen = ({ route: { params } }: AppScreenProps<'MedicationEdit'>) => {
  const { t } = useTranslation('medications');
  const [newId] = useState(createRandomId);
  const medicationId = params?.medicationId ?? newId;
  const title = t(medicationId === newId ? 'form.addTitle' : 'form.editTitle');
  const query = useMedicationRecords(medicationId);
  return (
    <QueryScreen title={title} query={query}>
      {records => (
        <MedicationEditor
          key={medicationId}
          title={title}
          medicationId={medicationId}
          records={records}
          showsSupply={params?.showsSupply ?? false}
        />
      )}
    </QueryScreen>
  );
};
