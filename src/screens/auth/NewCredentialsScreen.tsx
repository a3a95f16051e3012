import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCodeRequest } from '../../features/auth/authHooks';
import { NEW_CREDENTIALS_SCHEMA } from '../../features/auth/authSchemas';
import { getPrivacyUrl } from '../../features/auth/getPrivacyUrl';
import { logError } from '../../shared/lib/logError';
import type { AuthScreenProps } from '../../shared/navigation/authRoutes';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { EmailField, PasswordField } from '../../widgets/auth/CredentialFields';
import { RequestForm } from '../../widgets/auth/RequestForm';

/** Creating an account and resetting a password are the same request to the server. */
export const NewCredentialsScreen = ({ navigation, route }: AuthScreenProps<'NewCredentials'>) => {
  const { purpose, email } = route.params;
  const { t } = useTranslation('auth');
  const { httpClient, links } = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(NEW_CREDENTIALS_SCHEMA),
    defaultValues: { email, password: '' },
  });
  const codeRequest = useCodeRequest();
  const submitForm = handleSubmit(credentials =>
    codeRequest.mutate(credentials.email, {
      onSuccess: () => navigation.navigate('CodeEntry', { purpose, ...credentials }),
    }),
  );
  const openPrivacyPage = (): Promise<void> =>
    links
      .openUrl(getPrivacyUrl(httpClient))
      .catch(error => logError('opening the privacy page', error));

  return (
    <RequestForm
      title={t(`purposes.${purpose}.screenTitle`)}
      introduction={{
        icon: purpose === 'createAccount' ? 'notebook-pen' : 'key-round',
        title: t(`purposes.${purpose}.title`),
        message: t(`purposes.${purpose}.message`),
      }}
      submitLabel={t('code.request')}
      onSubmit={submitForm}
      isBusy={codeRequest.isPending}
      error={codeRequest.error}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t(purpose === 'createAccount' ? 'fields.password' : 'fields.newPassword')}
        onSubmitEditing={() => submitForm()}
      />
      {purpose === 'createAccount' && (
        <Button
          variant="plain"
          icon="shield-check"
          label={t('privacy')}
          onPress={openPrivacyPage}
        />
      )}
    </RequestForm>
  );
};
