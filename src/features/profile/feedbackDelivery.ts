import { eq } from 'drizzle-orm';

import { type ApiServices, sendRequest } from '../../shared/api/sendRequest';
import { type AccountDatabase, watchTables } from '../../shared/database/accountDatabase';
import { pendingFeedback } from '../../shared/database/schema';
import { createSerialTask } from '../../shared/lib/createSerialTask';
import { logError } from '../../shared/lib/logError';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';

/** A row stays queued until the server confirms it. The server ignores a repeated id. */
export const deliverFeedback = async (
  services: ApiServices,
  database: AccountDatabase,
): Promise<void> => {
  const rows = await database.read(({ orm }) =>
    orm.select().from(pendingFeedback).orderBy(pendingFeedback.sentAt),
  );
  for (const row of rows) {
    await sendRequest(services, database.userId, { method: 'POST', url: '/feedback', data: row });
    await database.write(async ({ orm, markChanged }) => {
      await orm.delete(pendingFeedback).where(eq(pendingFeedback.id, row.id));
      markChanged('pending_feedback');
    });
  }
};

/** Sends queued feedback now, when more is queued, when the connection returns and each minute. */
export const startFeedbackDelivery = (
  services: Services,
  database: AccountDatabase,
): Unsubscribe => {
  const runDelivery = createSerialTask(() => deliverFeedback(services, database));
  const requestDelivery = (): void => {
    if (services.networkMonitor.isOnline()) {
      runDelivery().catch(error => logError('delivering feedback', error));
    }
  };

  const subscriptions = [
    watchTables(database, ['pending_feedback'], requestDelivery),
    services.networkMonitor.onChange(requestDelivery),
    services.clock.onTick(requestDelivery),
  ];
  requestDelivery();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
