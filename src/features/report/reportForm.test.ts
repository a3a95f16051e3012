import { createReportSchema, getDefaultValues, toReportOptions } from './reportForm';
import { REPORT_SECTIONS } from './reportOptions';

const TODAY = '2027-01-10';

const validateValues = fields =>
  createReportSchema(TODAY).validate({ ...getDefaultValues(TODAY), dayCount: null, ...fields });

test.each([
  ['2027-01-05', '2027-01-04', 'The end date is before the start date'],
  ['2027-01-05', '2027-01-11', 'That date is in the future'],
  ['2010-01-01', TODAY, 'A report can cover up to 10 years'],
])('rejects the range %s to %s', async (from, to, expectedMessage) => {
  await expect(validateValues({ from, to })).rejects.toThrow(expectedMessage);
});

test('accepts a range of only today', async () => {
  await expect(validateValues({ from: TODAY, to: TODAY })).resolves.toMatchObject({ to: TODAY });
});

test('ignores invalid custom dates when a preset is selected', async () => {
  const values = await validateValues({ dayCount: 30, from: '2028-01-01', to: '2020-01-01' });

  expect(toReportOptions(values, TODAY).range).toEqual({ from: '2026-12-12', to: TODAY });
});

test('rejects a selection whose only section lacks its parent section', async () => {
  const sections = Object.fromEntries(REPORT_SECTIONS.map(name => [name, name === 'triggers']));

  await expect(validateValues({ sections })).rejects.toThrow('Turn on at least one section.');
});
