import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Medication } from '../../domain/records';
import { Badge, MedicationBadge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/Sheet';

type UnscheduledDoseRowProps = { medications: Medication[] };

/** Leads to the form for an as-needed or emergency dose. */
export const UnscheduledDoseRow = ({ medications }: UnscheduledDoseRowProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  const openForm = (medication: Medication): void => {
    setIsChoosing(false);
    navigation.navigate('UnscheduledDose', { medicationId: medication.id });
  };

  return (
    <>
      <ListRow
        title={t('today.logOther')}
        subtitle={t('today.logOtherHint')}
        leading={<Badge tone="neutral" icon="plus" />}
        onPress={() => (medications.length === 1 ? openForm(medications[0]) : setIsChoosing(true))}
      />
      <Sheet
        isOpen={isChoosing}
        title={t('today.chooseMedication')}
        onClose={() => setIsChoosing(false)}
      >
        <View>
          {medications.map(medication => (
            <ListRow
              key={medication.id}
              title={medication.name}
              subtitle={t(`common:medicationCategories.${medication.category}`)}
              leading={<MedicationBadge medication={medication} />}
              onPress={() => openForm(medication)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};
