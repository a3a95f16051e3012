import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCodeRequest } from '../../features/auth/authHooks';
import { NEW_PASSWORD_SCHEMA } from '../../features/auth/authSchemas';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { PasswordField } from '../../widgets/auth/CredentialFields';
import { RequestForm } from '../../widgets/auth/RequestForm';

export const ChangePasswordScreen = ({ navigation, route }: AppScreenProps<'ChangePassword'>) => {
  const { email } = route.params;
  const { t } = useTranslation(['profile', 'auth']);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(NEW_PASSWORD_SCHEMA),
    defaultValues: { password: '' },
  });
  const codeRequest = useCodeRequest();
  const submitForm = handleSubmit(({ password }) =>
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('ConfirmPassword', { email, password }),
    }),
  );

  return (
    <RequestForm
      title={t('password.title')}
      introduction={{
        icon: 'key-round',
        title: t('auth:purposes.resetPassword.title'),
        message: t('password.message', { email }),
      }}
      submitLabel={t('auth:code.request')}
      onSubmit={submitForm}
      isBusy={codeRequest.isPending}
      error={codeRequest.error}
    >
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth:fields.newPassword')}
        onSubmitEditing={() => submitForm()}
      />
    </RequestForm>
  );
};
