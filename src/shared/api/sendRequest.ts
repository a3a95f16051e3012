import { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { ApiError } from './ApiError';
import type { Services } from '../services/Services';
import { openSessionStore } from '../session/sessionStore';

export type ApiServices = Pick<Services, 'httpClient' | 'secretStore'>;

type Request = AxiosRequestConfig & { url: string };

/** Sends a request without the session token. Rejects with an `ApiError`. */
export const sendPublicRequest = async <Body>(
  { httpClient }: ApiServices,
  request: Request,
): Promise<AxiosResponse<Body>> => {
  try {
    return await httpClient.request<Body>(request);
  } catch (error) {
    throw isAxiosError(error) ? new ApiError(request.url, error.response) : error;
  }
};

/**
 * Sends a request as `userId`, and ends the session on a 401. Naming the user keeps work that
 * one account started from running with the token of an account that signed in since.
 */
export const sendRequest = async <Body>(
  services: ApiServices,
  userId: string,
  request: Request,
): Promise<AxiosResponse<Body>> => {
  const sessionStore = await openSessionStore(services.secretStore);
  const session = sessionStore.getValue();
  if (session?.userId !== userId || session.token === null) {
    throw new ApiError(request.url);
  }

  try {
    return await sendPublicRequest<Body>(services, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${session.token}` },
    });
  } catch (error) {
    const isCurrentToken = sessionStore.getValue()?.token === session.token;
    if (error instanceof ApiError && error.kind === 'unauthorized' && isCurrentToken) {
      const isAccountDeleted = error.code === 'account_deleted';
      await sessionStore.saveSession({ ...session, token: null, isAccountDeleted });
    }
    throw error;
  }
};
