import type { AccountDatabase } from '../src/shared/database/accountDatabase';
import { doseLogs, events } from '../src/shared/database/schema';
import { buildMedication } from './builders';

export const MIDAZOLAM = buildMedication({
  name: 'Midazolam',
  category: 'emergency',
  strength: 2,
  unit: 'mL',
  concentrationMgPerMl: 5,
});

export const readAllEvents = (database: AccountDatabase) =>
  database.read(({ orm }) => orm.select().from(events).orderBy(events.startedAt));

export const readAllDoseLogs = (database: AccountDatabase) =>
  database.read(({ orm }) => orm.select().from(doseLogs).orderBy(doseLogs.actedAt));
