import fc from 'fast-check';

import { buildDoseLog, buildPlan, buildStop, parseLocalTime } from '../../test/builders';
import { DAY_MS, MINUTE_MS, toInstant } from './dates';
import { isDoseOpen, listDoses } from './doses';
import { DOSE_LOG_STATUSES, type Plan } from './records';
import {
  getReminderRange,
  planReminders,
  type ReminderInput,
  type ReminderKind,
} from './reminderPlan';

const NOW = parseLocalTime('2027-01-10 07:00');

const createReminders = (plan: Plan, input: Partial<ReminderInput> = {}) =>
  planReminders({ plan, logs: [], now: NOW, hasFollowUp: true, isRestoring: false, ...input });

const listInstants = (kind: ReminderKind, plan: Plan, input: Partial<ReminderInput> = {}) =>
  createReminders(plan, input)
    .filter(reminder => reminder.kind === kind)
    .map(reminder => toInstant(reminder.at).slice(0, 16));

const buildHourlyPlan = (timeCount: number) =>
  buildPlan(
    ...Array.from({ length: timeCount }, (_, index) => ({ timeOfDay: `${10 + index}:00` })),
  );

test('plans nothing without a schedule', () => {
  expect(createReminders(buildPlan())).toEqual([]);
});

test('keeps the wall-clock time across a clock change', () => {
  const plan = buildPlan({ timezone: 'Europe/Berlin' });

  expect(listInstants('dose', plan, { now: Date.parse('2027-03-25T12:00Z') }).slice(1, 3)).toEqual([
    '2027-03-27T07:00',
    '2027-03-28T06:00',
  ]);
});

test('fires a Monday midnight dose at the start of Monday', () => {
  const plan = buildPlan({ timeOfDay: '00:00', weekdays: [1] });

  expect(listInstants('dose', plan)).toEqual(['2027-01-11T00:00']);
});

test('covers the 84 doses of 4 medications at 3 times within 45 notifications', () => {
  const times = ['08:00', '14:00', '20:00'].map(timeOfDay => ({ timeOfDay }));
  const plans = Array.from({ length: 4 }, () => buildPlan(...times));
  const medications = plans.flatMap(plan => plan.medications);

  const reminders = createReminders({
    medications,
    slots: plans.flatMap(plan => plan.slots),
    stops: [],
  });

  expect(reminders.length).toBeLessThanOrEqual(45);
  expect(
    reminders.filter(({ kind }) => kind === 'dose').flatMap(({ doses }) => doses),
  ).toHaveLength(84);
});

test('gives dose times priority over follow-ups', () => {
  expect(listInstants('dose', buildHourlyPlan(5))).toHaveLength(35);
});

test('follows up the next doses of a plan that fills the queue', () => {
  expect(listInstants('follow_up', buildHourlyPlan(12))).toEqual([
    '2027-01-10T10:30',
    '2027-01-10T11:30',
    '2027-01-10T12:30',
  ]);
});

test('plans no follow-up when the setting is off', () => {
  expect(listInstants('follow_up', buildPlan({}), { hasFollowUp: false })).toEqual([]);
});

test('plans no follow-up for a past dose while restoring', () => {
  const input = { now: parseLocalTime('2027-01-10 08:10'), isRestoring: true };

  expect(listInstants('follow_up', buildPlan({}), input)[0]).toBe('2027-01-11T08:30');
});

test('asks to open the app from the first dose without a reminder', () => {
  expect(listInstants('open_app', buildPlan({}))).toEqual([
    '2027-01-17T08:00',
    '2027-01-18T08:00',
    '2027-01-20T08:00',
  ]);
});

test('does not ask to open the app when the course ends within the reminders', () => {
  const plan = buildPlan({});
  const stop = buildStop(plan.medications[0], { stoppedAt: toInstant(NOW + 3 * DAY_MS) });

  expect(listInstants('open_app', { ...plan, stops: [stop] })).toEqual([]);
});

test('plans the next dose even when it is weeks away', () => {
  expect(listInstants('dose', buildPlan({ intervalDays: 28 }))).toEqual(['2027-01-29T08:00']);
});

test('keeps the reminder of a snooze that ends as the dose becomes missed', () => {
  const plan = buildPlan({});
  const log = buildDoseLog(plan.slots[0], '2027-01-10', {
    status: 'snoozed',
    actedAt: toInstant(parseLocalTime('2027-01-10 10:55')),
  });
  const input = { logs: [log], now: parseLocalTime('2027-01-10 11:10') };

  expect(listInstants('snooze', plan, input)).toEqual(['2027-01-10T11:10']);
});

describe('for any plan and logs', () => {
  const slotArbitrary = fc.record({
    timeOfDay: fc.constantFrom(
      '00:00',
      '01:30',
      '02:30',
      '08:00',
      '08:15',
      '08:30',
      '20:00',
      '23:45',
    ),
    timezone: fc.constantFrom('Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    intervalDays: fc.constantFrom(1, 1, 1, 2),
  });
  const logArbitrary = fc.record({
    slotIndex: fc.nat(),
    date: fc.constantFrom('2027-03-26', '2027-03-27', '2027-03-28'),
    status: fc.constantFrom(...DOSE_LOG_STATUSES),
  });
  const inputArbitrary = fc
    .tuple(
      fc.array(slotArbitrary, { minLength: 1, maxLength: 16, size: 'max' }),
      fc.array(logArbitrary),
      fc.nat(3 * 24 * 60),
      fc.boolean(),
    )
    .map(([slotFields, logFields, minuteCount, hasFollowUp]): ReminderInput => {
      const plan = buildPlan(...slotFields);
      const logs = logFields.map(({ slotIndex, date, status }) =>
        buildDoseLog(plan.slots[slotIndex % plan.slots.length], date, { status }),
      );
      const now = Date.parse('2027-03-26T00:00Z') + minuteCount * MINUTE_MS;
      return { plan, logs, now, hasFollowUp, isRestoring: false };
    });

  const assertProperty = (check: (input: ReminderInput) => void) =>
    fc.assert(fc.property(inputArbitrary, check), { seed: 20270110, numRuns: 150 });

  test('the reminders equal the open doses up to the notice to open the app', () => {
    assertProperty(input => {
      const { plan, logs, now } = input;
      const reminders = planReminders(input);
      const endTime = Math.min(
        now + 7 * DAY_MS,
        ...reminders.filter(({ kind }) => kind === 'open_app').map(({ at }) => at - 1),
      );

      const remindedKeys = reminders
        .filter(({ kind, at }) => kind !== 'follow_up' && at <= endTime)
        .flatMap(({ doses }) => doses.map(dose => dose.key));
      const openKeys = listDoses(plan, logs, getReminderRange(now), now)
        .filter(dose => isDoseOpen(dose) && (dose.snoozeEndTime ?? dose.scheduledTime) <= endTime)
        .map(dose => dose.key);

      expect(remindedKeys.sort()).toEqual(openKeys.sort());
    });
  });

  test('the pending reminders leave room for 4 medication notices within 45', () => {
    assertProperty(input => {
      const pendingReminders = planReminders(input).filter(({ at }) => at > input.now);

      expect(pendingReminders.length).toBeLessThanOrEqual(41);
    });
  });
});
