import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import i18next from 'i18next';
import { number, object, type ObjectSchema } from 'yup';

import { toInstant } from '../../domain/dates';
import { LIMITS } from '../../domain/limits';
import { createRandomId } from '../../domain/recordIds';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import { pendingFeedback } from '../../shared/database/schema';
import { createCheckedTextSchema, findTextError } from '../../shared/forms/fieldSchemas';
import type { Clock } from '../../shared/services/Clock';

export type FeedbackValues = { message: string; rating: number | null };

export const FEEDBACK_SCHEMA: ObjectSchema<FeedbackValues> = object({
  message: createCheckedTextSchema(message =>
    message === ''
      ? i18next.t('profile:feedback.messageRequired')
      : findTextError(message, LIMITS.feedbackLength),
  ),
  rating: number().nullable().defined(),
});

/** Resolves to the feedback's id. `startFeedbackDelivery` sends it. */
export const queueFeedback = (
  database: AccountDatabase,
  clock: Clock,
  feedback: FeedbackValues & { appVersion: string },
): Promise<string> =>
  database.write(async ({ orm, markChanged }) => {
    const id = createRandomId();
    await orm
      .insert(pendingFeedback)
      .values({ ...feedback, id, sentAt: toInstant(clock.getTime()) });
    markChanged('pending_feedback');
    return id;
  });

export const useIsFeedbackDelivered = (id: string): UseQueryResult<boolean> =>
  useDatabaseQuery({
    key: ['isFeedbackDelivered', id],
    tables: ['pending_feedback'],
    read: async ({ orm }) => (await orm.$count(pendingFeedback, eq(pendingFeedback.id, id))) === 0,
  });
