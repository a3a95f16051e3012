import { buildMedication, parseLocalTime, TIMEZONE } from '../../test/builders';
import { type MedicationNoticeInput, planMedicationNotices } from './reminderNotices';

const createNotices = (input: Partial<MedicationNoticeInput>) =>
  planMedicationNotices({
    medications: [],
    supplies: [],
    previousTimes: {},
    now: parseLocalTime('2027-01-10 12:00'),
    timezone: TIMEZONE,
    ...input,
  });

const medication = buildMedication({ supplyCountedAt: '2027-01-01T00:00:00.000Z' });
const buildSupply = (runOutDate: string, owner = medication) => ({
  medication: owner,
  runOutDate,
  remainingAmount: 0,
  daysLeft: 0,
});

test.each([
  ['a week ahead', '2027-01-25', '2027-01-18 10:00'],
  ['the next morning when less than a week is left', '2027-01-13', '2027-01-11 10:00'],
])('plans a refill notice %s', (_name, runOutDate, expectedTime) => {
  expect(createNotices({ supplies: [buildSupply(runOutDate)] })).toMatchObject([
    { kind: 'refill', at: parseLocalTime(expectedTime) },
  ]);
});

describe('after a refill notice has fired', () => {
  const [{ id }] = createNotices({ supplies: [buildSupply('2027-01-17')] });
  const previousTimes = { [id]: parseLocalTime('2027-01-10 10:00') };

  test('does not repeat it when the run-out date moves', () => {
    const notices = createNotices({ supplies: [buildSupply('2027-01-19')], previousTimes });

    expect(notices).toMatchObject([{ at: previousTimes[id] }]);
  });

  test('plans another for a new supply count', () => {
    const recounted = { ...medication, supplyCountedAt: '2027-01-10T11:00:00.000Z' };

    const notices = createNotices({
      supplies: [buildSupply('2027-02-10', recounted)],
      previousTimes,
    });

    expect(notices).toMatchObject([{ at: parseLocalTime('2027-02-03 10:00') }]);
  });
});

test.each([
  [
    '2027-03-31',
    [
      ['expiring', '2027-03-01 10:00'],
      ['expired', '2027-03-31 10:00'],
    ],
  ],
  ['2026-12-01', [['expired', '2027-01-11 10:00']]],
])('plans the notices of an emergency medication that expires on %s', (expiryDate, expected) => {
  const medications = [buildMedication({ category: 'emergency', expiryDate })];

  expect(createNotices({ medications })).toMatchObject(
    expected.map(([kind, time]) => ({ kind, at: parseLocalTime(time) })),
  );
});

test('plans no expiry notice for an archived medication', () => {
  const fields = { category: 'emergency', expiryDate: '2027-03-31', archived: true } as const;

  expect(createNotices({ medications: [buildMedication(fields)] })).toEqual([]);
});

test('plans at most four pending notices', () => {
  const supplies = Array.from({ length: 6 }, () => buildSupply('2027-02-01', buildMedication()));

  expect(createNotices({ supplies })).toHaveLength(4);
});
