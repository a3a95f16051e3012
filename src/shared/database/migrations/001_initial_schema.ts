// There are no foreign keys, because sync can deliver a child before its parent.
export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL,
    email TEXT NOT NULL, displayName TEXT NOT NULL, diagnosis TEXT, timezone TEXT NOT NULL,
    createdAt TEXT NOT NULL, phone TEXT, dateOfBirth TEXT, emergencyContactName TEXT,
    emergencyContactPhone TEXT, actionPlan TEXT, seizureAlertThresholdSec INTEGER NOT NULL
  )`,
  `CREATE TABLE medications (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL,
    name TEXT NOT NULL, strength REAL, unit TEXT, category TEXT NOT NULL,
    archived INTEGER NOT NULL, startDate TEXT NOT NULL, endDate TEXT, createdAt TEXT NOT NULL,
    articleUrl TEXT, concentrationMgPerMl REAL, supplyAmount REAL, supplyCountedAt TEXT,
    expiryDate TEXT
  )`,
  `CREATE TABLE schedule_slots (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL,
    medicationId TEXT NOT NULL, seriesId TEXT NOT NULL, startDate TEXT NOT NULL,
    timeOfDay TEXT NOT NULL, timezone TEXT NOT NULL, weekdays TEXT NOT NULL,
    intervalDays INTEGER NOT NULL, anchorDate TEXT, doseAmount REAL NOT NULL
  )`,
  `CREATE TABLE schedule_stops (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL,
    medicationId TEXT NOT NULL, seriesId TEXT, stoppedAt TEXT NOT NULL, resumedAt TEXT
  )`,
  `CREATE TABLE dose_logs (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL,
    medicationId TEXT NOT NULL, slotId TEXT, seriesId TEXT, localDate TEXT NOT NULL,
    timezone TEXT NOT NULL, scheduledAt TEXT, actedAt TEXT NOT NULL, status TEXT NOT NULL,
    amount REAL NOT NULL, feeling INTEGER, sideEffects TEXT NOT NULL, eventId TEXT,
    deviceLabel TEXT
  )`,
  'CREATE INDEX dose_logs_by_date ON dose_logs (localDate)',
  'CREATE INDEX dose_logs_by_medication ON dose_logs (medicationId, actedAt)',
  'CREATE INDEX dose_logs_by_event ON dose_logs (eventId) WHERE eventId IS NOT NULL',
  `CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL,
    kind TEXT NOT NULL, startedAt TEXT NOT NULL, timezone TEXT NOT NULL, durationSec INTEGER,
    seizureType TEXT, seizureCount INTEGER NOT NULL, deviceSwipe INTEGER NOT NULL,
    emergencyMedId TEXT, emergencyDose REAL, triggers TEXT NOT NULL, sideEffects TEXT NOT NULL,
    notes TEXT NOT NULL, isDuringSleep INTEGER, hasInjury INTEGER, source TEXT NOT NULL,
    deviceLabel TEXT
  )`,
  'CREATE INDEX events_by_start ON events (startedAt)',
  'CREATE INDEX events_by_kind ON events (kind, startedAt)',
  "CREATE INDEX imported_events_by_start ON events (startedAt) WHERE source = 'import'",
  `CREATE TABLE check_ins (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL,
    date TEXT NOT NULL, mood INTEGER, sleepHours REAL, sleepQuality INTEGER, stress INTEGER,
    diet TEXT NOT NULL, tags TEXT NOT NULL
  )`,
  'CREATE INDEX check_ins_by_date ON check_ins (date)',
  `CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL, articleId TEXT NOT NULL
  )`,
  `CREATE TABLE tombstones (
    tableName TEXT NOT NULL, id TEXT NOT NULL, updatedAt TEXT NOT NULL,
    PRIMARY KEY (tableName, id)
  ) WITHOUT ROWID`,
  `CREATE TABLE pending_changes (
    tableName TEXT NOT NULL, id TEXT NOT NULL, updatedAt TEXT NOT NULL, errors TEXT,
    PRIMARY KEY (tableName, id)
  ) WITHOUT ROWID`,
  `CREATE TABLE sync_states (
    tableName TEXT PRIMARY KEY NOT NULL, cursor TEXT NOT NULL, lastPulledAt TEXT NOT NULL
  )`,
  'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  `CREATE TABLE pending_feedback (
    id TEXT PRIMARY KEY NOT NULL, message TEXT NOT NULL, rating INTEGER,
    appVersion TEXT NOT NULL, sentAt TEXT NOT NULL
  )`,
  `CREATE TABLE articles (
    id TEXT PRIMARY KEY NOT NULL, position INTEGER NOT NULL, title TEXT NOT NULL,
    category TEXT NOT NULL, summary TEXT NOT NULL, url TEXT NOT NULL, sourceName TEXT NOT NULL,
    body TEXT
  )`,
  `CREATE TABLE health_samples (
    eventId TEXT PRIMARY KEY NOT NULL, sampleId TEXT NOT NULL, eventUpdatedAt TEXT NOT NULL
  )`,
];
