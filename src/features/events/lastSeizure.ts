import i18next from 'i18next';

import { countDaysBetween, toTime } from '../../domain/dates';
import type { DiaryEvent, LocalDate } from '../../domain/records';
import { getEventDate } from '../../domain/timezones';
import { formatTime } from '../../shared/localization/formatDates';
import type { EventSummary } from './eventQueries';

export const describeLastSeizure = (
  { lastSeizure: seizure, lastDateSeizureCount }: Omit<EventSummary, 'recentEvents'>,
  today: LocalDate,
): string => {
  if (!seizure) {
    return i18next.t('today:lastSeizure.none');
  }
  const dayCount = countDaysBetween(getEventDate(seizure), today);
  if (dayCount > 1) {
    return i18next.t('today:lastSeizure.daysAgo', { dayCount });
  }
  return i18next.t(dayCount === 1 ? 'today:lastSeizure.yesterday' : 'today:lastSeizure.today', {
    count: lastDateSeizureCount,
    time: formatTime(toTime(seizure.startedAt), seizure.timezone),
  });
};

/** Only a seizure of today or yesterday can be repeated in one tap. */
export const isRepeatable = (seizure: DiaryEvent, today: LocalDate): boolean =>
  countDaysBetween(getEventDate(seizure), today) <= 1;
