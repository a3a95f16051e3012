import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { MedicationValues } from '../../features/medications/medicationForm';
import { DateField } from '../../shared/ui/fields/DateTimeFields';
import { useFontScale } from '../../shared/ui/useFontScale';

const MIN_FIELD_WIDTH = 160;

type FormDateFieldProps = {
  name: 'startDate' | 'endDate' | 'anchorDate' | 'expiryDate';
  label: string;
  /** Makes the date optional. */
  placeholder?: string;
};

/** A date of the surrounding medication form, sized to share a `WrapRow`. */
export const FormDateField = ({ name, label, placeholder }: FormDateFieldProps) => {
  const fontScale = useFontScale();
  const { field, fieldState } = useController<MedicationValues, typeof name>({ name });
  return (
    <DateField
      label={label}
      placeholder={placeholder}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={placeholder ? () => field.onChange(null) : undefined}
      style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
    />
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
});
