import {
  buildDoseLog,
  buildMedication,
  buildPlan,
  buildSlot,
  parseLocalTime,
} from '../../../test/builders';
import { buildPeriod } from '../../../test/buildPeriod';
import { addDays } from '../dates';
import type { DoseLog, DoseLogStatus } from '../records';
import { measureAdherence, measureAdherenceByMedication } from './adherence';
import { listPeriodDoses } from './period';

const plan = buildPlan({});
const [slot] = plan.slots;

/** One log a day from 1 January. */
const buildLogs = (takenCount: number, ...laterStatuses: DoseLogStatus[]) =>
  [...Array<DoseLogStatus>(takenCount).fill('taken'), ...laterStatuses].map((status, index) =>
    buildDoseLog(slot, addDays('2027-01-01', index), { status }),
  );

const measure = (doseLogs: DoseLog[], now: string) => {
  const range = { from: '2027-01-01', to: now.slice(0, 10) };
  return measureAdherence(
    listPeriodDoses(buildPeriod({ plan, doseLogs, range }), parseLocalTime(now)),
  );
};

test('is 80% for 8 taken, 1 skipped and 1 untouched dose', () => {
  expect(measure(buildLogs(8, 'skipped'), '2027-01-10 12:00')).toEqual({
    takenCount: 8,
    skippedCount: 1,
    missedCount: 1,
    doseCount: 10,
    percent: 80,
  });
});

test('rises to 90% when the missed dose is changed to taken', () => {
  expect(measure(buildLogs(8, 'skipped', 'taken'), '2027-01-10 12:00').percent).toBe(90);
});

test('leaves out an open dose', () => {
  expect(measure(buildLogs(2), '2027-01-03 10:59')).toMatchObject({ doseCount: 2, percent: 100 });
});

test('leaves out unscheduled doses', () => {
  const doseLogs = [buildDoseLog(slot, '2027-01-01', { seriesId: null, slotId: null })];

  expect(measure(doseLogs, '2027-01-01 12:00').percent).toBe(0);
});

test('counts a dose once when two phones marked it', () => {
  expect(measure([...buildLogs(1), ...buildLogs(1)], '2027-01-02 12:00').percent).toBe(50);
});

test('does not round up to 100% when a dose was missed', () => {
  expect(measure(buildLogs(364), '2027-12-31 12:00').percent).toBe(99);
});

test('has no percent without a closed dose', () => {
  expect(measure([], '2027-01-01 07:00').percent).toBeNull();
});

test('measures each medication, in order of name', () => {
  const medication = buildMedication({ name: 'clobazam' });
  const period = buildPeriod({
    plan: {
      medications: [...plan.medications, medication],
      slots: [slot, buildSlot(medication)],
      stops: [],
    },
    doseLogs: buildLogs(2),
  });

  const results = measureAdherenceByMedication(
    listPeriodDoses(period, parseLocalTime('2027-01-02 12:00')),
  );

  expect(results.map(result => [result.medication.name, result.percent])).toEqual([
    ['clobazam', 0],
    ['Lamotrigine', 100],
  ]);
});
