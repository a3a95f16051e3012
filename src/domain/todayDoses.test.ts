import { buildDoseLog, buildPlan, parseLocalTime, TIMEZONE } from '../../test/builders';
import { toInstant } from './dates';
import type { DoseLog, Plan } from './records';
import {
  countTodayDoses,
  isAwaitingFeeling,
  listTodayDoses,
  splitDoseSections,
} from './todayDoses';

const listDosesAt = (time: string, plan: Plan, logs: DoseLog[] = []) =>
  listTodayDoses({ plan, logs }, parseLocalTime(time), TIMEZONE);

const listStates = (...parameters: Parameters<typeof listDosesAt>) =>
  listDosesAt(...parameters).map(dose => `${dose.localDate} ${dose.status}`);

describe('listTodayDoses', () => {
  const plan = buildPlan({ timeOfDay: '23:00' });
  const buildLog = (time: string) =>
    buildDoseLog(plan.slots[0], '2027-01-10', { actedAt: toInstant(parseLocalTime(time)) });

  test('keeps a dose that is open at midnight', () => {
    expect(listStates('2027-01-11 00:20', plan)).toEqual(['2027-01-10 due', '2027-01-11 due']);
  });

  test('keeps that dose for correction once it is missed', () => {
    expect(listStates('2027-01-11 08:00', plan)).toEqual(['2027-01-10 missed', '2027-01-11 due']);
  });

  test.each([
    ['2027-01-10 23:00', '2027-01-11 00:30', ['2027-01-11 due']],
    ['2027-01-11 00:20', '2027-01-11 00:30', ['2027-01-10 taken', '2027-01-11 due']],
    ['2027-01-11 00:20', '2027-01-11 08:00', ['2027-01-11 due']],
    ['2027-01-11 07:50', '2027-01-11 08:00', ['2027-01-10 taken', '2027-01-11 due']],
  ])('with a dose taken at %s, lists at %s %j', (takenTime, time, expected) => {
    expect(listStates(time, plan, [buildLog(takenTime)])).toEqual(expected);
  });

  test.each([
    ['2027-01-11 07:50', ['2027-01-10 missed', '2027-01-11 due']],
    ['2027-01-11 12:00', ['2027-01-11 due']],
  ])('with a forgotten 20:00 dose, lists at %s %j', (time, expected) => {
    expect(listStates(time, buildPlan({ timeOfDay: '20:00' }))).toEqual(expected);
  });

  test('lists the doses of another zone by the date on the phone', () => {
    const newYorkPlan = buildPlan({ timeOfDay: '20:00', timezone: 'America/New_York' });

    expect(listStates('2027-01-11 01:00', newYorkPlan)).toEqual(['2027-01-10 due']);
  });
});

describe('splitDoseSections', () => {
  const plan = buildPlan({ timeOfDay: '08:00' });
  const log = buildDoseLog(plan.slots[0], '2027-01-10');
  const day = { today: '2027-01-10', timezone: TIMEZONE };

  test('groups a taken dose by its part of the day', () => {
    const doses = listDosesAt('2027-01-10 12:00', plan, [log]);

    expect(splitDoseSections(doses, new Set(), day).finished).toEqual([
      { partOfDay: 'morning', doses },
    ]);
  });

  test('keeps a pinned dose active after it is taken', () => {
    const doses = listDosesAt('2027-01-10 12:00', plan, [log]);

    expect(splitDoseSections(doses, new Set([doses[0].key]), day).active).toEqual(doses);
  });

  test.each([
    ['missed', []],
    ['taken twice', [log, buildDoseLog(plan.slots[0], '2027-01-10')]],
  ])('flags a dose that was %s', (_name, logs) => {
    const doses = listDosesAt('2027-01-10 12:00', plan, logs);

    expect(splitDoseSections(doses, new Set(), day).flagged).toEqual(doses);
  });
});

test('does not count last night’s dose among today’s', () => {
  const doses = listDosesAt('2027-01-11 07:50', buildPlan({ timeOfDay: '20:00' }));

  expect(countTodayDoses(doses, { today: '2027-01-11', timezone: TIMEZONE })).toEqual({
    takenCount: 0,
    total: 1,
  });
});

test.each([
  ['08:59', {}, true],
  ['09:00', {}, false],
  ['08:30', { feeling: 4 }, false],
  ['08:30', { status: 'skipped' }, false],
] as const)('at %s, an 08:00 log with %j awaits a feeling: %s', (timeOfDay, fields, expected) => {
  const plan = buildPlan({ timeOfDay: '08:00' });
  const time = `2027-01-10 ${timeOfDay}`;
  const [dose] = listDosesAt(time, plan, [buildDoseLog(plan.slots[0], '2027-01-10', fields)]);

  expect(isAwaitingFeeling(dose, parseLocalTime(time))).toBe(expected);
});
