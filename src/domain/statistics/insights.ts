import { isDoseOpen } from '../doses';
import type { DateRange, SeizureType } from '../records';
import {
  type Adherence,
  measureAdherence,
  measureAdherenceByMedication,
  type MedicationAdherence,
} from './adherence';
import { countSeizuresByDayPart, type DayPartCount } from './dayParts';
import { compareDoseChanges, type DoseChangeComparison } from './doseChangeComparison';
import { type DurationSummary, summarizeDurations } from './durations';
import { listEmergencyDoses } from './emergencyDoses';
import { compareFrequency, filterBySeizureType, type FrequencyComparison } from './frequency';
import { compareMood, type MoodComparison } from './mood';
import { listPeriodDoses, type Period } from './period';
import { countAuras, countSeizuresFromSleep, listSeizureTypes } from './seizureTypes';
import { type SideEffectSummary, summarizeSideEffects } from './sideEffects';
import type { TagCount } from './tagCounts';
import { countNotedTriggers, rankTriggers, type TriggerComparison } from './triggers';
import { countSeizuresByWeek, type WeekCount } from './weeks';

export type SeizureTrend = FrequencyComparison & { weeks: WeekCount[] };

/** Every figure of the Insights tab for one range. */
export type Insights = {
  range: DateRange;
  entryDayCount: number;
  trend: SeizureTrend;
  /** Most frequent type first. */
  trendsByType: (SeizureTrend & { seizureType: SeizureType | null })[];
  doseChanges: DoseChangeComparison[];
  durations: DurationSummary | null;
  fromSleepCount: number;
  auraCount: number;
  emergencyDoseCount: number;
  dayParts: DayPartCount[];
  adherence: Adherence;
  adherenceByMedication: MedicationAdherence[];
  triggers: TriggerComparison[];
  notedTriggers: TagCount[];
  mood: MoodComparison;
  sideEffects: SideEffectSummary;
  /** When the next open dose becomes missed, which outdates the figures. Infinity with none open. */
  expiryTime: number;
};

const measureTrend = (period: Period, firstWeekday: number): SeizureTrend => ({
  ...compareFrequency(period),
  weeks: countSeizuresByWeek(period, firstWeekday),
});

export const computeInsights = (period: Period, now: number, firstWeekday: number): Insights => {
  const doses = listPeriodDoses(period, now);
  return {
    range: period.range,
    entryDayCount: period.entryDayCount,
    trend: measureTrend(period, firstWeekday),
    trendsByType: listSeizureTypes(period).map(seizureType => ({
      ...measureTrend(filterBySeizureType(period, seizureType), firstWeekday),
      seizureType,
    })),
    doseChanges: compareDoseChanges(period),
    durations: summarizeDurations(period.seizures),
    fromSleepCount: countSeizuresFromSleep(period.seizures),
    auraCount: countAuras(period),
    emergencyDoseCount: listEmergencyDoses(period).length,
    dayParts: countSeizuresByDayPart(period.seizures),
    adherence: measureAdherence(doses),
    adherenceByMedication: measureAdherenceByMedication(doses),
    triggers: rankTriggers(period, doses, now),
    notedTriggers: countNotedTriggers(period),
    mood: compareMood(period),
    sideEffects: summarizeSideEffects(period, firstWeekday),
    expiryTime: Math.min(...doses.filter(isDoseOpen).map(dose => dose.missedTime)),
  };
};
