import { useTranslation } from 'react-i18next';

import { sortBy } from '../../domain/collections';
import { usePlan } from '../../features/medications/planQueries';
import { formatAmount, joinDetails } from '../../shared/localization/formatValues';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { MedicationRow } from '../../widgets/medications/MedicationRow';
import { RestoreButton } from '../../widgets/medications/RestoreButton';

export const ArchivedMedicationsScreen = ({
  navigation,
}: AppScreenProps<'ArchivedMedications'>) => {
  const { t } = useTranslation(['medications', 'common']);
  const query = usePlan();
  return (
    <Screen title={t('archive.title')}>
      <QueryView query={query}>
        {plan => {
          const medications = plan.medications.filter(medication => medication.archived);
          return medications.length === 0 ? (
            <EmptyState icon="archive" title={t('archive.emptyTitle')} message={t('archive.empty')}>
              <Button variant="tint" label={t('archive.back')} onPress={navigation.goBack} />
            </EmptyState>
          ) : (
            <ListCard>
              {sortBy(medications, ({ name }) => name.toLowerCase()).map(medication => (
                <MedicationRow
                  key={medication.id}
                  medication={medication}
                  subtitle={joinDetails([
                    medication.strength !== null && formatAmount(medication.strength, medication),
                    t(`common:medicationCategories.${medication.category}`),
                  ])}
                  button={<RestoreButton medication={medication} />}
                  onPress={() =>
                    navigation.navigate('DoseHistory', { medicationId: medication.id })
                  }
                />
              ))}
            </ListCard>
          );
        }}
      </QueryView>
    </Screen>
  );
};
