import { buildMedication } from '../../../test/builders';
import type { DoseChange } from '../doseChanges';
import { getAxisStep, listChangeMarkers } from './chartLayout';
import { countByWeek } from './weeks';

const weeks = countByWeek([], () => 0, { from: '2027-01-04', to: '2027-01-31' }, 1);

const buildChange = (date: string): DoseChange => ({
  medication: buildMedication(),
  kind: 'stop',
  date,
  before: [],
  after: [],
});

test.each([
  [0, 1],
  [2, 1],
  [3, 2],
  [21, 15],
  [210, 150],
])('reaches a count of %i with two steps of %i', (maxCount, expectedStep) => {
  expect(getAxisStep(maxCount)).toBe(expectedStep);
});

test('positions a marker at the date of its change', () => {
  expect(listChangeMarkers(weeks, [buildChange('2027-01-18')])[0].fractions).toEqual([0.5]);
});

test('gives changes that are close together one marker', () => {
  const changes = ['2027-01-11', '2027-01-12', '2027-01-18'].map(buildChange);

  expect(listChangeMarkers(weeks, changes).map(marker => marker.changes.length)).toEqual([2, 1]);
});
