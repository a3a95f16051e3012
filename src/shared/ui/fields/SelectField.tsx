import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { NativeSelect, type SelectProps } from './NativeSelect';

export const SelectField = <Value extends string>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & SelectProps<Value>) => {
  const boxStyle = useFieldBoxStyle(Boolean(field.error));
  return (
    <Field {...field}>
      <NativeSelect label={field.label} options={options} value={value} onChange={onChange}>
        <View style={boxStyle}>
          <AppText style={styles.text}>
            {options.find(option => option.value === value)?.label}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </View>
      </NativeSelect>
    </Field>
  );
};

const styles = StyleSheet.create({
  text: { flexGrow: 1, fontSize: 16 },
});
