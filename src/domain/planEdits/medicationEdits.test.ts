import { buildDoseLog, buildPlan } from '../../../test/builders';
import {
  createContext,
  createTime,
  describeDoses,
  editMedication,
  takeDose,
} from '../../../test/planEditing';
import { listDoseChanges } from '../doseChanges';
import { listEditableSlots } from './runningSeries';

const EMPTY_PLAN = { medications: [], slots: [], stops: [] };

const changeTime = (plan, context, fields) =>
  editMedication(plan, context, {
    changedTimes: [{ seriesId: plan.slots[0].seriesId, ...fields }],
  });

describe('a new medication', () => {
  const context = createContext('10 15:00');
  const addMedication = edit =>
    editMedication(EMPTY_PLAN, context, {
      addedTimes: [createTime('08:00'), createTime('20:00')],
      ...edit,
    });

  test('creates no missed dose from a backdated start', () => {
    const plan = addMedication({ fields: { startDate: '2019-03-01' } });

    expect(describeDoses(plan, context, 1, 10)).toEqual(['10 20:00 100 due']);
  });

  test('includes today’s earlier doses on request', () => {
    const plan = addMedication({ includesEarlierDoses: true });

    expect(describeDoses(plan, context, 9, 10)).toEqual([
      '10 08:00 100 missed',
      '10 20:00 100 due',
    ]);
  });

  test('is due from its start date to its end date', () => {
    const plan = addMedication({ fields: { startDate: '2027-01-12', endDate: '2027-01-12' } });

    expect(describeDoses(plan, context, 10, 20)).toEqual(['12 08:00 100 due', '12 20:00 100 due']);
  });

  test.each([
    ['2027-01-12', '2027-01-14', '14 08:00 100 due'],
    ['2027-01-14', '2027-01-10', '10 20:00 100 due'],
    ['2027-01-10', '2027-01-14', '14 08:00 100 due'],
  ])(
    'moves its first dose when the start changes from %s to %s',
    (oldDate, startDate, expected) => {
      const plan = editMedication(addMedication({ fields: { startDate: oldDate } }), context, {
        fields: { startDate },
      });

      expect(describeDoses(plan, context, 1, 20)[0]).toBe(expected);
    },
  );
});

describe('changing a time or an amount', () => {
  test('moves today’s open dose', () => {
    const context = createContext('10 15:00');

    const plan = changeTime(buildPlan({ timeOfDay: '16:00' }), context, { timeOfDay: '17:50' });

    expect(describeDoses(plan, context, 9, 10)).toEqual([
      '09 16:00 100 missed',
      '10 17:50 100 due',
    ]);
  });

  test('adds no second dose when today’s is taken', () => {
    const oldPlan = buildPlan({ timeOfDay: '16:00' });
    const context = createContext('10 15:00', takeDose(oldPlan, 0, 10));

    const plan = changeTime(oldPlan, context, { timeOfDay: '17:50' });

    expect(describeDoses(plan, context, 10, 11)).toEqual([
      '10 16:00 100 taken',
      '11 17:50 100 due',
    ]);
  });

  test.each([
    ['is missed', '08:00', '18:00', ['10 08:00 100 missed', '11 18:00 100 due']],
    ['would become missed', '18:00', '08:00', ['10 18:00 100 due', '11 08:00 100 due']],
  ])('starts tomorrow when today’s dose %s', (_name, oldTime, timeOfDay, expected) => {
    const context = createContext('10 15:00');

    const plan = changeTime(buildPlan({ timeOfDay: oldTime }), context, { timeOfDay });

    expect(describeDoses(plan, context, 10, 11)).toEqual(expected);
  });

  test('shows an edit that starts tomorrow when the form reopens', () => {
    const context = createContext('10 15:00');

    const plan = changeTime(buildPlan({}), context, { timeOfDay: '09:00', doseAmount: 150 });

    expect(listEditableSlots(plan, plan.medications[0].id, context)).toMatchObject([
      { timeOfDay: '09:00', doseAmount: 150 },
    ]);
  });

  test('keeps earlier amounts and makes one dose change', () => {
    const context = createContext('15 07:00');

    const plan = changeTime(buildPlan({ doseAmount: 25 }), context, { doseAmount: 50 });

    expect(describeDoses(plan, context, 14, 15)).toEqual(['14 08:00 25 missed', '15 08:00 50 due']);
    expect(listDoseChanges(plan).map(change => change.kind)).toEqual(['start', 'change']);
  });

  test('keeps a taken dose through a rename', () => {
    const oldPlan = buildPlan({});
    const context = createContext('10 09:00', takeDose(oldPlan, 0, 10));

    const plan = editMedication(oldPlan, context, { fields: { name: 'Lamictal' } });

    expect(plan.slots).toEqual(oldPlan.slots);
    expect(describeDoses(plan, context, 10)).toEqual(['10 08:00 100 taken']);
  });
});

describe('removing and adding a time', () => {
  test('adds no second dose after a taken one', () => {
    const oldPlan = buildPlan({});
    const context = createContext('10 08:30', takeDose(oldPlan, 0, 10));

    const plan = editMedication(oldPlan, context, {
      removedSeriesIds: [oldPlan.slots[0].seriesId],
      addedTimes: [createTime('09:00')],
    });

    expect(describeDoses(plan, context, 10, 11)).toEqual([
      '10 08:00 100 taken',
      '11 09:00 100 due',
    ]);
  });

  test('gives a stopped series to the nearest added time', () => {
    const oldPlan = buildPlan({});
    const context = createContext('10 08:30', takeDose(oldPlan, 0, 10));

    const plan = editMedication(oldPlan, context, {
      removedSeriesIds: [oldPlan.slots[0].seriesId],
      addedTimes: [createTime('20:00'), createTime('09:00')],
    });

    expect(describeDoses(plan, context, 10)).toEqual(['10 08:00 100 taken', '10 20:00 100 due']);
  });

  test('does not bring back the old time of a series that stopped days ago', () => {
    const oldPlan = buildPlan({ timeOfDay: '20:00' }, { timeOfDay: '22:00' });
    const stoppedPlan = editMedication(oldPlan, createContext('05 12:00'), {
      removedSeriesIds: [oldPlan.slots[0].seriesId],
    });
    const context = createContext('10 15:00');

    const plan = editMedication(stoppedPlan, context, { addedTimes: [createTime('08:00', 50)] });

    expect(describeDoses(plan, context, 10, 11)).toEqual([
      '10 22:00 100 due',
      '11 08:00 50 due',
      '11 22:00 100 due',
    ]);
  });
});

describe('stopping and resuming', () => {
  test.each([{ archived: true }, { category: 'as_needed' as const }, { endDate: '2027-01-09' }])(
    'cancels the open dose and keeps the missed one after %j',
    fields => {
      const context = createContext('10 13:00');

      const plan = editMedication(buildPlan({}, { timeOfDay: '12:00' }), context, { fields });

      expect(describeDoses(plan, context, 10, 12)).toEqual(['10 08:00 100 missed']);
    },
  );

  test('keeps a missed dose that follows a snoozed one', () => {
    const oldPlan = buildPlan({}, { timeOfDay: '09:00' });
    const snooze = buildDoseLog(oldPlan.slots[0], '2027-01-10', {
      status: 'snoozed',
      actedAt: '2027-01-10T12:25:00.000Z',
    });
    const context = createContext('10 12:30', [snooze]);

    const plan = editMedication(oldPlan, context, { fields: { archived: true } });

    expect(describeDoses(plan, context, 10)).toContain('10 09:00 100 missed');
  });

  test('leaves no further dose when one phone archives and another changes the time', () => {
    const oldPlan = buildPlan({});
    const context = createContext('10 07:00');

    const { medications, stops } = editMedication(oldPlan, context, { fields: { archived: true } });
    const { slots } = changeTime(oldPlan, context, { timeOfDay: '09:00' });

    expect(describeDoses({ medications, slots, stops }, context, 10, 20)).toEqual([]);
  });

  test('creates no missed dose when an ended course is extended', () => {
    const endedPlan = editMedication(buildPlan({}), createContext('05 12:00'), {
      fields: { endDate: '2027-01-10' },
    });
    const context = createContext('15 07:00');

    const plan = editMedication(endedPlan, context, { fields: { endDate: null } });

    expect(describeDoses(plan, context, 10, 15)).toEqual([
      '10 08:00 100 missed',
      '15 08:00 100 due',
    ]);
  });

  test('brings back the open dose when an archive is undone at once', () => {
    const archivedPlan = editMedication(buildPlan({}), createContext('10 08:30'), {
      fields: { archived: true },
    });
    const context = createContext('10 08:35');

    const plan = editMedication(archivedPlan, context, { fields: { archived: false } });

    expect(describeDoses(plan, context, 10)).toEqual(['10 08:00 100 due']);
  });

  test('keeps the end date through an archive and a restore', () => {
    const archivedPlan = editMedication(buildPlan({}), createContext('05 12:00'), {
      fields: { endDate: '2027-01-11', archived: true },
    });
    const context = createContext('10 12:00');

    const plan = editMedication(archivedPlan, context, { fields: { archived: false } });

    expect(describeDoses(plan, context, 6, 20)).toEqual(['11 08:00 100 due']);
  });
});
