import fc from 'fast-check';

import { createTime, editMedication } from '../../../test/planEditing';
import { addDays, MINUTE_MS, toInstant, toTime } from '../dates';
import { createScheduledLogDraft } from '../doseLogDrafts';
import { isDoseOpen, listDoses } from '../doses';
import { createRandomId } from '../recordIds';
import { getLocalDate } from '../timezones';
import { applyStepEdit, getStepSchedule } from './doseSteps';
import { getNearRange } from './editContext';
import { listOmittedDoses } from './omittedDoses';
import { listEditableSlots } from './runningSeries';
import { switchTimezone } from './travel';

const PARAMETERS = { seed: 20270110, numRuns: 100 };

const timezone = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
// Each start is a few days before a clock change in London, Santiago or Lord Howe.
const startTime = fc
  .constantFrom('2027-03-25', '2027-04-01', '2027-09-02', '2027-09-30')
  .map(toTime);
const timeOfDay = fc.constantFrom('00:00', '00:30', '02:15', '08:00', '13:00', '20:00', '23:45');
const doseAmount = fc.constantFrom(0.5, 25, 100);
const intervalDays = fc.integer({ min: 1, max: 3 });
const dayOffset = fc.integer({ min: -2, max: 4 });
const pattern = fc.record(
  { weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4 }), intervalDays },
  { requiredKeys: [] },
);

const createOperation = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

const scenario = fc.record({
  startTime,
  timezone,
  timesOfDay: fc.uniqueArray(timeOfDay, { minLength: 1, maxLength: 3 }),
  operations: fc.array(
    fc.record({
      delayMinutes: fc.oneof(fc.nat(200), fc.nat(2000)),
      takesDueDoses: fc.boolean(),
      slotIndex: fc.nat(5),
      operation: fc.oneof(
        createOperation('changeTime', {
          fields: fc.record({ timeOfDay, doseAmount }, { requiredKeys: [] }),
        }),
        createOperation('changePattern', { pattern }),
        createOperation('addTime', { timeOfDay }),
        createOperation('replaceTime', { timeOfDay }),
        createOperation('removeTime'),
        createOperation('archive', { archived: fc.boolean() }),
        createOperation('changeEndDate', { dayOffset: fc.option(dayOffset) }),
        createOperation('addStep', { dayOffset: fc.nat(3), doseAmount, intervalDays }),
        createOperation('switchZone', { timezone }),
      ),
    }),
    { minLength: 4, maxLength: 12 },
  ),
});

const OPERATIONS = {
  changeTime: (plan, context, { fields }, { seriesId }) =>
    editMedication(plan, context, { changedTimes: [{ seriesId, ...fields }] }),
  changePattern: (plan, context, operation) =>
    editMedication(plan, context, { pattern: operation.pattern }),
  addTime: (plan, context, operation) =>
    editMedication(plan, context, { addedTimes: [createTime(operation.timeOfDay)] }),
  replaceTime: (plan, context, operation, { seriesId }) =>
    editMedication(plan, context, {
      removedSeriesIds: [seriesId],
      addedTimes: [createTime(operation.timeOfDay)],
    }),
  removeTime: (plan, context, _operation, { seriesId }) =>
    editMedication(plan, context, { removedSeriesIds: [seriesId] }),
  archive: (plan, context, { archived }) => editMedication(plan, context, { fields: { archived } }),
  changeEndDate: (plan, context, operation) => {
    const today = getLocalDate(context.now, context.timezone);
    const endDate = operation.dayOffset === null ? null : addDays(today, operation.dayOffset);
    return editMedication(plan, context, { fields: { endDate } });
  },
  addStep: (plan, context, operation, { medicationId }) => {
    const { base } = getStepSchedule(plan, medicationId, context.now);
    const times = base.regimen.slice(-2).map(slot => ({
      seriesId: slot.seriesId,
      timeOfDay: slot.timeOfDay,
      doseAmount: operation.doseAmount,
    }));
    const addedStep = {
      date: addDays(base.date, operation.dayOffset),
      intervalDays: operation.intervalDays,
      times,
    };
    return applyStepEdit(plan, { medicationId, removedDate: null, addedStep }, context);
  },
  switchZone: (plan, context, operation) => switchTimezone(plan, operation.timezone, context),
};

const createTakenLogs = (plan, { logs, now }) =>
  listDoses(plan, logs, getNearRange(now), now)
    .filter(dose => isDoseOpen(dose) && dose.scheduledTime <= now)
    .map(dose => ({
      ...createScheduledLogDraft(dose, {
        id: createRandomId(),
        status: 'taken',
        actedTime: now,
        deviceLabel: null,
      }),
      updatedAt: toInstant(now),
    }));

/** Runs the scenario, and returns the plan and its doses on either side of each operation. */
const runScenario = ({ operations, timesOfDay, ...start }) => {
  const context = { now: start.startTime, timezone: start.timezone, logs: [] };
  const addedTimes = timesOfDay.map(time => createTime(time));
  let plan = editMedication({ medications: [], slots: [], stops: [] }, context, { addedTimes });

  return operations.map(({ delayMinutes, takesDueDoses, slotIndex, operation }) => {
    context.now += delayMinutes * MINUTE_MS;
    context.logs.push(...(takesDueDoses ? createTakenLogs(plan, context) : []));
    const range = { from: getNearRange(start.startTime).from, to: getNearRange(context.now).to };
    const oldDoses = listDoses(plan, context.logs, range, context.now);
    const slots = listEditableSlots(plan, plan.medications[0].id, context);
    const slot = slots[slotIndex % slots.length] ?? plan.slots[0];
    const oldOmittedDoses = listOmittedDoses(plan, context);
    const oldDate = getLocalDate(context.now, context.timezone);

    plan = OPERATIONS[operation.kind](plan, context, operation, slot);
    context.timezone = operation.timezone ?? context.timezone;
    const newDoses = listDoses(plan, context.logs, range, context.now);
    const omittedDoses = { old: oldOmittedDoses, new: listOmittedDoses(plan, context) };
    return { plan, oldDoses, newDoses, omittedDoses, operation, oldDate, now: context.now };
  });
};

const assertAfterEachOperation = assertResult =>
  fc.assert(
    fc.property(scenario, input => runScenario(input).forEach(assertResult)),
    PARAMETERS,
  );

const describeDose = ({ key, scheduledTime, amount, status }) =>
  `${key} ${toInstant(scheduledTime)} ${amount} ${status}`;

test('keeps one version and one dose for each series and date', () => {
  assertAfterEachOperation(({ plan, newDoses }) => {
    const versionKeys = plan.slots.map(slot => slot.seriesId + slot.startDate);
    expect(new Set(versionKeys).size).toBe(versionKeys.length);
    expect(new Set(newDoses.map(dose => dose.key)).size).toBe(newDoses.length);
  });
});

test('never adds, removes or changes a taken or missed dose', () => {
  assertAfterEachOperation(({ oldDoses, newDoses }) => {
    const describeClosedDoses = doses => doses.filter(dose => !isDoseOpen(dose)).map(describeDose);
    expect(describeClosedDoses(newDoses)).toEqual(describeClosedDoses(oldDoses));
  });
});

test('changes no earlier day, apart from a dose that is still open', () => {
  assertAfterEachOperation(({ oldDoses, newDoses, oldDate, now }) => {
    const describeEarlierDoses = doses =>
      doses.filter(dose => dose.localDate < oldDate && dose.missedTime <= now).map(describeDose);
    expect(describeEarlierDoses(newDoses)).toEqual(describeEarlierDoses(oldDoses));
  });
});

test('leaves no dose to come while the medication is archived', () => {
  assertAfterEachOperation(({ plan, newDoses }) => {
    expect(newDoses.filter(dose => plan.medications[0].archived && isDoseOpen(dose))).toEqual([]);
  });
});

test('adds no dose in a zone switch, and drops none that it does not list as omitted', () => {
  assertAfterEachOperation(({ oldDoses, newDoses, omittedDoses, operation }) => {
    const listKeys = doses =>
      doses.flatMap(dose => (operation.kind === 'switchZone' ? dose.key : [])).sort();
    expect(listKeys([...newDoses, ...omittedDoses.new])).toEqual(
      listKeys([...oldDoses, ...omittedDoses.old]),
    );
  });
});
