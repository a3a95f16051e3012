import type { DiaryEvent, DoseLog, Draft, Instant, LocalDate } from './records';

// The Swift and Kotlin `DiaryCore` modules declare the same formats. See docs/native.md.

export const DEVICE_FORMAT_VERSION = 1;

/**
 * The contents of one import-queue file. `record.deviceLabel` is null, because only the app knows
 * the label of the phone.
 */
export type QueueEntry = { version: typeof DEVICE_FORMAT_VERSION; accountId: string } & (
  { table: 'events'; record: Draft<DiaryEvent> } | { table: 'dose_logs'; record: Draft<DoseLog> }
);

export type SnapshotDose = {
  /** `seriesId:localDate`. */
  key: string;
  medicationId: string;
  slotId: string;
  seriesId: string;
  localDate: LocalDate;
  scheduledAt: Instant;
  /** The instant from which the dose is missed if it has no log, snoozes included. */
  missedAt: Instant;
  /** The `actedAt` of the log that made the dose taken, skipped or missed. Null if none did. */
  loggedAt: Instant | null;
  amount: number;
  medicationName: string;
  /** Ready to display, such as "750 mg" or "2 mL = 10 mg". */
  amountLabel: string;
};

export type SnapshotSeizure = {
  /** The event's id. A pending queue entry with this id is not counted again. */
  id: string;
  startedAt: Instant;
  /** The date of `startedAt` in the event's own time zone. */
  localDate: LocalDate;
  seizureCount: number;
};

/** A scheduled or displayed notification: a reminder, a follow-up or a snooze. */
export type SnapshotReminder = { id: string; doseKeys: string[] };

/** The data that widgets and watches display without the app. */
export type DeviceSnapshot = {
  version: typeof DEVICE_FORMAT_VERSION;
  accountId: string;
  /** The end of the period that `doses` covers. */
  expiresAt: Instant;
  /** Applies to widgets, which a locked phone can display. */
  showsMedicationNames: boolean;
  seizureAlertThresholdSec: number;
  /** Every scheduled dose from yesterday to 7 days ahead, logged or not, in display order. */
  doses: SnapshotDose[];
  /** Events of kind `seizure` dated yesterday or later. */
  seizures: SnapshotSeizure[];
  reminders: SnapshotReminder[];
};
