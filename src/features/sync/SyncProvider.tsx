import { type ReactNode, useEffect } from 'react';

import { useDatabase } from '../../shared/database/databaseHooks';
import { useServices } from '../../shared/services/servicesContext';
import { useSession } from '../../shared/session/sessionContext';
import { startSync } from './startSync';

type SyncProviderProps = { children: ReactNode };

/** Keeps the diary in sync for as long as the session has a token. */
export const SyncProvider = ({ children }: SyncProviderProps) => {
  const services = useServices();
  const database = useDatabase();
  const token = useSession()?.token;

  useEffect(
    () => (token ? startSync(services, database, token) : undefined),
    [services, database, token],
  );

  return children;
};
