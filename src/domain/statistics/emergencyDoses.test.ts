import { buildDoseLog, buildMedication, buildSlot } from '../../../test/builders';
import { buildPeriod, buildSeizure } from '../../../test/buildPeriod';
import type { DoseLog, MedicationCategory } from '../records';
import { listEmergencyDoses } from './emergencyDoses';

const event = buildSeizure('2027-01-03 10:00');

const listDoses = (category: MedicationCategory, logFields: Partial<DoseLog>) => {
  const medication = buildMedication({ category });
  return listEmergencyDoses(
    buildPeriod({
      plan: { medications: [medication], slots: [], stops: [] },
      events: [event],
      doseLogs: [buildDoseLog(buildSlot(medication), '2027-01-03', logFields)],
    }),
  );
};

test('lists an emergency dose that has no event', () => {
  expect(listDoses('emergency', { seriesId: null })).toMatchObject([{ event: null }]);
});

test('lists the dose of an event after its medication changed category', () => {
  expect(listDoses('as_needed', { seriesId: null, eventId: event.id })).toMatchObject([{ event }]);
});

test('leaves out an as-needed dose', () => {
  expect(listDoses('as_needed', { seriesId: null })).toEqual([]);
});

test('leaves out the scheduled doses of a medication that is now for emergencies', () => {
  expect(listDoses('emergency', {})).toEqual([]);
});
