import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../lib/createRequiredContext';
import type { Session, SessionStore } from './sessionStore';

export const [SessionStoreProvider, useSessionStore] =
  createRequiredContext<SessionStore>('sessionStore');

export const useSession = (): Session | null => {
  const sessionStore = useSessionStore();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getValue);
};
