import { buildDoseLog, buildPlan } from '../../../test/builders';
import { createContext, describeDoses, editMedication } from '../../../test/planEditing';
import { HOUR_MS, toInstant, toTime } from '../dates';
import { listDoses } from '../doses';
import { listNextDoses } from './nextDoses';
import { findHomeTimezone, switchTimezone } from './travel';

const NEW_YORK = 'America/New_York';
const LONDON = 'Europe/London';

describe('a flight from New York to London', () => {
  const plan = buildPlan(
    ...['08:00', '20:00'].map(timeOfDay => ({ timeOfDay, timezone: NEW_YORK })),
  );
  const logs = plan.slots.map(slot => buildDoseLog(slot, '2027-06-10'));
  const context = { now: toTime('2027-06-11T06:00Z'), timezone: LONDON, logs };

  const describeNextDose = chosenPlan => {
    const [{ dose, gapMs }] = listNextDoses(chosenPlan, context)[0].doses;
    return [toInstant(dose.scheduledTime), gapMs / HOUR_MS];
  };

  test('finds that the reminders follow New York', () => {
    expect(findHomeTimezone(plan, LONDON, context.now)).toBe(NEW_YORK);
  });

  test('puts the next dose 7 hours after the last in local time', () => {
    expect(describeNextDose(switchTimezone(plan, LONDON, context))).toEqual([
      '2027-06-11T07:00:00.000Z',
      7,
    ]);
  });

  test('puts the next dose 12 hours after the last in home time', () => {
    expect(describeNextDose(plan)).toEqual(['2027-06-11T12:00:00.000Z', 12]);
  });

  test('invents no missed dose when the switch comes late', () => {
    const now = toTime('2027-06-11T11:00Z');

    const switchedPlan = switchTimezone(plan, LONDON, { ...context, now });

    const doses = listDoses(switchedPlan, logs, { from: '2027-06-10', to: '2027-06-11' }, now);
    expect(doses.map(dose => dose.status)).toEqual(['taken', 'taken', 'due', 'due']);
  });
});

test.each([NEW_YORK, 'Asia/Tokyo'])('ends a course on the same dose after a switch to %s', zone => {
  const context = createContext('10 07:00');
  const plan = editMedication(buildPlan({}, { timeOfDay: '20:00' }), context, {
    fields: { endDate: '2027-01-14' },
  });

  const doses = describeDoses(switchTimezone(plan, zone, context), context, 14, 16);

  expect(doses).toEqual(['14 08:00 100 due', '14 20:00 100 due']);
});

test.each([
  ['Asia/Kolkata', 'Asia/Calcutta', null],
  ['Europe/Berlin', 'Europe/Paris', null],
  [LONDON, 'Africa/Accra', LONDON],
  ['Pacific/Honolulu', 'Pacific/Kiritimati', 'Pacific/Honolulu'],
])('compares reminders in %s with a phone in %s', (timezone, phoneTimezone, expected) => {
  const { now } = createContext('10 12:00');

  expect(findHomeTimezone(buildPlan({ timezone }), phoneTimezone, now)).toBe(expected);
});

test('adds no dose after the end date when the switch comes on the last evening', () => {
  const context = createContext('10 19:00');
  const plan = editMedication(buildPlan({ timeOfDay: '06:00' }, { timeOfDay: '20:00' }), context, {
    fields: { endDate: '2027-01-10' },
  });

  const switchedPlan = switchTimezone(plan, 'Australia/Lord_Howe', context);

  expect(describeDoses(switchedPlan, context, 10, 12)).toEqual([
    '10 06:00 100 missed',
    '10 20:00 100 due',
  ]);
});

test('finds no home zone when every medication is archived', () => {
  const context = createContext('10 12:00');
  const plan = editMedication(buildPlan({}), context, { fields: { archived: true } });

  expect(findHomeTimezone(plan, NEW_YORK, context.now)).toBeNull();
});
