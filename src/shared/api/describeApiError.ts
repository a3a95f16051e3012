import i18next from 'i18next';

import { ApiError } from './ApiError';

/** The user's message for a failed request that has no more specific one. */
export const describeApiError = (error: unknown): string => {
  if (!(error instanceof ApiError)) {
    return i18next.t('errors.unexpected');
  }
  switch (error.kind) {
    case 'unreachable':
      return i18next.t('errors.unreachable');
    case 'unavailable':
      return i18next.t('errors.unavailable');
    case 'rate_limited':
      return i18next.t('errors.rateLimited', {
        count: Math.ceil((error.retryAfterSec ?? 60) / 60),
      });
    default:
      return Object.values(error.fieldErrors).flat()[0] ?? i18next.t('errors.unexpected');
  }
};
