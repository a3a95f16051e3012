import { buildMedication } from '../../../test/builders';
import { createMedicationValues } from './medicationForm';
import { createMedicationSchema } from './medicationSchema';

const VALID_VALUES = createMedicationValues({
  medication: buildMedication(),
  slots: [],
  remainingAmount: null,
  hasBegun: false,
  today: '2027-01-10',
});
const [time] = VALID_VALUES.times;

const validate = fields => {
  const values = { ...VALID_VALUES, ...fields };
  return createMedicationSchema(values, '2027-01-10').validate(values);
};

test.each([
  [{ name: '  ' }, 'Enter the medication’s name.'],
  [{ name: 'a'.repeat(81) }, 'Use 80 characters or fewer.'],
  [{ strength: '1,000' }, 'can be read two ways'],
  [{ strength: '.' }, 'Enter a number'],
  [{ strength: '' }, 'Enter an amount.'],
  [{ times: [{ ...time, amount: '0' }] }, 'Enter an amount above 0.'],
  [{ times: [] }, 'Add at least one time.'],
  [{ times: [time, time] }, 'This time is listed twice.'],
  [{ repeatMode: 'weekdays' }, 'Choose at least one day.'],
  [{ repeatMode: 'interval', intervalDays: '1.5' }, 'Enter a whole number from 2 to 365.'],
  [{ startDate: '2027-01-11' }, 'Choose 10 Jan 2027 or earlier.'],
  [{ endDate: '2026-12-31' }, 'can’t be before the start date'],
  [{ expiryDate: '2300-01-01' }, 'Choose a year from 1900 to 2200.'],
  [{ articleUrl: 'http://example.com' }, 'starts with https://'],
])('rejects %j', async (fields, message) => {
  await expect(validate(fields)).rejects.toThrow(message);
});

test.each([
  { name: '💊'.repeat(80) },
  { category: 'as_needed', strength: '' },
  { unit: 'mg', concentration: 'hidden' },
  { supply: '0' },
  { articleUrl: 'https://example.com/leaflet' },
])('accepts %j', async fields => {
  await expect(validate(fields)).resolves.toMatchObject(fields);
});
