import { sumBy } from '../collections';
import type { CheckIn } from '../records';
import { getSeizureDates, type Period } from './period';

/** `mean` is null when `dayCount`, the number of check-ins with a mood, is 0. */
export type MoodAverage = { dayCount: number; mean: number | null };

export type MoodComparison = { seizureDays: MoodAverage; otherDays: MoodAverage };

const averageMood = (checkIns: CheckIn[]): MoodAverage => {
  const moods = checkIns.map(checkIn => checkIn.mood).filter(mood => mood !== null);
  const dayCount = moods.length;
  return { dayCount, mean: dayCount === 0 ? null : sumBy(moods, mood => mood) / dayCount };
};

export const compareMood = (period: Period): MoodComparison => {
  const seizureDates = getSeizureDates(period);
  return {
    seizureDays: averageMood(period.checkIns.filter(checkIn => seizureDates.has(checkIn.date))),
    otherDays: averageMood(period.checkIns.filter(checkIn => !seizureDates.has(checkIn.date))),
  };
};
