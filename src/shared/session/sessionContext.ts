import { useSyncExternalStore } from 'react';

import type { Session, SessionStore } from './sessionStore';
import { createRequiredContext } from '../lib/createRequiredContext';

export const [SessionStoreProvider, useSessionStore] =
  createRequiredContext<SessionStore>('sessionStore');

export const useSession = (): Session | null => {
  const sessionStore = useSessionStore();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getValue);
};
