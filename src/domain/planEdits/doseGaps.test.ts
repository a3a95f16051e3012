import { buildPlan } from '../../../test/builders';
import { createContext, createTime, editMedication, takeDose } from '../../../test/planEditing';
import { HOUR_MS } from '../dates';
import { listUnusualGaps } from './doseGaps';

const plan = buildPlan({ timeOfDay: '08:00' }, { timeOfDay: '20:00' });
const context = createContext('10 09:00', takeDose(plan, 0, 10));

const listGapHours = edit =>
  listUnusualGaps(plan, editMedication(plan, context, edit), '2027-01-10', context).map(gap => [
    gap.gapMs / HOUR_MS,
    gap.usualGapMs / HOUR_MS,
  ]);

test.each([
  ['13:00', [[5, 12]]],
  ['14:00', []],
  ['23:00', []],
])('checks a move of the 20:00 dose to %s', (timeOfDay, expected) => {
  expect(listGapHours({ changedTimes: [{ seriesId: plan.slots[1].seriesId, timeOfDay }] })).toEqual(
    expected,
  );
});

test('reports a gap over 1.5 times the usual one', () => {
  const changedTimes = [{ seriesId: plan.slots[0].seriesId, timeOfDay: '15:00' }];

  expect(listGapHours({ changedTimes })).toEqual([[19, 12]]);
});

test('does not ask about an added time', () => {
  expect(listGapHours({ addedTimes: [createTime('10:00')] })).toEqual([]);
});
