import { and, eq } from 'drizzle-orm';

import type { DoseLog, Medication } from '../../domain/records';
import type { Reader } from './accountDatabase';
import { doseLogs, medications } from './schema';

/** The emergency medications that are not archived, by name. */
export const readEmergencyMedications = ({ orm }: Reader): Promise<Medication[]> =>
  orm
    .select()
    .from(medications)
    .where(and(eq(medications.category, 'emergency'), eq(medications.archived, false)))
    .orderBy(medications.name);

/** The doses given for the event, oldest first. */
export const readEventDoseLogs = ({ orm }: Reader, eventId: string): Promise<DoseLog[]> =>
  orm.select().from(doseLogs).where(eq(doseLogs.eventId, eventId)).orderBy(doseLogs.actedAt);
