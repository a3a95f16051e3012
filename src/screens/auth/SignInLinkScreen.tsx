import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NEW_PASSWORD_SCHEMA } from '../../features/auth/authSchemas';
import { signInWithCode } from '../../features/auth/signIn';
import type { AuthScreenProps } from '../../shared/navigation/authRoutes';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { PasswordField } from '../../widgets/auth/CredentialFields';
import { FactList } from '../../widgets/auth/FactList';
import { RequestForm } from '../../widgets/auth/RequestForm';

/**
 * Confirms a link that no code form was waiting for, since anyone can send one for their own
 * account. It offers a password because one chosen before the app was closed is gone.
 */
export const SignInLinkScreen = ({ navigation, route }: AuthScreenProps<'SignInLink'>) => {
  const { email, code } = route.params;
  const { t } = useTranslation('auth');
  const services = useServices();
  const [setsPassword, setSetsPassword] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(NEW_PASSWORD_SCHEMA),
    defaultValues: { password: '' },
  });
  const signIn = useMutation({
    mutationFn: (password?: string) => signInWithCode(services, { email, code, password }),
  });
  const submitForm = setsPassword
    ? handleSubmit(({ password }) => signIn.mutate(password))
    : () => signIn.mutate(undefined);

  return (
    <RequestForm
      title={t('purposes.signIn.screenTitle')}
      introduction={{ icon: 'link', title: t('link.title'), message: t('link.message') }}
      submitLabel={t('signIn.action')}
      onSubmit={submitForm}
      isBusy={signIn.isPending}
      error={signIn.error}
    >
      <FactList facts={[{ icon: 'mail', title: email }]} />
      <SwitchRow
        title={t('link.setPassword')}
        subtitle={t('link.setPasswordHint')}
        value={setsPassword}
        onChange={setSetsPassword}
      />
      {setsPassword && (
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('fields.newPassword')}
          onSubmitEditing={() => submitForm()}
        />
      )}
      {signIn.isError && (
        <Button
          variant="secondary"
          label={t('link.useOtherMethod')}
          onPress={() => navigation.replace('SignIn', { email })}
        />
      )}
    </RequestForm>
  );
};
