import { buildSeizure } from '../../../test/buildPeriod';
import { findClusteredEventIds, findClusters } from './clusters';

test.each([
  ['two seizures', ['03 10:00', '03 11:00'], []],
  ['three seizures across midnight', ['03 22:00', '04 01:00', '04 09:00'], [3]],
  ['three seizures in exactly 24 hours', ['03 10:00', '03 20:00', '04 10:00'], [3]],
  ['three seizures in over 24 hours', ['03 10:00', '03 20:00', '04 10:01'], []],
  ['overlapping runs', ['03 10:00', '03 20:00', '04 06:00', '04 16:00'], [4]],
  [
    'separate runs',
    ['03 10:00', '03 11:00', '03 12:00', '08 10:00', '08 11:00', '08 12:00'],
    [3, 3],
  ],
  ['unsorted events', ['04 09:00', '09 09:00', '03 22:00', '04 01:00'], [3]],
])('finds the clusters of %s', (_name, times, expectedCounts) => {
  const clusters = findClusters(times.map(time => buildSeizure(`2027-01-${time}`)));

  expect(clusters.map(cluster => cluster.seizureCount)).toEqual(expectedCounts);
});

test('finds a cluster in one entry of three seizures', () => {
  const event = buildSeizure('2027-01-03 10:00', { seizureCount: 3 });

  const eventIds = findClusteredEventIds([event, buildSeizure('2027-01-05 10:00')]);

  expect([...eventIds]).toEqual([event.id]);
});

test('does not count auras', () => {
  const events = [
    buildSeizure('2027-01-03 10:00', { seizureCount: 2 }),
    buildSeizure('2027-01-03 11:00', { kind: 'aura' }),
  ];

  expect(findClusters(events)).toEqual([]);
});
