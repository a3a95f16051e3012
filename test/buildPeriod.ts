import { toInstant } from '../src/domain/dates';
import type { DiaryEvent } from '../src/domain/records';
import {
  createPeriod,
  type PeriodRecords,
  type SeizureTally,
} from '../src/domain/statistics/period';
import { buildEvent, buildProfile, parseLocalTime } from './builders';

/** A seizure at a wall-clock time such as `2027-01-10 08:00`. */
export const buildSeizure = (localTime: string, fields: Partial<DiaryEvent> = {}) =>
  buildEvent({ startedAt: toInstant(parseLocalTime(localTime)), ...fields });

export const buildTally = (date: string, fields: Partial<SeizureTally> = {}): SeizureTally => ({
  date,
  seizureType: null,
  seizureCount: 1,
  ...fields,
});

export const buildProfileCreatedOn = (date: string) =>
  buildProfile({ createdAt: toInstant(parseLocalTime(`${date} 09:00`)) });

/** 1 to 28 January 2027, in a diary that began years before. */
export const buildPeriod = (records: Partial<PeriodRecords> = {}) =>
  createPeriod({
    range: { from: '2027-01-01', to: '2027-01-28' },
    profile: buildProfileCreatedOn('2020-01-01'),
    plan: { medications: [], slots: [], stops: [] },
    events: [],
    doseLogs: [],
    checkIns: [],
    earlierSeizures: [],
    firstImportDate: null,
    ...records,
  });
