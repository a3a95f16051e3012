import type { AccountDatabase } from '../../shared/database/accountDatabase';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';

export const startReminders =
  (_services: Services, _database: AccountDatabase): Unsubscribe =>
  () =>
    undefined;
