import { buildPlan, buildSlot } from '../../test/builders';
import { findReplacedAmount, isAddedDose } from './doseAnnouncements';
import { listScheduledDoses } from './schedule';

test('finds the replaced amount only on the first dose after a step', () => {
  const fields = { intervalDays: 2, anchorDate: '2027-01-10' };
  const plan = buildPlan({ ...fields, startDate: '2027-01-10', doseAmount: 25 });
  const { seriesId } = plan.slots[0];
  const step = buildSlot(plan.medications[0], {
    ...fields,
    seriesId,
    startDate: '2027-01-13',
    doseAmount: 50,
  });
  const slots = [...plan.slots, step];

  const doses = listScheduledDoses({ ...plan, slots }, { from: '2027-01-10', to: '2027-01-16' });

  expect(doses.map(dose => findReplacedAmount(slots, dose))).toEqual([null, null, 25, null]);
});

test.each([
  ['2027-01-01', [true, false, false, false]],
  ['2027-01-10', [false, false, false, false]],
])(
  'with evening doses from %s and morning doses from the 11th, finds the added ones %j',
  (startDate, expected) => {
    const plan = buildPlan(
      { timeOfDay: '20:00', startDate },
      { timeOfDay: '08:00', startDate: '2027-01-11' },
    );

    const doses = listScheduledDoses(plan, { from: '2027-01-11', to: '2027-01-12' });

    expect(doses.map(dose => isAddedDose(plan, dose))).toEqual(expected);
  },
);
