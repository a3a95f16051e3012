import type { AxiosResponse } from 'axios';

export type ApiErrorKind =
  /** No response: the phone is offline or the request timed out. */
  | 'unreachable'
  | 'unauthorized'
  | 'rate_limited'
  /** Any other 4xx. */
  | 'rejected'
  /** Any 5xx. */
  | 'unavailable';

type ErrorBody = { code?: string; errors?: Record<string, string[]> } | null;

const getErrorKind = (status: number | undefined): ApiErrorKind => {
  if (status === undefined) {
    return 'unreachable';
  }
  if (status === 401) {
    return 'unauthorized';
  }
  if (status === 429) {
    return 'rate_limited';
  }
  return status >= 500 ? 'unavailable' : 'rejected';
};

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  readonly fieldErrors: Record<string, string[]>;
  readonly retryAfterSec: number | null;

  constructor(path: string, response?: AxiosResponse<ErrorBody>) {
    super(`request to ${path} failed with status ${response?.status ?? 'none'}`);
    this.name = 'ApiError';
    this.kind = getErrorKind(response?.status);
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? null;
    this.fieldErrors = response?.data?.errors ?? {};
    this.retryAfterSec = Number(response?.headers['retry-after']) || null;
  }
}
