import { useEffect } from 'react';

import { startHealthSync } from '../features/health/reconcileSamples';
import { startFeedbackDelivery } from '../features/profile/feedbackDelivery';
import { startTimerAlert } from '../features/seizureTimer/timerAlert';
import { useDatabase } from '../shared/database/databaseHooks';
import { logError } from '../shared/lib/logError';
import { useServices } from '../shared/services/servicesContext';
import { startDeviceSync } from './deviceSync';

/** Starts the work that follows changes to the diary. It goes on after a 401. */
export const useAccountReactions = (): void => {
  const services = useServices();
  const database = useDatabase();

  useEffect(() => {
    // A report or export stays in the cache when the app is killed while showing it.
    services.fileStore.clearCache().catch(error => logError('clearing the cache', error));
  }, [services]);
  useEffect(() => startDeviceSync(services, database), [services, database]);
  useEffect(() => startHealthSync(services, database), [services, database]);
  useEffect(() => startTimerAlert(services, database), [services, database]);
  useEffect(() => startFeedbackDelivery(services, database), [services, database]);
};
