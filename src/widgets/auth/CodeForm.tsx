import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH } from '../../features/auth/authSchemas';
import { describeAuthError } from '../../features/auth/describeAuthError';
import { useSignInLink } from '../../features/auth/signInLinks';
import { AppText } from '../../shared/ui/AppText';
import { CodeField } from './CodeField';
import { RequestForm } from './RequestForm';
import { ResendCodeButton } from './ResendCodeButton';

type CodeFormProps = {
  title: string;
  email: string;
  submitLabel: string;
  note?: string;
  verifyCode: (code: string) => Promise<void>;
  onVerified?: () => void;
};

/** Takes the code that was mailed to `email`: typed, pasted, autofilled or from the mail's link. */
export const CodeForm = ({
  title,
  email,
  submitLabel,
  note,
  verifyCode,
  onVerified,
}: CodeFormProps) => {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const verification = useMutation({ mutationFn: verifyCode });

  const submitCode = (submittedCode: string): void => {
    if (submittedCode.length < CODE_LENGTH) {
      setError(t('code.incomplete', { length: CODE_LENGTH }));
    } else if (!verification.isPending) {
      setError(undefined);
      verification.mutate(submittedCode, {
        onSuccess: onVerified,
        onError: requestError => setError(describeAuthError(requestError)),
      });
    }
  };

  const changeCode = (newCode: string): void => {
    // An extra digit leaves the code unchanged, and must not use up one of its few tries.
    if (newCode !== code) {
      setCode(newCode);
      setError(undefined);
      if (newCode.length === CODE_LENGTH) {
        submitCode(newCode);
      }
    }
  };

  useSignInLink(link => {
    if (link.email === email) {
      setCode(link.code);
      submitCode(link.code);
    } else {
      setError(t('code.otherAddress', { email: link.email }));
    }
  });

  return (
    <RequestForm
      title={title}
      introduction={{
        icon: 'mail',
        title: t('code.title'),
        message: t('code.message', { email, length: CODE_LENGTH }),
      }}
      submitLabel={submitLabel}
      onSubmit={() => submitCode(code)}
      isBusy={verification.isPending}
    >
      <CodeField
        value={code}
        error={error}
        onChange={changeCode}
        onSubmit={() => submitCode(code)}
      />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
      <AppText variant="caption" isCentered>
        {t('code.help')}
      </AppText>
      {note ? (
        <AppText variant="caption" isCentered>
          {note}
        </AppText>
      ) : null}
    </RequestForm>
  );
};
