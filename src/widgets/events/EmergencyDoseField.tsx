import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readAmount, writeAmount } from '../../domain/amounts';
import type { Medication } from '../../domain/records';
import type { EventFormValues } from '../../features/events/eventForm';
import { formatAmount, joinDetails } from '../../shared/localization/formatValues';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { ListRow } from '../../shared/ui/ListRow';
import { WrapRow } from '../../shared/ui/WrapRow';

const NoEmergencyMedications = () => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  return (
    <>
      <AppText color="textSecondary">{t('emergency.noneInPlan')}</AppText>
      <Button
        variant="tint"
        icon="plus"
        label={t('emergency.addMedication')}
        onPress={() => navigation.navigate('MedicationEdit')}
      />
    </>
  );
};

type EmergencyDoseFieldProps = { control: Control<EventFormValues>; medications: Medication[] };

export const EmergencyDoseField = ({ control, medications }: EmergencyDoseFieldProps) => {
  const { t } = useTranslation('events');
  const medicationField = useController({ control, name: 'emergencyMedId' }).field;
  const dose = useController({ control, name: 'emergencyDose' });
  const [isOpen, setIsOpen] = useState(false);
  const isExpanded = isOpen || dose.fieldState.invalid;
  const selectedMedication = medications.find(({ id }) => id === medicationField.value);
  const amount = readAmount(dose.field.value);

  const selectMedication = (medication: Medication | null): void => {
    medicationField.onChange(medication?.id ?? null);
    dose.field.onChange(writeAmount(medication?.strength ?? null));
  };

  return (
    <View>
      <ListRow
        title={t('emergency.title')}
        subtitle={
          selectedMedication
            ? joinDetails([
                selectedMedication.name,
                amount !== null && formatAmount(amount, selectedMedication),
              ])
            : t(medicationField.value === null ? 'emergency.noneGiven' : 'emergency.given')
        }
        isExpanded={isExpanded}
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {medications.length === 0 ? (
            <NoEmergencyMedications />
          ) : (
            <WrapRow role="radiogroup" aria-label={t('emergency.title')}>
              {[null, ...medications].map(medication => {
                const isSelected = medicationField.value === (medication?.id ?? null);
                return (
                  <Chip
                    key={medication?.id ?? 'none'}
                    role="radio"
                    label={medication?.name ?? t('emergency.noneGiven')}
                    isSelected={isSelected}
                    onPress={() => !isSelected && selectMedication(medication)}
                  />
                );
              })}
            </WrapRow>
          )}
          {selectedMedication && (
            <FormTextField
              control={control}
              name="emergencyDose"
              label={t('emergency.amount')}
              hint={t('emergency.amountHint')}
              suffix={selectedMedication.unit ?? t('emergency.defaultUnit')}
              inputMode="decimal"
              onFocus={() => setIsOpen(true)}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
