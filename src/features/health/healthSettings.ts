import { toInstant } from '../../domain/dates';
import type { Instant } from '../../domain/records';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { type Setting, writeSetting } from '../../shared/database/settings';
import type { Services } from '../../shared/services/Services';

/** `denied` and `unsupported` are off, with the reason that the user is shown. */
export type HealthSync =
  | { status: 'off' | 'denied' | 'unsupported' }
  | { status: 'on'; enabledAt: Instant; canWriteSeizures: boolean };

/** It never syncs, because a caregiver's phone must not write to the caregiver's health store. */
export const HEALTH_SYNC: Setting<HealthSync> = {
  key: 'healthSync',
  defaultValue: { status: 'off' },
};

/** Asks the system for access, and stores and returns the outcome. */
export const enableHealthSync = async (
  { clock, healthStore }: Pick<Services, 'clock' | 'healthStore'>,
  database: AccountDatabase,
): Promise<HealthSync> => {
  const access = await healthStore.requestAccess();
  const healthSync: HealthSync =
    access === 'granted'
      ? { status: 'on', enabledAt: toInstant(clock.getTime()), canWriteSeizures: true }
      : { status: access };
  await database.write(transaction => writeSetting(transaction, HEALTH_SYNC, healthSync));
  return healthSync;
};
