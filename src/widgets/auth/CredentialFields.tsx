import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../domain/limits';
import { FormTextField } from '../../shared/ui/fields/FormTextField';

type CredentialFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
> & { label?: string };

export const EmailField = <Values extends FieldValues>(props: CredentialFieldProps<Values>) => {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
};

export const PasswordField = <Values extends FieldValues>({
  isNew = false,
  ...props
}: CredentialFieldProps<Values> & { isNew?: boolean }) => {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isPassword
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint', { limit: LIMITS.minPasswordLength }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
};
