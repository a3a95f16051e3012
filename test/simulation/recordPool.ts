import { toInstant } from '../../src/domain/dates';
import { createRandomId, deriveBookmarkId, deriveCheckInId } from '../../src/domain/recordIds';
import type { Profile, SyncedTable } from '../../src/domain/records';
import {
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildSlot,
  buildStop,
} from '../builders';

type PoolRecord = { id: string };

/**
 * The records that devices compete over. `serial` makes each saved version distinct. They belong
 * to a medication of their own, so that no edit changes the doses that devices answer.
 */
export const createRecordPool = (profile: Profile) => {
  const medication = buildMedication();
  const seriesId = createRandomId();
  const ids = [medication.id, createRandomId()];

  return (table: SyncedTable, index: number, serial: number, now: number): PoolRecord => {
    const id = ids[index];
    const date = `2027-01-0${index + 1}`;
    const slot = buildSlot(medication, { seriesId, startDate: date, doseAmount: serial + 0.125 });
    const articleId = `article-${index}`;
    const records = {
      profiles: { ...profile, displayName: `Sam ${serial}` },
      medications: { ...medication, id, strength: serial },
      schedule_slots: slot,
      schedule_stops: buildStop(medication, { id, resumedAt: toInstant(now + serial) }),
      dose_logs: buildDoseLog(slot, date, { id }),
      events: buildEvent({ id, startedAt: toInstant(now), notes: `“Заметка” 🌊 ${serial}` }),
      check_ins: buildCheckIn(date, { id: deriveCheckInId(profile.id, date), tags: [`${serial}`] }),
      bookmarks: { id: deriveBookmarkId(profile.id, articleId), articleId },
    };
    return records[table];
  };
};
