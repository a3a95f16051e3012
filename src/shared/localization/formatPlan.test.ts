import { buildMedication, buildSlot } from '../../../test/builders';
import { formatDailyAmount, formatDosage, formatDoseChange, formatRegimen } from './formatPlan';

const medication = buildMedication();
const buildRegimen = (amounts, fields = {}) =>
  amounts.map((doseAmount, index) =>
    buildSlot(medication, { doseAmount, timeOfDay: ['08:00', '20:00', '23:00'][index], ...fields }),
  );

test.each([
  [[500, 750], {}, '500 mg at 08:00 · 750 mg at 20:00'],
  [[100, 100], {}, '100 mg at 08:00 and 20:00'],
  [[25], { intervalDays: 2 }, '25 mg at 08:00, every other day'],
  [[25], { weekdays: [4, 1] }, '25 mg at 08:00, on Mon and Thu'],
])('formats the regimen %j %j', (amounts, fields, expected) => {
  expect(formatRegimen(buildRegimen(amounts, fields), medication)).toBe(expected);
});

test.each([
  [[100], {}, '100 mg once a day'],
  [[100, 100], {}, '100 mg twice a day'],
  [[50, 50, 50], {}, '50 mg 3 times a day'],
  [[500, 750], {}, '500 mg + 750 mg a day'],
  [[25], { intervalDays: 3 }, '25 mg, every 3 days'],
])('formats the dosage %j %j', (amounts, fields, expected) => {
  expect(formatDosage(buildRegimen(amounts, fields), medication)).toBe(expected);
});

test('does not call an every-other-day total a daily one', () => {
  const regimen = buildRegimen([25, 25], { intervalDays: 2 });

  expect(formatDailyAmount(regimen, medication)).toBe('50 mg, every other day');
});

test.each([
  ['change', [75, 75], [100, 100], 'Lamotrigine to 200 mg a day'],
  ['change', [200], [100, 100], 'Lamotrigine to 100 mg twice a day'],
  ['stop', [200], [], 'Lamotrigine stopped'],
] as const)('formats a %s from %j to %j', (kind, before, after, expected) => {
  const regimens = { before: buildRegimen(before), after: buildRegimen(after) };

  expect(formatDoseChange({ medication, kind, date: '2027-01-10', ...regimens })).toBe(expected);
});
