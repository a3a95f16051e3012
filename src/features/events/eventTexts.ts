import i18next from 'i18next';

import { countDaysBetween, toTime } from '../../domain/dates';
import type { DiaryEvent, LocalDate } from '../../domain/records';
import { getEventDate } from '../../domain/timezones';
import { formatTime } from '../../shared/localization/formatDates';

export const describeLastSeizure = (seizure: DiaryEvent | null, today: LocalDate): string => {
  if (!seizure) {
    return i18next.t('today:lastSeizure.none');
  }
  const dayCount = countDaysBetween(getEventDate(seizure), today);
  if (dayCount > 1) {
    return i18next.t('today:lastSeizure.daysAgo', { dayCount });
  }
  return i18next.t(dayCount === 1 ? 'today:lastSeizure.yesterday' : 'today:lastSeizure.today', {
    time: formatTime(toTime(seizure.startedAt), seizure.timezone),
  });
};
