import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ArticleCategory } from '../../domain/articles';
import type {
  DoseLogStatus,
  EventKind,
  EventSource,
  MedicationCategory,
  SeizureType,
  SyncedTable,
} from '../../domain/records';

// The tables as the queries see them. `migrations/` creates them, with their keys and indexes.
// The synced tables hold live records only: a deletion moves the id to `tombstones`.

const syncedColumns = { id: text().primaryKey(), updatedAt: text().notNull() };
const recordReference = { tableName: text().$type<SyncedTable>().notNull(), id: text().notNull() };

export const profiles = sqliteTable('profiles', {
  ...syncedColumns,
  email: text().notNull(),
  displayName: text().notNull(),
  diagnosis: text(),
  timezone: text().notNull(),
  createdAt: text().notNull(),
  phone: text(),
  dateOfBirth: text(),
  emergencyContactName: text(),
  emergencyContactPhone: text(),
  actionPlan: text(),
  seizureAlertThresholdSec: integer().notNull(),
});

export const medications = sqliteTable('medications', {
  ...syncedColumns,
  name: text().notNull(),
  strength: real(),
  unit: text(),
  category: text().$type<MedicationCategory>().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  startDate: text().notNull(),
  endDate: text(),
  createdAt: text().notNull(),
  articleUrl: text(),
  concentrationMgPerMl: real(),
  supplyAmount: real(),
  supplyCountedAt: text(),
  expiryDate: text(),
});

export const scheduleSlots = sqliteTable('schedule_slots', {
  ...syncedColumns,
  medicationId: text().notNull(),
  seriesId: text().notNull(),
  startDate: text().notNull(),
  timeOfDay: text().notNull(),
  timezone: text().notNull(),
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  intervalDays: integer().notNull(),
  anchorDate: text(),
  doseAmount: real().notNull(),
});

export const scheduleStops = sqliteTable('schedule_stops', {
  ...syncedColumns,
  medicationId: text().notNull(),
  seriesId: text(),
  stoppedAt: text().notNull(),
  resumedAt: text(),
});

export const doseLogs = sqliteTable('dose_logs', {
  ...syncedColumns,
  medicationId: text().notNull(),
  slotId: text(),
  seriesId: text(),
  localDate: text().notNull(),
  timezone: text().notNull(),
  scheduledAt: text(),
  actedAt: text().notNull(),
  status: text().$type<DoseLogStatus>().notNull(),
  amount: real().notNull(),
  feeling: integer(),
  sideEffects: text({ mode: 'json' }).$type<string[]>().notNull(),
  eventId: text(),
  deviceLabel: text(),
});

export const events = sqliteTable('events', {
  ...syncedColumns,
  kind: text().$type<EventKind>().notNull(),
  startedAt: text().notNull(),
  timezone: text().notNull(),
  durationSec: integer(),
  seizureType: text().$type<SeizureType>(),
  seizureCount: integer().notNull(),
  deviceSwipe: integer({ mode: 'boolean' }).notNull(),
  emergencyMedId: text(),
  emergencyDose: real(),
  triggers: text({ mode: 'json' }).$type<string[]>().notNull(),
  sideEffects: text({ mode: 'json' }).$type<string[]>().notNull(),
  notes: text().notNull(),
  isDuringSleep: integer({ mode: 'boolean' }),
  hasInjury: integer({ mode: 'boolean' }),
  source: text().$type<EventSource>().notNull(),
  deviceLabel: text(),
});

export const checkIns = sqliteTable('check_ins', {
  ...syncedColumns,
  date: text().notNull(),
  mood: integer(),
  sleepHours: real(),
  sleepQuality: integer(),
  stress: integer(),
  diet: text().notNull(),
  tags: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const bookmarks = sqliteTable('bookmarks', {
  ...syncedColumns,
  articleId: text().notNull(),
});

export const SYNCED_TABLE_SCHEMAS = {
  profiles,
  medications,
  schedule_slots: scheduleSlots,
  schedule_stops: scheduleStops,
  dose_logs: doseLogs,
  events,
  check_ins: checkIns,
  bookmarks,
} satisfies Record<SyncedTable, unknown>;

export const tombstones = sqliteTable('tombstones', {
  ...recordReference,
  updatedAt: text().notNull(),
});

/** The sync queue. `errors` holds the server's messages by field once it rejects the record. */
export const pendingChanges = sqliteTable('pending_changes', {
  ...recordReference,
  updatedAt: text().notNull(),
  errors: text({ mode: 'json' }).$type<Record<string, string[]>>(),
});

export const syncStates = sqliteTable('sync_states', {
  tableName: text().$type<SyncedTable>().primaryKey(),
  cursor: text().notNull(),
  lastPulledAt: text().notNull(),
});

/** Values that belong to this phone and never sync. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});

export const pendingFeedback = sqliteTable('pending_feedback', {
  id: text().primaryKey(),
  message: text().notNull(),
  rating: integer(),
  appVersion: text().notNull(),
  sentAt: text().notNull(),
});

/** The article cache. `body` is null until the article is opened or bookmarked. */
export const articles = sqliteTable('articles', {
  id: text().primaryKey(),
  position: integer().notNull(),
  title: text().notNull(),
  category: text().$type<ArticleCategory>().notNull(),
  summary: text().notNull(),
  url: text().notNull(),
  sourceName: text().notNull(),
  body: text(),
});

/** The sample in this phone's health store for each event, and the event version it holds. */
export const healthSamples = sqliteTable('health_samples', {
  eventId: text().primaryKey(),
  sampleId: text().notNull(),
  eventUpdatedAt: text().notNull(),
});

export type TableName =
  | SyncedTable
  | 'pending_changes'
  | 'sync_states'
  | 'settings'
  | 'pending_feedback'
  | 'articles'
  | 'health_samples';
