import { buildDoseLog, buildMedication, buildSlot } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { listSupplies } from '../../domain/supply';
import { readSupplyRecords } from './supplyQueries';

const TODAY = '2027-01-10';
const medication = buildMedication({
  supplyAmount: 1000,
  supplyCountedAt: '2027-01-08T12:00:00.000Z',
});
const slot = buildSlot(medication, { timeOfDay: '20:00' });

const readSupply = async records => {
  const { database, clock } = await createTestDevice({
    medications: [medication],
    schedule_slots: [slot],
    ...records,
  });
  const supplyRecords = await database.read(reader => readSupplyRecords(reader, TODAY));
  return listSupplies(supplyRecords, clock.getTime(), TODAY)[0];
};

test('subtracts only the doses taken since the count', async () => {
  const dose_logs = [
    buildDoseLog(slot, '2027-01-07'),
    buildDoseLog(slot, '2027-01-08'),
    buildDoseLog(slot, '2027-01-09', { status: 'skipped' }),
  ];

  expect(await readSupply({ dose_logs })).toMatchObject({ remainingAmount: 900, daysLeft: 9 });
});

test('counts a dose that two phones marked once', async () => {
  const dose_logs = [buildDoseLog(slot, '2027-01-09'), buildDoseLog(slot, '2027-01-09')];

  expect((await readSupply({ dose_logs })).remainingAmount).toBe(900);
});

test('counts each unscheduled dose of one day', async () => {
  const dose_logs = [1, 2].map(() => buildDoseLog(slot, '2027-01-09', { seriesId: null }));

  expect((await readSupply({ dose_logs })).remainingAmount).toBe(800);
});

test('follows a planned step to the run-out date', async () => {
  const step = buildSlot(medication, {
    seriesId: slot.seriesId,
    startDate: '2027-01-12',
    doseAmount: 400,
  });

  expect((await readSupply({ schedule_slots: [slot, step] })).runOutDate).toBe('2027-01-14');
});

test('covers fractional doses exactly', async () => {
  const supply = await readSupply({
    medications: [{ ...medication, supplyAmount: 0.3 }],
    schedule_slots: [{ ...slot, doseAmount: 0.1 }],
  });

  expect(supply.daysLeft).toBe(3);
});
