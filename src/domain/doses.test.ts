import { buildDoseLog, buildPlan, buildStop, parseLocalTime } from '../../test/builders';
import { toInstant } from './dates';
import { listDoses } from './doses';
import type { DoseLog, DoseLogStatus } from './records';

const DATE = '2027-01-10';
const plan = buildPlan({ timeOfDay: '08:00' });

const parseTime = (timeOfDay: string) => parseLocalTime(`${DATE} ${timeOfDay}`);

const buildLog = (status: DoseLogStatus, timeOfDay: string) =>
  buildDoseLog(plan.slots[0], DATE, { status, actedAt: toInstant(parseTime(timeOfDay)) });

const listDosesAt = (timeOfDay: string, logs: DoseLog[], currentPlan = plan) =>
  listDoses(currentPlan, logs, { from: DATE, to: DATE }, parseTime(timeOfDay));

test.each([
  ['07:00', 'due'],
  ['10:59', 'due'],
  ['11:00', 'missed'],
])('an untouched 08:00 dose at %s is %s', (timeOfDay, expected) => {
  expect(listDosesAt(timeOfDay, [])[0].status).toBe(expected);
});

test.each([
  ['08:00', '08:14', 'snoozed'],
  ['08:00', '08:15', 'due'],
  ['08:00', '11:00', 'missed'],
  ['06:00', '08:14', 'snoozed'],
  ['10:55', '11:09', 'snoozed'],
  ['10:55', '11:10', 'missed'],
])('a dose snoozed at %s is at %s %s', (snoozeTime, timeOfDay, expected) => {
  expect(listDosesAt(timeOfDay, [buildLog('snoozed', snoozeTime)])[0].status).toBe(expected);
});

test.each(['snoozed', 'skipped', 'missed'] as const)(
  'stays taken when another phone logs %s later',
  status => {
    const logs = [buildLog(status, '08:05'), buildLog('taken', '08:00')];

    expect(listDosesAt('08:10', logs)[0].status).toBe('taken');
  },
);

test('counts a dose that two phones took once, with both logs', () => {
  const logs = [buildLog('taken', '08:00'), buildLog('taken', '08:20')];

  expect(listDosesAt('09:00', logs)).toMatchObject([{ status: 'taken', logs }]);
});

test('keeps the logged amount when the plan has another', () => {
  const log = { ...buildLog('taken', '08:00'), amount: 50 };

  expect(listDosesAt('09:00', [log])[0].amount).toBe(50);
});

test.each([
  ['taken', 1],
  ['snoozed', 0],
] as const)('lists a stopped dose with a %s log %d times', (status, expectedCount) => {
  const stoppedPlan = { ...plan, stops: [buildStop(plan.medications[0])] };

  expect(listDosesAt('09:00', [buildLog(status, '08:00')], stoppedPlan)).toHaveLength(
    expectedCount,
  );
});
