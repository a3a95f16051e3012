import { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import type { Services } from '../services/Services';
import { openSessionStore } from '../session/sessionStore';
import { ApiError } from './ApiError';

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
 * Sends a request as `userId`, and ends the session on a 401 unless its token was replaced.
 * `userId` keeps one account's work from running with the token of an account that signed in since.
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
    if (!(error instanceof ApiError && error.kind === 'unauthorized')) {
      throw error;
    }
    const isAccountDeleted = error.code === 'account_deleted';
    // This waits for a sign-in in progress, which revokes the old token when it sets a password.
    await sessionStore.updateSession(currentSession =>
      currentSession?.token === session.token
        ? { ...currentSession, token: null, isAccountDeleted }
        : currentSession,
    );
    if (sessionStore.getValue()?.token) {
      return sendRequest(services, userId, request);
    }
    throw error;
  }
};
