import { buildPlan } from '../../../test/builders';
import {
  createContext,
  createTime,
  describeDoses,
  editMedication,
  takeDose,
  toDate,
} from '../../../test/planEditing';
import { applyStepEdit, getStepSchedule } from './doseSteps';
import { listEditableSlots } from './runningSeries';
import { switchTimezone } from './travel';

const context = createContext('10 07:00');
const dailyPlan = buildPlan({ doseAmount: 25 });
const [{ seriesId, medicationId }] = dailyPlan.slots;
const morning = doseAmount => ({ seriesId, timeOfDay: '08:00', doseAmount });

const addStep = (plan, day, times, intervalDays = 1) =>
  applyStepEdit(
    plan,
    { medicationId, removedDate: null, addedStep: { date: toDate(day), times, intervalDays } },
    context,
  );

const removeStep = (plan, day, editContext = context) =>
  applyStepEdit(plan, { medicationId, removedDate: toDate(day), addedStep: null }, editContext);

test('follows each step from its date', () => {
  const plan = addStep(addStep(dailyPlan, 12, [morning(75)]), 11, [morning(50)]);

  expect(describeDoses(plan, context, 10, 12)).toEqual([
    '10 08:00 25 due',
    '11 08:00 50 due',
    '12 08:00 75 due',
  ]);
});

test('moves a planned step to a time that is edited today', () => {
  const plan = editMedication(addStep(dailyPlan, 11, [morning(50)]), context, {
    changedTimes: [{ seriesId, timeOfDay: '09:00' }],
  });

  expect(describeDoses(plan, context, 10, 11)).toEqual(['10 09:00 25 due', '11 09:00 50 due']);
});

test('keeps the amount of a planned step when today’s amount is edited', () => {
  const plan = editMedication(addStep(dailyPlan, 11, [morning(50)]), context, {
    changedTimes: [{ seriesId, doseAmount: 30 }],
  });

  expect(describeDoses(plan, context, 10, 11)).toEqual(['10 08:00 30 due', '11 08:00 50 due']);
});

test('keeps the every-other-day rhythm across a step', () => {
  const slots = [{ ...dailyPlan.slots[0], intervalDays: 2, anchorDate: toDate(10) }];

  const plan = addStep({ ...dailyPlan, slots }, 13, [morning(50)], 2);

  expect(describeDoses(plan, context, 10, 15)).toEqual([
    '10 08:00 25 due',
    '12 08:00 25 due',
    '14 08:00 50 due',
  ]);
});

test('counts a new interval from the date of its step', () => {
  const plan = addStep(dailyPlan, 12, [morning(25)], 2);

  expect(describeDoses(plan, context, 12, 15)).toEqual(['12 08:00 25 due', '14 08:00 25 due']);
});

test('adds a time in one step and drops it in the next', () => {
  const plan = addStep(addStep(dailyPlan, 11, [morning(25), createTime('20:00', 25)]), 12, [
    morning(25),
  ]);

  expect(describeDoses(plan, context, 11, 12)).toEqual([
    '11 08:00 25 due',
    '11 20:00 25 due',
    '12 08:00 25 due',
  ]);
});

test('keeps a later step as it was entered when an earlier one is removed', () => {
  const evening = createTime('20:00', 25);
  const steppedPlan = addStep(addStep(dailyPlan, 11, [morning(25), evening]), 12, [
    morning(50),
    evening,
  ]);

  const plan = removeStep(steppedPlan, 11);

  expect(describeDoses(plan, context, 11, 12)).toEqual([
    '11 08:00 25 due',
    '12 08:00 50 due',
    '12 20:00 25 due',
  ]);
});

test('leaves no record behind when the only step is removed', () => {
  const plan = removeStep(addStep(dailyPlan, 11, [createTime('20:00')]), 11);

  expect(plan).toEqual(dailyPlan);
});

test('keeps a time edit that starts on the date of a removed step', () => {
  const noon = createContext('10 12:00');
  const editedPlan = editMedication(addStep(dailyPlan, 11, [morning(50)]), noon, {
    changedTimes: [{ seriesId, timeOfDay: '09:00' }],
  });

  expect(describeDoses(removeStep(editedPlan, 11, noon), noon, 11)).toEqual(['11 09:00 25 due']);
});

test('does not take the first morning of a medication added at midday for a step', () => {
  const noon = createContext('10 12:00');
  const plan = editMedication({ ...dailyPlan, slots: [] }, noon, {
    addedTimes: [createTime('08:00'), createTime('20:00')],
  });

  expect(getStepSchedule(plan, medicationId, noon.now).steps).toEqual([]);
});

test('allows no step on a date whose dose was missed in the previous zone', () => {
  const evening = createContext('10 23:00');
  const slots = [{ ...dailyPlan.slots[0], timeOfDay: '06:00', timezone: 'Australia/Lord_Howe' }];
  const plan = switchTimezone({ ...dailyPlan, slots }, evening.timezone, evening);

  expect(getStepSchedule(plan, medicationId, evening.now).base.date).toBe(toDate(12));
});

test('adds a step after one whose only time was removed', () => {
  const evening = createTime('20:00');
  const twoTimePlan = editMedication(dailyPlan, context, { addedTimes: [evening] });
  const editedPlan = editMedication(addStep(twoTimePlan, 12, [morning(25)]), context, {
    removedSeriesIds: [seriesId],
  });

  const plan = addStep(editedPlan, 14, [evening]);

  expect(describeDoses(plan, context, 12, 14)).toEqual(['14 20:00 100 due']);
});

test('refuses a step that would change today', () => {
  expect(() => addStep(dailyPlan, 10, [morning(50)])).toThrow(RangeError);
});

describe('after a midnight dose is taken early and its time is changed', () => {
  const midnightPlan = buildPlan({ seriesId, timeOfDay: '00:00', doseAmount: 25 });
  const { id } = midnightPlan.medications[0];
  const lateEvening = createContext('10 23:30', takeDose(midnightPlan, 0, 11));
  const editedPlan = editMedication(midnightPlan, lateEvening, {
    changedTimes: [{ seriesId, timeOfDay: '01:00' }],
  });

  test('keeps the new time when a step is added', () => {
    const times = [{ seriesId, timeOfDay: '01:00', doseAmount: 50 }];
    const addedStep = { date: toDate(13), times, intervalDays: 1 };

    const plan = applyStepEdit(
      editedPlan,
      { medicationId: id, removedDate: null, addedStep },
      lateEvening,
    );

    expect(describeDoses(plan, lateEvening, 12, 13)).toEqual([
      '12 01:00 25 due',
      '13 01:00 50 due',
    ]);
  });

  test('shows the new time on the form', () => {
    expect(listEditableSlots(editedPlan, id, lateEvening)).toMatchObject([{ timeOfDay: '01:00' }]);
  });
});
