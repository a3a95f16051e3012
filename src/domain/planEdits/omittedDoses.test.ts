import { buildDoseLog, buildPlan } from '../../../test/builders';
import { createContext, editMedication, takeDose, toDate } from '../../../test/planEditing';
import { listDoseChanges } from '../doseChanges';
import { isDoseOpen, listDoses } from '../doses';
import { getLocalDate, getTimeOfDay, resolveWallClock } from '../timezones';
import { listUnusualGaps } from './doseGaps';
import { applyStepEdit } from './doseSteps';
import { listOmittedDoses } from './omittedDoses';
import { switchTimezone } from './travel';

const NEW_YORK = 'America/New_York';
const TOKYO = 'Asia/Tokyo';

// In Tokyo these are at 22:00 and at 10:00 on the next date.
const homePlan = buildPlan(
  ...['08:00', '20:00'].map(timeOfDay => ({ timeOfDay, timezone: NEW_YORK })),
);
const [morningSlot, eveningSlot] = homePlan.slots;

const createTokyoContext = (day, timeOfDay, otherLogs = []) => ({
  now: resolveWallClock(toDate(day), timeOfDay, TOKYO),
  timezone: TOKYO,
  logs: [...homePlan.slots.map(slot => buildDoseLog(slot, toDate(10))), ...otherLogs],
});

const formatTokyoTime = ({ scheduledTime }) =>
  `${getLocalDate(scheduledTime, TOKYO).slice(8)} ${getTimeOfDay(scheduledTime, TOKYO)}`;

const listOpenTimes = (plan, { logs, now }) =>
  listDoses(plan, logs, { from: toDate(10), to: toDate(12) }, now)
    .filter(isDoseOpen)
    .map(formatTokyoTime);

const context = createTokyoContext(11, '15:00');
const tokyoPlan = switchTimezone(homePlan, TOKYO, context);

test('omits the Tokyo dose that would fall before the last New York one', () => {
  expect(listOpenTimes(tokyoPlan, context)).toEqual(['11 22:00', '12 08:00', '12 20:00']);
});

test('lists the omitted dose', () => {
  expect(listOmittedDoses(tokyoPlan, context).map(formatTokyoTime)).toEqual(['11 20:00']);
});

test('asks for no second dose straight after one that was taken', () => {
  const lateContext = createTokyoContext(11, '22:10', [buildDoseLog(morningSlot, toDate(11))]);

  const plan = switchTimezone(homePlan, TOKYO, lateContext);

  expect(listOpenTimes(plan, lateContext)).toEqual(['12 08:00', '12 20:00']);
});

test('keeps the dose when the one before it was skipped', () => {
  const skippedLog = buildDoseLog(morningSlot, toDate(11), { status: 'skipped' });
  const lateContext = createTokyoContext(11, '22:10', [skippedLog]);

  const plan = switchTimezone(homePlan, TOKYO, lateContext);

  expect(listOmittedDoses(plan, lateContext)).toEqual([]);
});

test('omits nothing when a quarter of the usual gap is left', () => {
  const plan = switchTimezone(homePlan, 'Asia/Dubai', { ...context, timezone: 'Asia/Dubai' });

  expect(listOmittedDoses(plan, context)).toEqual([]);
});

test('reports no dose change', () => {
  expect(listDoseChanges(tokyoPlan)).toEqual(listDoseChanges(homePlan));
});

test('reports no unusual gap for the 10 hours that remain', () => {
  expect(listUnusualGaps(homePlan, tokyoPlan, toDate(11), context)).toEqual([]);
});

test('brings the dose back in a switch back', () => {
  const plan = switchTimezone(tokyoPlan, NEW_YORK, { ...context, timezone: NEW_YORK });

  expect(listOpenTimes(plan, context)).toEqual(listOpenTimes(homePlan, context));
});

test('keeps the dose omitted when its time is changed', () => {
  const plan = editMedication(tokyoPlan, context, {
    changedTimes: [{ seriesId: eveningSlot.seriesId, timeOfDay: '21:00' }],
  });

  expect(listOpenTimes(plan, context)).toEqual(['11 22:00', '12 08:00', '12 21:00']);
});

test('keeps tomorrow’s dose omitted when a step is added', () => {
  const lateContext = createTokyoContext(11, '23:30', [buildDoseLog(morningSlot, toDate(11))]);
  const addedStep = { date: toDate(20), intervalDays: 1, times: [morningSlot] };
  const edit = { medicationId: morningSlot.medicationId, removedDate: null, addedStep };

  const plan = applyStepEdit(switchTimezone(homePlan, TOKYO, lateContext), edit, lateContext);

  expect(listOpenTimes(plan, lateContext)).toEqual(['12 10:00', '12 20:00']);
});

test('omits nothing in a small shift between two times that are always close', () => {
  const plan = buildPlan({ timeOfDay: '20:00' }, { timeOfDay: '22:00' });
  const moscowContext = {
    ...createContext('10 20:10', takeDose(plan, 0, 10)),
    timezone: 'Europe/Moscow',
  };

  const moscowPlan = switchTimezone(plan, moscowContext.timezone, moscowContext);

  expect(listOmittedDoses(moscowPlan, moscowContext)).toEqual([]);
});
