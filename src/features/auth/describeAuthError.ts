import i18next from 'i18next';

import { ApiError } from '../../shared/api/ApiError';
import { describeApiError } from '../../shared/api/describeApiError';

export const describeAuthError = (error: unknown): string => {
  switch (error instanceof ApiError ? error.code : null) {
    case 'invalid_credentials':
      return i18next.t('auth:errors.invalidCredentials');
    case 'invalid_code':
      return i18next.t('auth:errors.invalidCode');
    case 'account_not_found':
      return i18next.t('auth:errors.accountNotFound');
    case 'email_taken':
      return i18next.t('auth:errors.emailTaken');
    default:
      return describeApiError(error);
  }
};
