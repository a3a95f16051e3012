import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readAmount, writeAmount } from '../../domain/amounts';
import { getUnitLabel } from '../../features/medications/formatSchedule';
import { MASS_UNITS, type MedicationValues } from '../../features/medications/medicationForm';
import { formatAmount } from '../../shared/localization/formatValues';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { TextField } from '../../shared/ui/fields/TextField';
import { WrapRow } from '../../shared/ui/WrapRow';
import { FormDateField } from './FormDateField';

type TabletCountFieldProps = { strength: number; unit: string };

/** People count tablets, and the supply is stored in the unit. Each field follows the other. */
const TabletCountField = ({ strength, unit }: TabletCountFieldProps) => {
  const { t } = useTranslation('medications');
  const { control, setValue } = useFormContext<MedicationValues>();
  const supply = useWatch({ control, name: 'supply' });
  const [typed, setTyped] = useState<{ count: string; supply: string } | null>(null);
  const supplyAmount = readAmount(supply);
  const derivedCount = supplyAmount === null ? null : Number((supplyAmount / strength).toFixed(2));
  const text = typed?.supply === supply ? typed.count : writeAmount(derivedCount);

  const changeCount = (countText: string): void => {
    const count = readAmount(countText);
    // Text that is not a number is passed on, so that the form refuses to save it.
    const newSupply = count === null ? countText : writeAmount(count * strength);
    setTyped({ count: countText, supply: newSupply });
    setValue('supply', newSupply, { shouldDirty: true });
  };

  return (
    <TextField
      label={t('form.tabletCount', {
        strength: formatAmount(strength, { unit, concentrationMgPerMl: null }),
      })}
      value={text}
      onChangeText={changeCount}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
};

export const SupplyFields = () => {
  const { t } = useTranslation('medications');
  const { control } = useFormContext<MedicationValues>();
  const [strengthText, unit] = useWatch({ control, name: ['strength', 'unit'] });
  const strength = readAmount(strengthText);

  return (
    <>
      {strength && MASS_UNITS.includes(unit) ? (
        <TabletCountField strength={strength} unit={unit} />
      ) : null}
      <FormTextField
        control={control}
        name="supply"
        label={t('form.supply')}
        hint={t('form.supplyHint')}
        suffix={getUnitLabel(unit)}
        inputMode="decimal"
        selectTextOnFocus
      />
      <WrapRow>
        <FormDateField
          name="expiryDate"
          label={t('form.expiryDate')}
          placeholder={t('form.noExpiryDate')}
        />
      </WrapRow>
    </>
  );
};
