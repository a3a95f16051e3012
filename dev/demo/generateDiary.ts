import { getRangeEndingOn, listDates, MINUTE_MS, toInstant, toTime } from '../../src/domain/dates';
import { createScheduledLogDraft, createUnscheduledLogDraft } from '../../src/domain/doseLogDrafts';
import { createEventDraft } from '../../src/domain/eventDrafts';
import { deriveCheckInId, deriveEmergencyDoseId } from '../../src/domain/recordIds';
import type { CheckIn, DiaryEvent, DoseLog, Medication } from '../../src/domain/records';
import { listScheduledDoses, type ScheduledDose } from '../../src/domain/schedule';
import { getLocalDate, resolveWallClock } from '../../src/domain/timezones';
import { generatePlan, getDoseChangeDate } from './generatePlan';
import { createRandom, type Random } from './random';
import type { DiaryRecords } from './storeDiary';

export type DiaryOptions = {
  userId: string;
  email: string;
  now: number;
  timezone: string;
  dayCount: number;
  seed?: number;
  dosesPerDay?: 4 | 6;
  /** A fixed daily count. By default there are about two seizures a week. */
  seizuresPerDay?: number;
};

const NOTES = [
  'Rising feeling in my stomach first. Fine again after ten minutes.',
  'At my desk. Lost track of the conversation.',
  'Tired for the rest of the day.',
];

const generateDoseLogs = (random: Random, dose: ScheduledDose): DoseLog[] => {
  if (random.isChance(0.04)) {
    return [];
  }
  const log = createScheduledLogDraft(dose, {
    id: random.createId(),
    status: random.isChance(0.01) ? 'skipped' : 'taken',
    actedTime: dose.scheduledTime + random.pickInteger(0, 12) * MINUTE_MS,
    deviceLabel: null,
  });
  const sideEffect = random.pickItem(['tiredness', 'tiredness', 'dizziness', 'headache']);
  const hasSideEffect = log.status === 'taken' && random.isChance(0.05);
  const feeling = hasSideEffect ? { feeling: 2, sideEffects: [sideEffect] } : {};
  return [{ ...log, ...feeling, updatedAt: log.actedAt }];
};

const generateCheckIn = (random: Random, userId: string, date: string): CheckIn => {
  const hasSleptBadly = random.isChance(0.14);
  return {
    id: deriveCheckInId(userId, date),
    updatedAt: toInstant(toTime(date)),
    date,
    mood: hasSleptBadly ? random.pickInteger(2, 3) : random.pickInteger(3, 5),
    sleepHours: (hasSleptBadly ? random.pickInteger(8, 11) : random.pickInteger(13, 17)) / 2,
    sleepQuality: hasSleptBadly ? random.pickInteger(1, 2) : random.pickInteger(3, 5),
    stress: random.isChance(0.15) ? random.pickInteger(4, 5) : random.pickInteger(1, 3),
    diet: '',
    tags: random.isChance(0.12) ? [random.pickItem(['alcohol', 'missed meal', 'caffeine'])] : [],
  };
};

const generateEvent = (
  random: Random,
  date: string,
  timezone: string,
  fields: Partial<DiaryEvent>,
): DiaryEvent => {
  const minuteOfDay = random.pickInteger(0, 22 * 60);
  const startedAt = toInstant(resolveWallClock(date, '00:00', timezone) + minuteOfDay * MINUTE_MS);
  const draft = createEventDraft({ id: random.createId(), startedAt, timezone });
  const isDuringSleep = minuteOfDay < 6 * 60 && !fields.kind;
  return { ...draft, updatedAt: startedAt, isDuringSleep, ...fields };
};

const pickSeizureDetails = (random: Random, emergency: Medication): Partial<DiaryEvent> => {
  if (random.isChance(0.07)) {
    const durationSec = random.pickInteger(150, 380);
    const rescue = { emergencyMedId: emergency.id, emergencyDose: emergency.strength };
    return {
      seizureType: 'tonic_clonic',
      durationSec,
      deviceSwipe: true,
      ...(durationSec >= 300 && rescue),
    };
  }
  return random.isChance(0.25)
    ? { seizureType: 'focal_impaired', durationSec: random.pickInteger(45, 120) }
    : { seizureType: 'focal_aware', durationSec: random.pickInteger(10, 70) };
};

const listEmergencyLogs = ({ emergencyMedId, emergencyDose, ...event }: DiaryEvent): DoseLog[] => {
  if (emergencyMedId === null || emergencyDose === null) {
    return [];
  }
  const log = createUnscheduledLogDraft({
    id: deriveEmergencyDoseId(event.id),
    medicationId: emergencyMedId,
    amount: emergencyDose,
    actedTime: toTime(event.startedAt),
    timezone: event.timezone,
    eventId: event.id,
    deviceLabel: null,
  });
  return [{ ...log, updatedAt: event.updatedAt }];
};

/** A plausible, entirely generated diary that ends at `now`. */
export const generateDiary = (options: DiaryOptions): DiaryRecords => {
  const { userId, email, now, timezone, dayCount, seed = 1, dosesPerDay = 4 } = options;
  const random = createRandom(seed);
  const range = getRangeEndingOn(getLocalDate(now, timezone), dayCount);
  const plan = generatePlan(random, range, timezone, dosesPerDay);
  const [emergency] = plan.medications.filter(medication => medication.category === 'emergency');
  const checkIns = listDates(range).map(date => generateCheckIn(random, userId, date));
  const doseChangeDate = getDoseChangeDate(range);

  const events = checkIns
    .flatMap(({ date, sleepHours }) => {
      const hasSleptBadly = (sleepHours ?? 8) < 6;
      const risk = (hasSleptBadly ? 0.9 : 0.3) * (date < doseChangeDate ? 1 : 0.5);
      const seizureCount = options.seizuresPerDay ?? Number(random.isChance(risk));
      const seizures = Array.from({ length: seizureCount }, () =>
        generateEvent(random, date, timezone, {
          ...pickSeizureDetails(random, emergency),
          triggers: hasSleptBadly ? ['poor sleep'] : [],
          notes: random.isChance(0.3) ? random.pickItem(NOTES) : '',
        }),
      );
      const hasAura = random.isChance(0.06);
      return hasAura
        ? [...seizures, generateEvent(random, date, timezone, { kind: 'aura' })]
        : seizures;
    })
    .filter(event => toTime(event.startedAt) <= now);

  const scheduledLogs = listScheduledDoses(plan, range)
    .filter(dose => dose.scheduledTime < now - 60 * MINUTE_MS)
    .flatMap(dose => generateDoseLogs(random, dose));

  return {
    profiles: [
      {
        id: userId,
        updatedAt: toInstant(now),
        email,
        displayName: 'Sam Example',
        diagnosis: 'Focal epilepsy',
        timezone,
        createdAt: plan.medications[0].createdAt,
        phone: null,
        dateOfBirth: '1994-03-02',
        emergencyContactName: 'Alex Example',
        emergencyContactPhone: '+44 7700 900123',
        actionPlan:
          'Example plan: stay with me, time the seizure and follow my care team’s letter.',
        seizureAlertThresholdSec: 300,
      },
    ],
    medications: plan.medications,
    schedule_slots: plan.slots,
    schedule_stops: plan.stops,
    dose_logs: [...scheduledLogs, ...events.flatMap(listEmergencyLogs)],
    events,
    check_ins: checkIns.slice(0, -1),
    bookmarks: [],
  };
};
