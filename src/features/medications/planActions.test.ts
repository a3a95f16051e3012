import { buildDoseLog, buildMedication, buildSlot } from '../../../test/builders';
import { createTime } from '../../../test/planEditing';
import { createTestDevice } from '../../../test/testDevice';
import { createRandomId } from '../../domain/recordIds';
import { readPlan, readProfile } from '../../shared/database/diaryQueries';
import { pendingChanges } from '../../shared/database/schema';
import { createMedicationValues, toMedicationEdit } from './medicationForm';
import { saveMedication, switchToPhoneTimezone } from './planActions';

const medication = buildMedication();
const medicationId = medication.id;
const slot = buildSlot(medication, { timeOfDay: '20:00' });
const RECORDS = { medications: [medication], schedule_slots: [slot] };

const openForm = ({ medications, slots }) =>
  createMedicationValues({
    medication: medications[0],
    slots,
    remainingAmount: medications[0].supplyAmount,
    hasBegun: true,
    today: '2027-01-10',
  });

const toEdit = (initialValues, values) =>
  toMedicationEdit({ medicationId, isNew: false }, initialValues, { ...initialValues, ...values });

const readPendingTables = async database =>
  (await database.read(({ orm }) => orm.select().from(pendingChanges))).map(row => row.tableName);

const initialValues = openForm({ medications: [medication], slots: [slot] });
const movedTimes = [{ ...initialValues.times[0], timeOfDay: '21:00' }];

test('keeps what another phone changed while the form was open', async () => {
  const { database, clock } = await createTestDevice({
    medications: [{ ...medication, name: 'Lamictal' }],
    schedule_slots: [{ ...slot, doseAmount: 150 }],
  });

  await saveMedication(
    database,
    clock,
    toEdit(initialValues, { strength: '50', times: movedTimes }),
  );

  const plan = await database.read(readPlan);
  expect(plan.medications).toMatchObject([{ name: 'Lamictal', strength: 50 }]);
  expect(plan.slots.at(-1)).toMatchObject({ timeOfDay: '21:00', doseAmount: 150 });
});

test.each([
  ['nothing', {}, []],
  ['a time', { times: movedTimes }, ['schedule_slots']],
  ['the name', { name: 'Lamictal' }, ['medications']],
])('queues only the records affected by a change of %s', async (_name, values, expected) => {
  const { database, clock } = await createTestDevice(RECORDS);

  await saveMedication(database, clock, toEdit(initialValues, values));

  expect(await readPendingTables(database)).toEqual(expected);
});

test('reopens fractional amounts unchanged', async () => {
  const { database, clock } = await createTestDevice({ medications: [medication] });
  const blankValues = openForm({ medications: [medication], slots: [] });

  await saveMedication(
    database,
    clock,
    toEdit(blankValues, { strength: '2,75', supply: '1000.5' }),
  );

  expect(openForm(await database.read(readPlan))).toMatchObject({
    strength: '2.75',
    supply: '1000.5',
    times: [{ amount: '2.75' }],
  });
});

test('dates a supply count at the save', async () => {
  const { database, clock } = await createTestDevice(RECORDS);

  await saveMedication(database, clock, toEdit(initialValues, { supply: '2800' }));

  expect((await database.read(readPlan)).medications[0].supplyCountedAt).toBe(
    '2027-01-10T12:00:00.000Z',
  );
});

test('refuses a new unit once a dose is logged', async () => {
  const { database, clock } = await createTestDevice({
    ...RECORDS,
    dose_logs: [buildDoseLog(slot, '2027-01-09')],
  });

  const result = await saveMedication(database, clock, toEdit(initialValues, { unit: 'mL' }));

  expect(result).toBe('unitFixed');
  expect(await readPendingTables(database)).toEqual([]);
});

describe('on a phone in Tokyo', () => {
  const readZones = async database => ({
    profile: (await database.read(readProfile)).timezone,
    lastSlot: (await database.read(readPlan)).slots.at(-1).timezone,
  });

  test.each([
    ['Asia/Tokyo', 'no other', {}],
    ['Europe/London', 'another', RECORDS],
  ])('schedules in %s when there is %s schedule', async (expected, _name, records) => {
    const { database, clock } = await createTestDevice(records, { timezone: 'Asia/Tokyo' });

    await saveMedication(database, clock, {
      medicationId: createRandomId(),
      fields: { name: 'Lacosamide' },
      addedTimes: [createTime('08:00')],
    });

    expect(await readZones(database)).toEqual({ profile: expected, lastSlot: expected });
  });

  test('switches the profile with the schedule', async () => {
    const { database, clock } = await createTestDevice(RECORDS, { timezone: 'Asia/Tokyo' });

    await switchToPhoneTimezone(database, clock);

    expect(await readZones(database)).toEqual({ profile: 'Asia/Tokyo', lastSlot: 'Asia/Tokyo' });
  });
});
