import { useTranslation } from 'react-i18next';

import { useToast } from '../../shared/ui/ToastProvider';
import { useSignInLink } from './signInLinks';

/** Explains why a sign-in link did nothing on a phone that is already signed in. */
export const useSignedInLinkNotice = (): void => {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  useSignInLink(() => showToast({ message: t('link.alreadySignedIn'), isError: true }));
};
