import { eq } from 'drizzle-orm';

import { toTime } from '../../domain/dates';
import type { DiaryEvent, Instant } from '../../domain/records';
import {
  type AccountDatabase,
  type Transaction,
  watchTables,
} from '../../shared/database/accountDatabase';
import { healthSamples } from '../../shared/database/schema';
import { readSetting, writeSetting } from '../../shared/database/settings';
import { createSerialTask } from '../../shared/lib/createSerialTask';
import { logError } from '../../shared/lib/logError';
import { getEventTitle } from '../../shared/localization/formatValues';
import type { HealthStore } from '../../shared/services/HealthStore';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';
import { HEALTH_SYNC } from './healthSettings';
import { readSampleChanges, type StoredSample } from './sampleChanges';

type HealthServices = Pick<Services, 'clock' | 'healthStore'>;

/** Null while seizures are not to be written. */
const readEnabledAt = async (database: AccountDatabase): Promise<Instant | null> => {
  const healthSync = await database.read(reader => readSetting(reader, HEALTH_SYNC));
  return healthSync.status === 'on' && healthSync.canWriteSeizures ? healthSync.enabledAt : null;
};

/** A store without seizure records still provides sleep, so only a denial turns the sync off. */
const saveRefusal = async (
  transaction: Transaction,
  refusal: 'denied' | 'unsupported',
): Promise<void> => {
  const healthSync = await readSetting(transaction, HEALTH_SYNC);
  if (healthSync.status === 'on') {
    await writeSetting(
      transaction,
      HEALTH_SYNC,
      refusal === 'denied' ? { status: 'denied' } : { ...healthSync, canWriteSeizures: false },
    );
  }
};

const writeSample = async (
  healthStore: HealthStore,
  database: AccountDatabase,
  event: DiaryEvent,
): Promise<void> => {
  const result = await healthStore.writeSeizure({
    eventId: event.id,
    startedAt: toTime(event.startedAt),
    durationSec: event.durationSec,
    description: getEventTitle(event),
  });
  await database.write(async transaction => {
    if (result.status !== 'written') {
      return saveRefusal(transaction, result.status);
    }
    const sample = { sampleId: result.sampleId, eventUpdatedAt: event.updatedAt };
    await transaction.orm
      .insert(healthSamples)
      .values({ eventId: event.id, ...sample })
      .onConflictDoUpdate({ target: healthSamples.eventId, set: sample });
  });
};

const deleteSample = async (
  healthStore: HealthStore,
  database: AccountDatabase,
  { eventId, sampleId }: StoredSample,
): Promise<void> => {
  await healthStore.deleteSeizure(sampleId);
  await database.write(async ({ orm }) => {
    await orm.delete(healthSamples).where(eq(healthSamples.eventId, eventId));
  });
};

/** Makes the health store match the diary. A sample that fails is left for the next run. */
export const reconcileSamples = async (
  { clock, healthStore }: HealthServices,
  database: AccountDatabase,
): Promise<void> => {
  const enabledAt = await readEnabledAt(database);
  if (enabledAt === null) {
    return;
  }
  const { seizuresToWrite, samplesToDelete } = await database.read(reader =>
    readSampleChanges(reader, enabledAt, clock.getTime()),
  );
  const changes = [
    ...samplesToDelete.map(sample => () => deleteSample(healthStore, database, sample)),
    ...seizuresToWrite.map(event => () => writeSample(healthStore, database, event)),
  ];
  for (const applyChange of changes) {
    // The user or a denial can turn the sync off during the run.
    if ((await readEnabledAt(database)) === null) {
      return;
    }
    await applyChange().catch(error => logError('updating a health sample', error));
  }
};

/** Reconciles now, after each relevant commit, each minute and when the app resumes. */
export const startHealthSync = (
  services: HealthServices,
  database: AccountDatabase,
): Unsubscribe => {
  const requestReconciliation = createSerialTask(() =>
    reconcileSamples(services, database).catch(error => logError('reconciling samples', error)),
  );
  requestReconciliation();
  const unsubscribeFromTables = watchTables(
    database,
    ['events', 'settings'],
    requestReconciliation,
  );
  const unsubscribeFromClock = services.clock.onTick(requestReconciliation);
  return () => {
    unsubscribeFromTables();
    unsubscribeFromClock();
  };
};
