import { buildPlan, buildSlot, buildStop, parseLocalTime } from '../../test/builders';
import { toInstant } from './dates';
import type { Plan } from './records';
import { listScheduledDoses } from './schedule';

const WEEK = { from: '2027-01-10', to: '2027-01-16' };

const listDays = (plan: Plan) =>
  listScheduledDoses(plan, WEEK).map(dose => Number(dose.localDate.slice(8)));

const listInstants = (plan: Plan, from: string, to: string) =>
  listScheduledDoses(plan, { from, to }).map(dose => toInstant(dose.scheduledTime));

test('moves a dose in the skipped hour forward by the gap', () => {
  const plan = buildPlan({ timeOfDay: '02:30', timezone: 'Europe/Berlin' });

  expect(listInstants(plan, '2027-03-27', '2027-03-29')).toEqual([
    '2027-03-27T01:30:00.000Z',
    '2027-03-28T01:30:00.000Z',
    '2027-03-29T00:30:00.000Z',
  ]);
});

test('lists a dose in the repeated hour once', () => {
  const plan = buildPlan({ timeOfDay: '01:30', timezone: 'America/New_York' });

  expect(listInstants(plan, '2027-11-07', '2027-11-07')).toEqual(['2027-11-07T05:30:00.000Z']);
});

test.each([
  ['its weekdays', { weekdays: [1, 7] }, [10, 11]],
  ['its interval from the anchor', { intervalDays: 3, anchorDate: '2027-01-02' }, [11, 14]],
  ['the dates from its start', { startDate: '2027-01-15' }, [15, 16]],
])('limits a series to %s', (_name, fields, expectedDays) => {
  expect(listDays(buildPlan(fields))).toEqual(expectedDays);
});

test('takes the amount from the version in force', () => {
  const plan = buildPlan({ doseAmount: 25 });
  const { seriesId } = plan.slots[0];
  const step = buildSlot(plan.medications[0], {
    seriesId,
    startDate: '2027-01-15',
    doseAmount: 50,
  });

  const doses = listScheduledDoses({ ...plan, slots: [step, ...plan.slots] }, WEEK);

  expect(doses.map(dose => dose.amount)).toEqual([25, 25, 25, 25, 25, 50, 50]);
});

test('cancels the doses from a stop until its resumption', () => {
  const plan = buildPlan({});
  const stop = buildStop(plan.medications[0], {
    stoppedAt: toInstant(parseLocalTime('2027-01-11 08:00')),
    resumedAt: toInstant(parseLocalTime('2027-01-15 08:00')),
  });

  expect(listDays({ ...plan, stops: [stop] })).toEqual([10, 15, 16]);
});

test('keeps the other series when one is stopped', () => {
  const plan = buildPlan({}, { timeOfDay: '20:00', weekdays: [1] });
  const stop = buildStop(plan.medications[0], { seriesId: plan.slots[0].seriesId });

  expect(listDays({ ...plan, stops: [stop] })).toEqual([11]);
});

test('ignores a slot whose medication has not arrived', () => {
  expect(listDays({ ...buildPlan({}), medications: [] })).toEqual([]);
});
