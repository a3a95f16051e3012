import { sortBy } from './collections';
import { addDays } from './dates';
import type { LocalDate, Medication } from './records';
import { MAX_MEDICATION_NOTICE_COUNT, REMINDER_ID_PREFIX } from './reminderPlan';
import { EXPIRY_NOTICE_DAYS, REFILL_NOTICE_DAYS, type Supply } from './supply';
import { getLocalDate, resolveWallClock } from './timezones';

const NOTICE_TIME_OF_DAY = '10:00';

export type MedicationNotice = {
  /** Names the supply count or the expiry date, so that a new one gets a new notice. */
  id: string;
  kind: 'refill' | 'expiring' | 'expired';
  medication: Medication;
  /** The run-out date or the expiry date. */
  date: LocalDate;
  /** Milliseconds since the epoch. */
  at: number;
};

type NoticeSubject = Omit<MedicationNotice, 'at'>;

export type MedicationNoticeInput = {
  medications: Medication[];
  supplies: Supply[];
  /** The `at` of each notice of the previous plan, by id. */
  previousTimes: Record<string, number>;
  now: number;
  timezone: string;
};

const LEAD_DAYS = { refill: REFILL_NOTICE_DAYS, expiring: EXPIRY_NOTICE_DAYS, expired: 0 };

const listRefillSubjects = (supplies: Supply[]): NoticeSubject[] =>
  supplies.flatMap(({ medication, runOutDate }) => {
    const id = `${REMINDER_ID_PREFIX}refill-${medication.id}-${medication.supplyCountedAt}`;
    return runOutDate === null ? [] : { id, kind: 'refill', medication, date: runOutDate };
  });

const listExpirySubjects = (medication: Medication, today: LocalDate): NoticeSubject[] => {
  const date = medication.expiryDate;
  if (date === null || medication.archived || medication.category !== 'emergency') {
    return [];
  }
  const kinds: NoticeSubject['kind'][] = addDays(today, 1) < date ? ['expiring'] : [];
  return [...kinds, 'expired' as const].map(kind => ({
    id: `${REMINDER_ID_PREFIX}${kind}-${medication.id}-${date}`,
    kind,
    medication,
    date,
  }));
};

/**
 * Lists the refill and expiry notices, soonest first. Each fires once: a notice whose previous time
 * has passed keeps that time, and one that is already overdue fires at the next notice time.
 */
export const planMedicationNotices = ({
  medications,
  supplies,
  previousTimes,
  now,
  timezone,
}: MedicationNoticeInput): MedicationNotice[] => {
  const today = getLocalDate(now, timezone);
  const getTimeOn = (date: LocalDate): number =>
    resolveWallClock(date, NOTICE_TIME_OF_DAY, timezone);
  const nextNoticeTime = getTimeOn(getTimeOn(today) > now ? today : addDays(today, 1));

  const getNoticeTime = ({ id, kind, date }: NoticeSubject): number =>
    (previousTimes[id] ?? Infinity) <= now
      ? previousTimes[id]
      : Math.max(getTimeOn(addDays(date, -LEAD_DAYS[kind])), nextNoticeTime);

  const subjects = [
    ...listRefillSubjects(supplies),
    ...medications.flatMap(medication => listExpirySubjects(medication, today)),
  ];
  const notices = sortBy(
    subjects.map(subject => ({ ...subject, at: getNoticeTime(subject) })),
    notice => notice.at,
  );
  const pastCount = notices.filter(notice => notice.at <= now).length;
  return notices.slice(0, pastCount + MAX_MEDICATION_NOTICE_COUNT);
};
