import { useTranslation } from 'react-i18next';

import type { DoseFeeling } from '../../features/doses/doseLogActions';
import { ScaleField } from '../../shared/ui/fields/ScaleField';
import { SideEffectsField } from '../../shared/ui/fields/SideEffectsField';

type FeelingFieldsProps = { value: DoseFeeling; onChange: (value: DoseFeeling) => void };

export const FeelingFields = ({ value, onChange }: FeelingFieldsProps) => {
  const { t } = useTranslation('doses');
  return (
    <>
      <ScaleField
        label={t('feeling.scale')}
        value={value.feeling}
        onChange={feeling => onChange({ ...value, feeling })}
      />
      <SideEffectsField
        label={t('feeling.sideEffects')}
        value={value.sideEffects}
        onChange={sideEffects => onChange({ ...value, sideEffects })}
      />
    </>
  );
};
