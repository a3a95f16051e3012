import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a text value of a form. A failed submit focuses the first invalid one. */
export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => {
        field.onChange(text);
        fieldProps.onChangeText?.(text);
      }}
    />
  );
};
