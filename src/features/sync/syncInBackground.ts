import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { getSyncEngine, type SyncServices } from './syncEngine';

/** One attempt, with no React tree. It never rejects: unsent changes wait for the next launch. */
export const syncInBackground = (
  services: SyncServices,
  database: AccountDatabase,
): Promise<void> =>
  getSyncEngine(services, database)
    .runSync()
    .catch(() => undefined);
