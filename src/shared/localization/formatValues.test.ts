import { formatAmount, formatDuration } from './formatValues';

test.each([
  [750, 'mg', null, '750 mg'],
  [2, 'mL', 5, '2 mL = 10 mg'],
  [0.7, 'mL', 0.1, '0.7 mL = 0.07 mg'],
  [1, 'tablet', null, '1 tablet'],
  [1.5, 'tablet', null, '1.5 tablets'],
  [1, null, null, '1 dose'],
  [1, '$t(appName)', null, '1 $t(appName)'],
])('writes %d %s with concentration %s as "%s"', (amount, unit, concentrationMgPerMl, expected) => {
  expect(formatAmount(amount, { unit, concentrationMgPerMl })).toBe(expected);
});

test.each([
  [0, '0 s'],
  [59.6, '1 min'],
  [102, '1 min 42 s'],
  [7500, '2 h 5 min'],
])('writes %d seconds as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
