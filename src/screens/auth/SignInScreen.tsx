import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCodeRequest } from '../../features/auth/authHooks';
import { EMAIL_SCHEMA, SIGN_IN_SCHEMA } from '../../features/auth/authSchemas';
import { type Credentials, signInWithPassword } from '../../features/auth/signIn';
import type { AuthScreenProps } from '../../shared/navigation/authRoutes';
import { useServices } from '../../shared/services/servicesContext';
import { SPACING } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { EmailField, PasswordField } from '../../widgets/auth/CredentialFields';
import { RequestForm } from '../../widgets/auth/RequestForm';

export const SignInScreen = ({ navigation, route }: AuthScreenProps<'SignIn'>) => {
  const { t } = useTranslation('auth');
  const services = useServices();
  const { control, handleSubmit, getValues, setFocus, trigger, clearErrors } = useForm({
    resolver: yupResolver(SIGN_IN_SCHEMA),
    defaultValues: { email: route.params.email, password: '' },
  });
  const codeRequest = useCodeRequest();
  const signIn = useMutation({
    mutationFn: (credentials: Credentials) => signInWithPassword(services, credentials),
  });
  const submitForm = handleSubmit(credentials => signIn.mutate(credentials));

  const clearRequestError = (): void =>
    [signIn, codeRequest].filter(request => request.isError).forEach(request => request.reset());

  const requestLink = async (): Promise<void> => {
    clearRequestError();
    clearErrors('password');
    if (await trigger('email', { shouldFocus: true })) {
      const { email } = EMAIL_SCHEMA.cast({ email: getValues('email') });
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('CodeEntry', { purpose: 'signIn', email }),
      });
    }
  };

  return (
    <RequestForm
      title={t('purposes.signIn.screenTitle')}
      introduction={{ icon: 'user-check', title: t('signIn.title'), message: t('signIn.message') }}
      submitLabel={t('signIn.action')}
      onSubmit={submitForm}
      isBusy={signIn.isPending}
      error={signIn.error ?? codeRequest.error}
    >
      <EmailField
        control={control}
        name="email"
        onChangeText={clearRequestError}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        onChangeText={clearRequestError}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="plain"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('NewCredentials', {
            purpose: 'resetPassword',
            email: getValues('email'),
          })
        }
        style={styles.forgotPassword}
      />
      <Button
        variant="secondary"
        icon="link"
        label={t('signIn.requestLink')}
        isBusy={codeRequest.isPending}
        onPress={requestLink}
      />
    </RequestForm>
  );
};

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -SPACING.md, paddingHorizontal: SPACING.xs },
});
