import type { components } from '../../shared/api/schema.generated';
import { type ApiServices, sendPublicRequest } from '../../shared/api/sendRequest';
import type { Transaction } from '../../shared/database/accountDatabase';
import { saveRecords } from '../../shared/database/localWrites';
import { openAccountDatabase } from '../../shared/database/openAccountDatabase';
import { readRecord, replaceRows } from '../../shared/database/recordRows';
import { readSetting, writeSetting } from '../../shared/database/settings';
import {
  DEVICE_LABEL,
  IS_ONBOARDING_PENDING,
  IS_RESTORING,
} from '../../shared/database/sharedSettings';
import type { Clock } from '../../shared/services/Clock';
import type { Services } from '../../shared/services/Services';
import { openSessionStore, type Session } from '../../shared/session/sessionStore';
import { publishDeviceLabel } from './deviceSessions';

type SignInResponse = components['schemas']['SignIn'];

export type Credentials = { email: string; password: string };
export type EmailProof = { email: string; code: string };

const storeAccount = async (
  transaction: Transaction,
  clock: Clock,
  { profile, isNewUser }: SignInResponse,
): Promise<void> => {
  const localProfile = await readRecord(transaction, 'profiles', profile.id);
  const newestProfile =
    localProfile && localProfile.updatedAt > profile.updatedAt ? localProfile : profile;
  // The server changes `email` without advancing `updatedAt`.
  await replaceRows(transaction, 'profiles', [{ ...newestProfile, email: profile.email }]);

  if (isNewUser) {
    const draft = { ...profile, timezone: clock.getTimezone() };
    await saveRecords(transaction, 'profiles', [draft], clock.getTime());
    await writeSetting(transaction, IS_ONBOARDING_PENDING, true);
  } else if (!localProfile) {
    await writeSetting(transaction, IS_RESTORING, true);
  }
};

/** Stores the profile before it returns, so that no screen opens on a database without one. */
const createSession = async (services: Services, url: string, proof: object): Promise<Session> => {
  const modelName = services.deviceInfo.getModelName();
  const { data } = await sendPublicRequest<SignInResponse>(services, {
    method: 'POST',
    url,
    data: { ...proof, deviceLabel: modelName },
  });
  const { id: userId, email } = data.profile;

  const database = await openAccountDatabase(services, userId);
  await database.write(async transaction => {
    await storeAccount(transaction, services.clock, data);
    const deviceLabel = (await readSetting(transaction, DEVICE_LABEL)) ?? modelName;
    await writeSetting(transaction, DEVICE_LABEL, deviceLabel);
  });
  return { userId, email, token: data.token, isAccountDeleted: false };
};

/** The request runs inside the session update, so a 401 for the token it revokes ends nothing. */
const signIn = async (services: Services, url: string, proof: object): Promise<void> => {
  const sessionStore = await openSessionStore(services.secretStore);
  const { userId } = await sessionStore.updateSession(() => createSession(services, url, proof));

  const database = await openAccountDatabase(services, userId);
  const deviceLabel = await database.read(reader => readSetting(reader, DEVICE_LABEL));
  if (deviceLabel !== services.deviceInfo.getModelName()) {
    await publishDeviceLabel(services, userId, deviceLabel);
  }
};

export const signInWithPassword = (services: Services, credentials: Credentials): Promise<void> =>
  signIn(services, '/auth/password', credentials);

/**
 * Creates the account if `email` has none, unless `requiresAccount` is true. A `password` replaces
 * the old one and its sessions.
 */
export const signInWithCode = (
  services: Services,
  proof: EmailProof & { password?: string; requiresAccount?: boolean },
): Promise<void> => signIn(services, '/auth/magic/verify', proof);

export const requestCode = async (services: ApiServices, email: string): Promise<void> => {
  await sendPublicRequest(services, {
    method: 'POST',
    url: '/auth/magic/request',
    data: { email },
  });
};
