/** ISO 8601 in UTC with milliseconds. Instants in this form sort as strings. */
export type Instant = string;
/** `YYYY-MM-DD`. */
export type LocalDate = string;
/** `HH:mm`, 24-hour. */
export type TimeOfDay = string;

/** An inclusive range of local dates. */
export type DateRange = { from: LocalDate; to: LocalDate };

export const MEDICATION_CATEGORIES = ['scheduled', 'as_needed', 'emergency'] as const;
export const DOSE_LOG_STATUSES = ['taken', 'skipped', 'missed', 'snoozed'] as const;
export const EVENT_KINDS = ['seizure', 'aura', 'side_effect', 'other'] as const;
export const EVENT_SOURCES = ['phone', 'watch', 'widget', 'import'] as const;
export const SEIZURE_TYPES = [
  'focal_aware',
  'focal_impaired',
  'focal_to_bilateral',
  'tonic_clonic',
  'absence',
  'myoclonic',
  'atonic',
  'tonic',
  'clonic',
  'spasm',
  'unknown',
] as const;

export type MedicationCategory = (typeof MEDICATION_CATEGORIES)[number];
export type DoseLogStatus = (typeof DOSE_LOG_STATUSES)[number];
export type EventKind = (typeof EVENT_KINDS)[number];
export type EventSource = (typeof EVENT_SOURCES)[number];
export type SeizureType = (typeof SEIZURE_TYPES)[number];

type SyncedRecord = { id: string; updatedAt: Instant };

/** The profile's `id` is the user's id. */
export type Profile = SyncedRecord & {
  email: string;
  /** Empty until the user gives a name. */
  displayName: string;
  diagnosis: string | null;
  timezone: string;
  createdAt: Instant;
  phone: string | null;
  dateOfBirth: LocalDate | null;
  emergencyContactName: string | null;
  emergencyContactPhone: string | null;
  actionPlan: string | null;
  seizureAlertThresholdSec: number;
};

/** Every amount that refers to a medication is in its `unit`. */
export type Medication = SyncedRecord & {
  name: string;
  strength: number | null;
  unit: string | null;
  category: MedicationCategory;
  archived: boolean;
  startDate: LocalDate;
  endDate: LocalDate | null;
  createdAt: Instant;
  articleUrl: string | null;
  concentrationMgPerMl: number | null;
  supplyAmount: number | null;
  supplyCountedAt: Instant | null;
  expiryDate: LocalDate | null;
};

/** One version of a series (one daily dose), in force from `startDate`. */
export type ScheduleSlot = SyncedRecord & {
  medicationId: string;
  seriesId: string;
  startDate: LocalDate;
  timeOfDay: TimeOfDay;
  timezone: string;
  /** ISO weekdays: 1 is Monday. */
  weekdays: number[];
  intervalDays: number;
  /** The date from which `intervalDays` is counted. */
  anchorDate: LocalDate | null;
  doseAmount: number;
};

/** Cancels the doses whose time lies in `[stoppedAt, resumedAt)`. */
export type ScheduleStop = SyncedRecord & {
  medicationId: string;
  /** Null stops every series of the medication. */
  seriesId: string | null;
  stoppedAt: Instant;
  resumedAt: Instant | null;
};

/** One action on a dose. `seriesId` is null for an unscheduled dose. */
export type DoseLog = SyncedRecord & {
  medicationId: string;
  slotId: string | null;
  seriesId: string | null;
  /** For a scheduled dose, the date on which it was due. */
  localDate: LocalDate;
  timezone: string;
  scheduledAt: Instant | null;
  actedAt: Instant;
  status: DoseLogStatus;
  amount: number;
  feeling: number | null;
  sideEffects: string[];
  eventId: string | null;
  deviceLabel: string | null;
};

export type DiaryEvent = SyncedRecord & {
  kind: EventKind;
  startedAt: Instant;
  timezone: string;
  durationSec: number | null;
  seizureType: SeizureType | null;
  seizureCount: number;
  deviceSwipe: boolean;
  emergencyMedId: string | null;
  emergencyDose: number | null;
  triggers: string[];
  sideEffects: string[];
  notes: string;
  isDuringSleep: boolean | null;
  hasInjury: boolean | null;
  source: EventSource;
  deviceLabel: string | null;
};

export type CheckIn = SyncedRecord & {
  date: LocalDate;
  mood: number | null;
  sleepHours: number | null;
  sleepQuality: number | null;
  stress: number | null;
  diet: string;
  tags: string[];
};

export type Bookmark = SyncedRecord & { articleId: string };

export type RecordByTable = {
  profiles: Profile;
  medications: Medication;
  schedule_slots: ScheduleSlot;
  schedule_stops: ScheduleStop;
  dose_logs: DoseLog;
  events: DiaryEvent;
  check_ins: CheckIn;
  bookmarks: Bookmark;
};

export type SyncedTable = keyof RecordByTable;

/** Parents come before their children. */
export const SYNCED_TABLES: readonly SyncedTable[] = [
  'profiles',
  'medications',
  'schedule_slots',
  'schedule_stops',
  'dose_logs',
  'events',
  'check_ins',
  'bookmarks',
];

/** A record before the database stamps its `updatedAt`. */
export type Draft<T extends SyncedRecord> = Omit<T, 'updatedAt'>;

/** The records that decide which doses are due. */
export type Plan = {
  medications: Medication[];
  slots: ScheduleSlot[];
  stops: ScheduleStop[];
};
