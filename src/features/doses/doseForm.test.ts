import { parseLocalTime } from '../../../test/builders';
import { createTestServices } from '../../../test/testDevice';
import { createDoseSchema, createDoseValues, type DoseFormValues } from './doseForm';

const SCHEDULED_TIME = parseLocalTime('2027-01-10 08:00');

const validateValues = async (fields: Partial<DoseFormValues>) => {
  const { clock } = await createTestServices({ now: parseLocalTime('2027-01-10 12:00') });
  const values = { ...createDoseValues(SCHEDULED_TIME, 100), ...fields };
  return createDoseSchema(clock, SCHEDULED_TIME).validate(values);
};

test.each([
  [{ actedTime: parseLocalTime('2027-01-10 12:06') }, 'in the future'],
  [{ actedTime: parseLocalTime('2027-01-09 07:59') }, 'more than a day before'],
  [{ amount: '' }, 'Enter an amount'],
  [{ amount: '1,000' }, 'can be read two ways'],
])('rejects %j', async (fields, message) => {
  await expect(validateValues(fields)).rejects.toThrow(message);
});

test('does not check the hidden amount of a skipped dose', async () => {
  await expect(validateValues({ status: 'skipped', amount: '' })).resolves.toMatchObject({
    status: 'skipped',
  });
});
