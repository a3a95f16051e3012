import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MILLILITRE_UNIT, readAmount } from '../../domain/amounts';
import { MEDICATION_CATEGORIES } from '../../domain/records';
import { getUnitLabel } from '../../features/medications/formatSchedule';
import { MASS_UNITS, type MedicationValues } from '../../features/medications/medicationForm';
import { type NameSuggestion, suggestNames } from '../../features/medications/medicationNames';
import { COUNTED_UNITS, formatAmount } from '../../shared/localization/formatValues';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { TextField } from '../../shared/ui/fields/TextField';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useFontScale } from '../../shared/ui/useFontScale';
import { WrapRow } from '../../shared/ui/WrapRow';

const UNITS = [...MASS_UNITS, MILLILITRE_UNIT, 'IU', ...COUNTED_UNITS];
const MIN_FIELD_WIDTH = 120;
const EDIT_OPTIONS = { shouldDirty: true };

type ProductFieldsProps = { isNew: boolean; isUnitFixed: boolean };

export const ProductFields = ({ isNew, isUnitFixed }: ProductFieldsProps) => {
  const { t } = useTranslation(['medications', 'common']);
  const fontScale = useFontScale();
  const { control, formState, setValue, setFocus } = useFormContext<MedicationValues>();
  const [name, category, unit, strengthText, concentrationText] = useWatch({
    control,
    name: ['name', 'category', 'unit', 'strength', 'concentration'],
  });
  const strength = readAmount(strengthText);
  const concentrationMgPerMl = readAmount(concentrationText);
  const suggestions = formState.dirtyFields.name ? suggestNames(name) : [];
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  // An imported medication can have any unit, or none.
  const units = [...new Set([...UNITS, unit || 'dose'])];

  const applySuggestion = (suggestion: NameSuggestion): void => {
    setValue('name', suggestion.name, { ...EDIT_OPTIONS, shouldValidate: true });
    if (isNew && !formState.dirtyFields.category) {
      setValue('category', suggestion.category, EDIT_OPTIONS);
    }
    setFocus('strength');
  };

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('strength')}
      />
      {suggestions.length > 0 && (
        <WrapRow role="group" aria-label={t('form.suggestions')}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.name}
              role="button"
              label={suggestion.name}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </WrapRow>
      )}
      <WrapRow style={styles.row}>
        <FormTextField
          control={control}
          name="strength"
          // A liquid's label gives its strength in mg/mL, which must not be read as a volume.
          label={t(MASS_UNITS.includes(unit) ? 'form.strength' : 'form.usualDose')}
          inputMode="decimal"
          style={fieldStyle}
        />
        {isUnitFixed ? (
          <TextField
            readOnly
            icon="lock"
            label={t('form.unit')}
            value={getUnitLabel(unit)}
            style={fieldStyle}
          />
        ) : (
          <SelectField
            label={t('form.unit')}
            options={units.map(value => ({ value, label: getUnitLabel(value) }))}
            value={unit || 'dose'}
            onChange={value => setValue('unit', value, EDIT_OPTIONS)}
            style={fieldStyle}
          />
        )}
      </WrapRow>
      {unit === MILLILITRE_UNIT && (
        <FormTextField
          control={control}
          name="concentration"
          label={t('form.concentration')}
          hint={
            strength && concentrationMgPerMl
              ? t('form.liquidDose', {
                  amount: formatAmount(strength, { unit, concentrationMgPerMl }),
                })
              : t('form.concentrationHint')
          }
          icon={isUnitFixed ? 'lock' : undefined}
          suffix={t('form.concentrationUnit')}
          inputMode="decimal"
          readOnly={isUnitFixed}
        />
      )}
      {isUnitFixed && <AppText variant="caption">{t('form.unitFixed')}</AppText>}
      <SegmentedControl
        accessibilityLabel={t('form.category')}
        options={MEDICATION_CATEGORIES.map(value => ({
          value,
          label: t(`common:medicationCategories.${value}`),
        }))}
        value={category}
        onChange={value => setValue('category', value, EDIT_OPTIONS)}
      />
      {category !== 'scheduled' && (
        <AppText variant="caption">{t(`form.categoryHints.${category}`)}</AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
