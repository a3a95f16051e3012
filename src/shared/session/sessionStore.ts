import { createStore, type Store } from '../lib/createStore';
import { getOrCreate } from '../lib/getOrCreate';
import type { SecretStore } from '../services/SecretStore';

export type Session = {
  userId: string;
  email: string;
  /** Null after a 401. The diary and its reminders stay until the user signs in again. */
  token: string | null;
  /** True from the server's confirmation until the local data is erased. */
  isAccountDeleted: boolean;
};

type SessionUpdate<Result> = (session: Session | null) => Promise<Result> | Result;

export type SessionStore = Pick<Store<Session | null>, 'getValue' | 'subscribe'> & {
  /** Null signs out. */
  saveSession(session: Session | null): Promise<void>;
  /** Saves the result of `update`. Updates run in order, so each receives the one before it. */
  updateSession<Result extends Session | null>(update: SessionUpdate<Result>): Promise<Result>;
};

const SECRET_NAME = 'session';
const storeCache = new WeakMap<SecretStore, Promise<SessionStore>>();

const loadSessionStore = async (secretStore: SecretStore): Promise<SessionStore> => {
  const storedSession = await secretStore.getSecret(SECRET_NAME);
  const { getValue, setValue, subscribe } = createStore<Session | null>(
    storedSession === null ? null : JSON.parse(storedSession),
  );
  let lastUpdate: Promise<unknown> = Promise.resolve();

  const applyUpdate = async <Result extends Session | null>(
    update: SessionUpdate<Result>,
  ): Promise<Result> => {
    const session = await update(getValue());
    await (session
      ? secretStore.setSecret(SECRET_NAME, JSON.stringify(session))
      : secretStore.deleteSecret(SECRET_NAME));
    setValue(session);
    return session;
  };
  const updateSession: SessionStore['updateSession'] = update => {
    const result = lastUpdate.then(() => applyUpdate(update));
    lastUpdate = result.catch(() => undefined);
    return result;
  };

  return {
    getValue,
    subscribe,
    updateSession,
    saveSession: async session => {
      await updateSession(() => session);
    },
  };
};

/** Screens and background handlers share the one store that this function caches. */
export const openSessionStore = (secretStore: SecretStore): Promise<SessionStore> =>
  getOrCreate(storeCache, secretStore, () =>
    loadSessionStore(secretStore).catch(error => {
      storeCache.delete(secretStore);
      throw error;
    }),
  );
