import { groupBy, sortBy } from './collections';
import { addDays, DAY_MS } from './dates';
import { FOLLOW_UP_MS, isAwaitingAnswer } from './doseAnswers';
import { type Dose, listDoses } from './doses';
import { LIMITS } from './limits';
import type { DateRange, DoseLog, Plan } from './records';
import { getLocalDate } from './timezones';

export const REMINDER_ID_PREFIX = 'reminder-';

const HORIZON_MS = 7 * DAY_MS;
/** Measured from the first dose that has no reminder. */
const OPEN_APP_DELAYS_MS = [0, DAY_MS, 3 * DAY_MS];

// iOS keeps 64 pending notifications and Notifee 50 on Android. Reminders use at most 45:
// the dose reminders, the notices to open the app and the medication notices.
const MAX_DOSE_REMINDER_COUNT = 38;
export const MAX_MEDICATION_NOTICE_COUNT = 4;
/** Without a reserve, a plan with six times a day would never get a follow-up. */
const RESERVED_FOLLOW_UP_COUNT = 3;

export type ReminderKind = 'dose' | 'snooze' | 'follow_up' | 'open_app';

export type Reminder = {
  id: string;
  kind: ReminderKind;
  /** Milliseconds since the epoch. */
  at: number;
  /** The doses that its buttons answer. Empty for `open_app`. */
  doses: Dose[];
};

export type ReminderInput = {
  plan: Plan;
  /** The logs of `getReminderRange(now)`. */
  logs: DoseLog[];
  now: number;
  hasFollowUp: boolean;
  /** While true, a past dose may have a log that has not arrived yet. */
  isRestoring: boolean;
};

/** Covers every open dose and the horizon, with a margin for any time zone. */
export const getReminderRange = (now: number): DateRange => {
  const utcDate = getLocalDate(now, 'UTC');
  return { from: addDays(utcDate, -2), to: addDays(utcDate, 10) };
};

/** Searches up to a year ahead when the plan is too sparse to show where the reminders end. */
const listAwaitedDoses = ({ plan, logs, now }: ReminderInput): Dose[] => {
  const listInRange = (range: DateRange): Dose[] =>
    listDoses(plan, logs, range, now).filter(dose => isAwaitingAnswer(dose, now));
  const range = getReminderRange(now);
  const doses = listInRange(range);
  const laterTimes = doses.map(dose => dose.scheduledTime).filter(time => time > now + HORIZON_MS);
  return new Set(laterTimes).size >= 2
    ? doses
    : listInRange({ from: range.from, to: addDays(range.to, LIMITS.intervalDays) });
};

const getAlertTime = (dose: Dose): number => dose.snoozeEndTime ?? dose.scheduledTime;
const getFollowUpTime = (dose: Dose): number => getAlertTime(dose) + FOLLOW_UP_MS;

const groupByTime = (
  kind: ReminderKind,
  doses: Dose[],
  getTime: (dose: Dose) => number,
): Reminder[] =>
  [...groupBy(doses, getTime)].map(([at, dosesAtTime]) => ({
    id: `${REMINDER_ID_PREFIX}${kind}-${at}`,
    kind,
    at,
    doses: dosesAtTime,
  }));

const sortByTime = (reminders: Reminder[]): Reminder[] =>
  sortBy(reminders, reminder => reminder.at);

const listAlerts = (doses: Dose[]): Reminder[] => {
  const snoozedDoses = doses.filter(dose => dose.snoozeEndTime !== null);
  const untouchedDoses = doses.filter(dose => dose.snoozeEndTime === null);
  return sortByTime([
    ...groupByTime('snooze', snoozedDoses, getAlertTime),
    ...groupByTime('dose', untouchedDoses, getAlertTime),
  ]);
};

const listFollowUps = (alerts: Reminder[], input: ReminderInput): Reminder[] => {
  const doses = (input.hasFollowUp ? alerts : [])
    .flatMap(alert => alert.doses)
    .filter(dose => getFollowUpTime(dose) < dose.missedTime)
    .filter(dose => !input.isRestoring || dose.scheduledTime > input.now);
  return groupByTime('follow_up', doses, getFollowUpTime);
};

const listOpenAppNotices = (firstUncoveredAlert: Reminder): Reminder[] =>
  OPEN_APP_DELAYS_MS.map((delayMs, index) => ({
    id: `${REMINDER_ID_PREFIX}open_app-${index}`,
    kind: 'open_app',
    at: firstUncoveredAlert.at + delayMs,
    doses: [],
  }));

/**
 * Lists the reminders that should exist at `now`, soonest first. One whose `at` has passed is
 * listed while its doses await an answer: it may be displayed, or its alarm may be late.
 */
export const planReminders = (input: ReminderInput): Reminder[] => {
  const isPast = (reminder: Reminder): boolean => reminder.at <= input.now;
  const isPending = (reminder: Reminder): boolean => !isPast(reminder);

  const alerts = listAlerts(listAwaitedDoses(input));
  const pendingAlerts = alerts.filter(isPending);
  // The next dose always has a reminder, even when it lies beyond the horizon.
  const coveredAlerts = pendingAlerts
    .filter((alert, index) => index === 0 || alert.at <= input.now + HORIZON_MS)
    .slice(0, MAX_DOSE_REMINDER_COUNT - (input.hasFollowUp ? RESERVED_FOLLOW_UP_COUNT : 0));
  const plannedAlerts = [...alerts.filter(isPast), ...coveredAlerts];
  const followUps = listFollowUps(plannedAlerts, input);
  const firstUncoveredAlert = pendingAlerts.at(coveredAlerts.length);

  return sortByTime([
    ...plannedAlerts,
    ...followUps.filter(isPast),
    ...followUps.filter(isPending).slice(0, MAX_DOSE_REMINDER_COUNT - coveredAlerts.length),
    ...(firstUncoveredAlert ? listOpenAppNotices(firstUncoveredAlert) : []),
  ]);
};
