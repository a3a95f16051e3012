import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCodeRequest } from '../../features/auth/authHooks';
import { createNewEmailSchema } from '../../features/auth/authSchemas';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { EmailField } from '../../widgets/auth/CredentialFields';
import { RequestForm } from '../../widgets/auth/RequestForm';

export const ChangeEmailScreen = ({ navigation, route }: AppScreenProps<'ChangeEmail'>) => {
  const { email: currentEmail } = route.params;
  const { t } = useTranslation(['profile', 'auth']);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(createNewEmailSchema(currentEmail)),
    defaultValues: { email: '' },
  });
  const codeRequest = useCodeRequest();
  const submitForm = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('ConfirmEmail', { email }) }),
  );

  return (
    <RequestForm
      title={t('email.title')}
      introduction={{
        icon: 'mail',
        title: t('email.heading'),
        message: t('email.message', { email: currentEmail }),
      }}
      submitLabel={t('auth:code.request')}
      onSubmit={submitForm}
      isBusy={codeRequest.isPending}
      error={codeRequest.error}
    >
      <EmailField
        control={control}
        name="email"
        label={t('email.field')}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
    </RequestForm>
  );
};
