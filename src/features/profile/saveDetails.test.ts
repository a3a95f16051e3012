import { buildProfile } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { readProfile } from '../../shared/database/diaryQueries';
import { createDetailsSchema, toDetailsValues } from './profileForms';
import { saveDetails } from './saveDetails';

const profile = buildProfile({ diagnosis: 'Focal', phone: '07700 900123', actionPlan: 'Call Dad' });

test('keeps the fields that are not changed', async () => {
  const { database, clock } = await createTestDevice({ profiles: [profile] });

  await saveDetails(database, clock, { displayName: 'Samira' });

  expect(await database.read(readProfile)).toEqual({
    ...profile,
    displayName: 'Samira',
    updatedAt: expect.any(String),
  });
});

test('stores a cleared field as null', async () => {
  const { database, clock } = await createTestDevice({ profiles: [profile] });

  await saveDetails(database, clock, { diagnosis: '', phone: '' });

  expect(await database.read(readProfile)).toMatchObject({ diagnosis: null, phone: null });
});

test.each([
  [{ dateOfBirth: '2027-01-11' }, 'between 1900 and today'],
  [{ dateOfBirth: '1899-12-31' }, 'between 1900 and today'],
  [{ phone: 'call me' }, 'as you would dial it'],
  [{ displayName: 'x'.repeat(81) }, '80 characters or fewer'],
])('rejects %j', (changes, expectedMessage) => {
  const values = { ...toDetailsValues(profile), ...changes };

  expect(() => createDetailsSchema('2027-01-10').validateSync(values)).toThrow(expectedMessage);
});
