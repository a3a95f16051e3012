import { buildPeriod, buildSeizure, buildTally } from '../../../test/buildPeriod';
import { countAuras, summarizeSeizureTypes } from './seizureTypes';

const period = buildPeriod({
  events: [
    buildSeizure('2027-01-02 10:00'),
    buildSeizure('2027-01-03 03:00', {
      seizureType: 'tonic',
      seizureCount: 2,
      durationSec: 10,
      isDuringSleep: true,
    }),
    buildSeizure('2027-01-09 10:00', { seizureType: 'tonic', durationSec: 30 }),
    buildSeizure('2027-01-12 10:00', { kind: 'aura' }),
  ],
  earlierSeizures: [
    buildTally('2026-11-01', { seizureType: 'spasm' }),
    buildTally('2026-12-20', { seizureType: 'atonic' }),
    buildTally('2026-12-21', { seizureType: 'tonic', seizureCount: 6 }),
  ],
});

test('lists the types of both periods, most frequent first', () => {
  expect(summarizeSeizureTypes(period).map(type => type.seizureType)).toEqual([
    'tonic',
    null,
    'atonic',
  ]);
});

test('summarizes a type from its own seizures', () => {
  expect(summarizeSeizureTypes(period)[0]).toMatchObject({
    current: { seizureCount: 3, per28Days: 3 },
    previous: { per28Days: 6 },
    durations: { medianSec: 20, longestSec: 30 },
    fromSleepCount: 2,
    lastDate: '2027-01-09',
  });
});

test('counts auras separately', () => {
  expect(countAuras(period)).toBe(1);
});
