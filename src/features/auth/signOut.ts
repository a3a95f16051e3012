import { type ApiServices, sendPublicRequest } from '../../shared/api/sendRequest';
import { logError } from '../../shared/lib/logError';
import { openSessionStore } from '../../shared/session/sessionStore';

/**
 * Drops the session before it revokes the token, so that it works offline. The diary and its
 * unsynced changes stay on the phone for the account's next sign-in.
 */
export const signOut = async (services: ApiServices): Promise<void> => {
  const sessionStore = await openSessionStore(services.secretStore);
  const token = sessionStore.getValue()?.token;
  await sessionStore.saveSession(null);
  if (token) {
    await sendPublicRequest(services, {
      method: 'POST',
      url: '/auth/sign-out',
      headers: { Authorization: `Bearer ${token}` },
    }).catch(error => logError('revoking the token', error));
  }
};
