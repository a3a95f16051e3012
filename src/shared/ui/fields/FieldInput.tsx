import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { IsInsideSheetContext } from '../Sheet';

export type FieldInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The themed text input inside a field's pill. */
export const FieldInput = ({ style, ...inputProps }: FieldInputProps) => {
  const { colors, isDark } = useTheme();
  // A sheet moves clear of the keyboard only for its own input component.
  const Input = (
    useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<FieldInputProps>;

  return (
    <Input
      maxFontSizeMultiplier={2}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[
        styles.input,
        { color: inputProps.readOnly ? colors.textSecondary : colors.text },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontSize: 16,
  },
});
