import i18next from 'i18next';

import { sortBy } from '../../domain/collections';
import { countDates } from '../../domain/dates';
import type { DoseChange } from '../../domain/doseChanges';
import type { DateRange, LocalDate } from '../../domain/records';
import type { Adherence } from '../../domain/statistics/adherence';
import type { DayPartCount } from '../../domain/statistics/dayParts';
import type { DoseChangeComparison } from '../../domain/statistics/doseChangeComparison';
import type { DurationSummary } from '../../domain/statistics/durations';
import { countSeizures, type FrequencyComparison } from '../../domain/statistics/frequency';
import type { MoodComparison } from '../../domain/statistics/mood';
import type { SideEffectSummary } from '../../domain/statistics/sideEffects';
import type { DayGroup, TriggerComparison } from '../../domain/statistics/triggers';
import type { WeekCount } from '../../domain/statistics/weeks';
import { formatNearDate } from '../../shared/localization/formatDates';
import { formatDoseChange } from '../../shared/localization/formatPlan';
import {
  formatDateRange,
  formatPercent,
  formatRate,
} from '../../shared/localization/formatStatistics';
import { formatDuration, getTagLabel } from '../../shared/localization/formatValues';

// The one-sentence summary of each card.

/** With fewer days in a group, or fewer seizures, a summary says that there is too little data. */
const MIN_SAMPLE_SIZE = 5;
/** A screen reader hears every week of a chart up to this length, and the highest of a longer one. */
const MAX_SPOKEN_WEEK_COUNT = 14;

const t = i18next.getFixedT(null, 'insights');

const getDirection = (difference: number): 'higher' | 'lower' | 'same' => {
  if (difference === 0) {
    return 'same';
  }
  return difference > 0 ? 'higher' : 'lower';
};

export const describeFrequency = (
  { current, previous, changePercent }: FrequencyComparison,
  isFilteredByType: boolean,
): string => {
  if (current.seizureCount === 0) {
    return t(isFilteredByType ? 'frequency.noneOfType' : 'frequency.none', {
      count: current.dayCount,
    });
  }
  const values = { rate: formatRate(current.per28Days), dayCount: current.dayCount };
  if (previous === null) {
    return t('frequency.withoutPrevious', values);
  }
  if (changePercent === null) {
    return t('frequency.fromZero', values);
  }
  return t(`frequency.${getDirection(changePercent)}`, {
    ...values,
    percent: formatPercent(Math.abs(changePercent)),
  });
};

/** Null when the diary covers all of `range`. */
export const describeDiaryStart = (coveredRange: DateRange, range: DateRange): string | null =>
  coveredRange.from === range.from
    ? null
    : t('frequency.diaryStart', {
        date: formatNearDate(coveredRange.from, range.to),
        count: countDates(coveredRange),
      });

export const formatDatedChange = (change: DoseChange, today: LocalDate): string =>
  t('chart.change', { change: formatDoseChange(change), date: formatNearDate(change.date, today) });

export const describeDoseChange = ({
  before,
  after,
  coverage,
  changePercent,
}: DoseChangeComparison): string => {
  if (coverage !== 'full') {
    const side = before.dayCount < after.dayCount ? 'before' : 'after';
    return t(`doseChanges.${coverage}.${side}`);
  }
  if (changePercent === null) {
    return t(after.seizureCount === 0 ? 'doseChanges.none' : 'doseChanges.fromZero');
  }
  return t(`doseChanges.${getDirection(changePercent)}`, {
    percent: formatPercent(Math.abs(changePercent)),
  });
};

export const describeDurations = (durations: DurationSummary | null): string =>
  durations === null
    ? t('details.untimed')
    : t('details.summary', {
        count: durations.timedCount,
        mean: formatDuration(durations.meanSec),
        longest: formatDuration(durations.longestSec),
      });

export const describeAdherence = ({ takenCount, doseCount }: Adherence): string =>
  doseCount === 0 ? t('adherence.none') : t('adherence.summary', { takenCount, count: doseCount });

export const getSeizureDayShare = ({ seizureDayCount, dayCount }: DayGroup): number =>
  dayCount === 0 ? 0 : seizureDayCount / dayCount;

export const describeTriggers = (triggers: TriggerComparison[], seizureCount: number): string => {
  if (triggers.length === 0) {
    return t(seizureCount === 0 ? 'triggers.noSeizures' : 'triggers.none');
  }
  const [{ tag, withTrigger, withoutTrigger }] = triggers;
  if (Math.min(withTrigger.dayCount, withoutTrigger.dayCount) < MIN_SAMPLE_SIZE) {
    return t('triggers.tooFew');
  }
  const [withShare, withoutShare] = [withTrigger, withoutTrigger].map(group =>
    formatPercent(Math.round(getSeizureDayShare(group) * 100)),
  );
  const isMoreCommon = getSeizureDayShare(withTrigger) > getSeizureDayShare(withoutTrigger);
  return t(isMoreCommon ? 'triggers.summary' : 'triggers.noDifference', {
    trigger: getTagLabel(tag),
    withShare,
    withoutShare,
  });
};

export const describeDayParts = (dayParts: DayPartCount[]): string => {
  const totalCount = countSeizures(dayParts);
  if (totalCount < MIN_SAMPLE_SIZE) {
    return t('dayParts.tooFew');
  }
  const [first, second] = sortBy(dayParts, dayPart => -dayPart.seizureCount);
  return first.seizureCount === second.seizureCount
    ? t('dayParts.tie')
    : t(`dayParts.summary.${first.name}`, { seizureCount: first.seizureCount, totalCount });
};

export const describeMood = ({ seizureDays, otherDays }: MoodComparison): string => {
  if (seizureDays.mean === null || otherDays.mean === null) {
    return t('mood.none');
  }
  if (Math.min(seizureDays.dayCount, otherDays.dayCount) < MIN_SAMPLE_SIZE) {
    return t('mood.tooFew');
  }
  // A difference under half a point of the scale reads as the same.
  return t(`mood.${getDirection(Math.trunc((seizureDays.mean - otherDays.mean) * 2))}`);
};

export const describeSideEffects = ({ totalCount, trend }: SideEffectSummary): string => {
  if (totalCount === 0) {
    return t('sideEffects.none');
  }
  if (totalCount < MIN_SAMPLE_SIZE || trend.dayCount < MIN_SAMPLE_SIZE) {
    return t('sideEffects.tooFew', { count: totalCount });
  }
  return t('sideEffects.summary', { count: trend.recentCount, ...trend });
};

/** The text alternative of a weekly chart. */
export const describeWeeks = (title: string, weeks: WeekCount[], today: LocalDate): string => {
  const describeWeek = ({ range, count }: WeekCount): string =>
    t('chart.week', { range: formatDateRange(range, today), value: count });
  if (weeks.length <= MAX_SPOKEN_WEEK_COUNT) {
    return t('chart.label', { title, weeks: weeks.map(describeWeek).join('; ') });
  }
  return t('chart.longLabel', {
    title,
    weekCount: weeks.length,
    emptyWeekCount: weeks.filter(week => week.count === 0).length,
    highestWeek: describeWeek(sortBy(weeks, week => -week.count)[0]),
  });
};
