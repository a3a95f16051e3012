import type { components } from '../../shared/api/schema.generated';
import { type ApiServices, sendRequest } from '../../shared/api/sendRequest';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { readProfile } from '../../shared/database/diaryQueries';
import { replaceRows } from '../../shared/database/recordRows';
import { openSessionStore, type Session } from '../../shared/session/sessionStore';
import type { EmailProof } from './signIn';

const updateAccountSession = async (
  { secretStore }: ApiServices,
  userId: string,
  changes: Partial<Session>,
): Promise<void> => {
  const sessionStore = await openSessionStore(secretStore);
  await sessionStore.updateSession(session =>
    session?.userId === userId ? { ...session, ...changes } : session,
  );
};

/** Only `email` is stored locally, so a pending edit of another profile field survives. */
export const changeEmail = async (
  services: ApiServices,
  database: AccountDatabase,
  proof: EmailProof,
): Promise<void> => {
  const { data } = await sendRequest<components['schemas']['EmailChange']>(
    services,
    database.userId,
    { method: 'POST', url: '/account/email', data: proof },
  );
  const { email } = data.profile;
  await database.write(async transaction =>
    replaceRows(transaction, 'profiles', [{ ...(await readProfile(transaction)), email }]),
  );
  await updateAccountSession(services, database.userId, { email });
};

/** The app erases its local data when it sees `isAccountDeleted`. */
export const deleteAccount = async (services: ApiServices, userId: string): Promise<void> => {
  await sendRequest(services, userId, { method: 'DELETE', url: '/account' });
  await updateAccountSession(services, userId, { token: null, isAccountDeleted: true });
};
