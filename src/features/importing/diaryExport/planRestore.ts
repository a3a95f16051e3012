import { v5 } from 'uuid';

import { deriveBookmarkId, deriveCheckInId } from '../../../domain/recordIds';
import {
  type Medication,
  type Profile,
  type ScheduleStop,
  SYNCED_TABLES,
  type SyncedTable,
} from '../../../domain/records';
import type { Reader } from '../../../shared/database/accountDatabase';
import { readPlan, readProfile } from '../../../shared/database/diaryQueries';
import { readStoredIds } from '../storedRecords';
import type { DiaryExport, ExportedRecords } from './parseDiaryExport';

export type RestorePlan = {
  /** The records that the diary lacks. `profiles` is empty when the profile stays as it is. */
  records: ExportedRecords;
  /** Restored as archived, because the plan already has a medication of that name. */
  archivedNames: string[];
};

/** An empty diary takes the exported profile. Any other keeps each field that it has filled in. */
const mergeProfiles = (current: Profile, exported: Profile, isDiaryEmpty: boolean): Profile[] => {
  const [preferred, fallback] = isDiaryEmpty ? [exported, current] : [current, exported];
  const keys = Object.keys(current) as (keyof Profile)[];
  const merged: Profile = {
    ...current,
    ...Object.fromEntries(keys.map(key => [key, preferred[key] || fallback[key]])),
    id: current.id,
    email: current.email,
    updatedAt: current.updatedAt,
    createdAt: [current.createdAt, exported.createdAt].sort()[0],
  };
  return keys.some(key => merged[key] !== current[key]) ? [merged] : [];
};

const createArchiveStop = (medication: Medication, { exportedAt }: DiaryExport): ScheduleStop => ({
  id: v5('restored-duplicate', medication.id),
  updatedAt: exportedAt,
  medicationId: medication.id,
  seriesId: null,
  stoppedAt: exportedAt,
  resumedAt: null,
});

const selectMissingRecords = async (
  reader: Reader,
  records: ExportedRecords,
): Promise<ExportedRecords> => {
  const entries: [SyncedTable, { id: string }[]][] = [];
  for (const table of SYNCED_TABLES) {
    const storedIds = await readStoredIds(reader, table);
    entries.push([table, records[table].filter(record => !storedIds.has(record.id))]);
  }
  return Object.fromEntries(entries) as ExportedRecords;
};

/** A restore only adds. It never replaces a record that the diary holds. */
export const planRestore = async (
  reader: Reader,
  diaryExport: DiaryExport,
): Promise<RestorePlan> => {
  const profile = await readProfile(reader);
  const { medications } = await readPlan(reader);
  const { profiles, check_ins: checkIns, bookmarks } = diaryExport.records;
  const records = await selectMissingRecords(reader, {
    ...diaryExport.records,
    check_ins: checkIns.map(record => ({
      ...record,
      id: deriveCheckInId(profile.id, record.date),
    })),
    bookmarks: bookmarks.map(record => ({
      ...record,
      id: deriveBookmarkId(profile.id, record.articleId),
    })),
  });

  // Two active copies of one medication would prompt for every dose twice.
  const activeNames = medications
    .filter(({ archived }) => !archived)
    .map(({ name }) => name.toLowerCase());
  const duplicates = records.medications.filter(
    ({ archived, name }) => !archived && activeNames.includes(name.toLowerCase()),
  );

  return {
    archivedNames: duplicates.map(medication => medication.name),
    records: {
      ...records,
      profiles: profiles[0] ? mergeProfiles(profile, profiles[0], medications.length === 0) : [],
      medications: records.medications.map(medication =>
        duplicates.includes(medication) ? { ...medication, archived: true } : medication,
      ),
      schedule_stops: [
        ...records.schedule_stops,
        ...duplicates.map(medication => createArchiveStop(medication, diaryExport)),
      ],
    },
  };
};
