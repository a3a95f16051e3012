import { buildProfile } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { readProfile } from '../../shared/database/diaryQueries';
import { actionPlanSchema, readActionPlan, saveActionPlan, toPhoneUrl } from './actionPlan';

const values = {
  actionPlan: 'Stay with me.',
  emergencyContactName: 'Alex',
  emergencyContactPhone: '+44 7700 900123',
  emergencyNumber: '112',
  threshold: { minutes: '3', seconds: '30' },
};

test('reads back what was saved', async () => {
  const { database, clock } = await createTestDevice();

  await saveActionPlan(database, clock, values);

  expect(await database.read(readActionPlan)).toEqual(values);
});

test('changes no other profile field', async () => {
  const otherFields = { displayName: 'Robin', diagnosis: 'Focal epilepsy', timezone: 'Asia/Tokyo' };
  const { database, clock } = await createTestDevice({ profiles: [buildProfile(otherFields)] });

  await saveActionPlan(database, clock, values);

  expect(await database.read(readProfile)).toMatchObject(otherFields);
});

test('keeps the plan that another phone saved when only the contact changes', async () => {
  const profiles = [buildProfile({ actionPlan: 'Give 2 mL at 5 minutes.' })];
  const { database, clock } = await createTestDevice({ profiles });

  await saveActionPlan(database, clock, { emergencyContactName: 'Alex' });

  expect(await database.read(readProfile)).toMatchObject({ actionPlan: 'Give 2 mL at 5 minutes.' });
});

test.each([
  [{ threshold: { minutes: '', seconds: '' } }, /30 s to 1 h/],
  [{ threshold: { minutes: '', seconds: '29' } }, /30 s to 1 h/],
  [{ threshold: { minutes: '60', seconds: '1' } }, /30 s to 1 h/],
  [{ emergencyContactPhone: '020 7946 0000 ext 4' }, /as you would dial it/],
  [{ emergencyNumber: '+' }, /as you would dial it/],
])('rejects %j', async (changes, expectedMessage) => {
  await expect(actionPlanSchema.validate({ ...values, ...changes })).rejects.toThrow(
    expectedMessage,
  );
});

test.each([
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(202) 555-0100', 'tel:2025550100'],
  ['', 'tel:'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(toPhoneUrl(phone)).toBe(expectedUrl);
});
