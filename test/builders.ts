import { ALL_WEEKDAYS, toInstant } from '../src/domain/dates';
import { createScheduledLogDraft } from '../src/domain/doseLogDrafts';
import { createEventDraft } from '../src/domain/eventDrafts';
import { createRandomId, deriveCheckInId, deriveSlotId } from '../src/domain/recordIds';
import type {
  CheckIn,
  DiaryEvent,
  DoseLog,
  Medication,
  Plan,
  Profile,
  ScheduleSlot,
  ScheduleStop,
} from '../src/domain/records';
import { resolveWallClock } from '../src/domain/timezones';

export const USER_ID = '6f1c2a54-3b7e-4d19-9a55-0c8e7d21b4f3';
export const TIMEZONE = 'Europe/London';
const UPDATED_AT = '2027-01-01T00:00:00.000Z';

/** `parseLocalTime('2027-01-10 08:00')` is that wall-clock time in milliseconds since the epoch. */
export const parseLocalTime = (text: string, timezone = TIMEZONE) =>
  resolveWallClock(text.slice(0, 10), text.slice(11), timezone);

export const buildProfile = (fields: Partial<Profile> = {}): Profile => ({
  id: USER_ID,
  updatedAt: UPDATED_AT,
  email: 'sam@example.com',
  displayName: 'Sam',
  diagnosis: null,
  timezone: TIMEZONE,
  createdAt: UPDATED_AT,
  phone: null,
  dateOfBirth: null,
  emergencyContactName: null,
  emergencyContactPhone: null,
  actionPlan: null,
  seizureAlertThresholdSec: 300,
  ...fields,
});

export const buildMedication = (fields: Partial<Medication> = {}): Medication => ({
  id: createRandomId(),
  updatedAt: UPDATED_AT,
  name: 'Lamotrigine',
  strength: 100,
  unit: 'mg',
  category: 'scheduled',
  archived: false,
  startDate: '2027-01-01',
  endDate: null,
  createdAt: UPDATED_AT,
  articleUrl: null,
  concentrationMgPerMl: null,
  supplyAmount: null,
  supplyCountedAt: null,
  expiryDate: null,
  ...fields,
});

export const buildSlot = (
  medication: Medication,
  { seriesId = createRandomId(), startDate = '2027-01-01', ...fields }: Partial<ScheduleSlot> = {},
): ScheduleSlot => ({
  id: deriveSlotId(seriesId, startDate),
  updatedAt: UPDATED_AT,
  medicationId: medication.id,
  seriesId,
  startDate,
  timeOfDay: '08:00',
  timezone: TIMEZONE,
  weekdays: ALL_WEEKDAYS,
  intervalDays: 1,
  anchorDate: null,
  doseAmount: 100,
  ...fields,
});

export const buildStop = (
  medication: Medication,
  fields: Partial<ScheduleStop> = {},
): ScheduleStop => ({
  id: createRandomId(),
  updatedAt: UPDATED_AT,
  medicationId: medication.id,
  seriesId: null,
  stoppedAt: UPDATED_AT,
  resumedAt: null,
  ...fields,
});

/** One medication with one series for each of `slotFields`. */
export const buildPlan = (...slotFields: Partial<ScheduleSlot>[]): Plan => {
  const medication = buildMedication();
  const slots = slotFields.map(fields => buildSlot(medication, fields));
  return { medications: [medication], slots, stops: [] };
};

/** The slot's dose on `localDate`, taken on time unless `fields` says otherwise. */
export const buildDoseLog = (
  slot: ScheduleSlot,
  localDate: string,
  fields: Partial<DoseLog> = {},
): DoseLog => {
  const scheduledTime = resolveWallClock(localDate, slot.timeOfDay, slot.timezone);
  const dose = {
    ...slot,
    key: '',
    medication: buildMedication({ id: slot.medicationId }),
    slotId: slot.id,
    localDate,
    scheduledTime,
    amount: slot.doseAmount,
  };
  return {
    ...createScheduledLogDraft(dose, {
      id: createRandomId(),
      status: 'taken',
      actedTime: scheduledTime,
      deviceLabel: null,
    }),
    updatedAt: toInstant(scheduledTime),
    ...fields,
  };
};

export const buildEvent = ({
  startedAt = '2027-01-10T09:00:00.000Z',
  ...fields
}: Partial<DiaryEvent> = {}): DiaryEvent => ({
  ...createEventDraft({ id: createRandomId(), startedAt, timezone: TIMEZONE }),
  updatedAt: startedAt,
  ...fields,
});

export const buildCheckIn = (date: string, fields: Partial<CheckIn> = {}): CheckIn => ({
  id: deriveCheckInId(USER_ID, date),
  updatedAt: UPDATED_AT,
  date,
  mood: 3,
  sleepHours: null,
  sleepQuality: null,
  stress: null,
  diet: '',
  tags: [],
  ...fields,
});
