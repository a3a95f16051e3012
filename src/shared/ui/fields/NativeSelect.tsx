import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import type { Option } from '../Option';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

export type SelectProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/**
 * Makes `children` open the platform's list. Android's picker opens its own dialog, so it lies
 * invisibly over them. The iOS picker is an inline wheel, so it goes in a sheet.
 */
export const NativeSelect = <Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: SelectProps<Value> & { children: ReactNode }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={newValue => onChange(newValue)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && [StyleSheet.absoluteFill, styles.invisible]}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View style={styles.container}>
        <View aria-hidden>{children}</View>
        {picker}
      </View>
    );
  }

  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Touchable
        aria-label={t('fields.valueLabel', { label, value: selectedLabel })}
        onPress={() => setIsOpen(true)}
        style={styles.container}
      >
        {children}
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {picker}
        <Button label={t('actions.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  // TalkBack skips a view whose opacity is 0.
  invisible: { opacity: Platform.OS === 'android' ? 0.01 : 0, width: '100%', height: '100%' },
});
