import { buildCheckIn } from '../../../test/builders';
import { buildPeriod, buildSeizure } from '../../../test/buildPeriod';
import { compareMood } from './mood';

test('averages mood on seizure days and on other days', () => {
  const period = buildPeriod({
    events: [buildSeizure('2027-01-02 09:00'), buildSeizure('2027-01-03 09:00', { kind: 'aura' })],
    checkIns: [
      buildCheckIn('2027-01-02', { mood: 2 }),
      buildCheckIn('2027-01-03', { mood: 4 }),
      buildCheckIn('2027-01-04', { mood: 5 }),
    ],
  });

  expect(compareMood(period)).toEqual({
    seizureDays: { dayCount: 1, mean: 2 },
    otherDays: { dayCount: 2, mean: 4.5 },
  });
});

test('leaves out a check-in without a mood', () => {
  const period = buildPeriod({ checkIns: [buildCheckIn('2027-01-02', { mood: null })] });

  expect(compareMood(period).otherDays).toEqual({ dayCount: 0, mean: null });
});
