import type { FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/records';
import { groupIntoDays, selectListedDays } from '../../features/history/historyDays';
import { listHistoryEntries } from '../../features/history/historyEntries';
import {
  filterEntries,
  HISTORY_FILTERS,
  type HistoryFilter,
} from '../../features/history/historyFilters';
import type { MonthRecords } from '../../features/history/historyQueries';
import { addMonths, getMonth, type Month } from '../../features/history/months';
import { formatDate } from '../../shared/localization/formatDates';
import { useNow } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { FilterChips } from '../../shared/ui/FilterChips';
import { Notice } from '../../shared/ui/Notice';
import { DayHeader } from './DayHeader';
import { DayList, type DayListItem } from './DayList';
import { EmptyMonth } from './EmptyMonth';
import { MonthCalendar } from './MonthCalendar';
import { SelectedDayActions } from './SelectedDayActions';

export type HistoryView = { month: Month; selectedDate: LocalDate | null; filter: HistoryFilter };

type MonthHistoryProps = Omit<HistoryView, 'month'> & {
  records: MonthRecords;
  onChangeView: (view: HistoryView) => void;
};

/** Memoized, so that the month on screen does not render again while the next one loads. */
export const MonthHistory = memo(
  ({ records, selectedDate, filter, onChangeView }: MonthHistoryProps) => {
    const { t } = useTranslation('history');
    const clock = useNow();
    const listRef = useRef<FlashListRef<DayListItem>>(null);
    const { today } = clock;
    const { month } = records;
    const previousMonth = addMonths(month, -1);

    const entries = useMemo(() => listHistoryEntries(records, clock), [records, clock]);
    const days = useMemo(() => groupIntoDays(filterEntries(entries, filter)), [entries, filter]);
    const listedDays = useMemo(
      () => selectListedDays(days, month, selectedDate),
      [days, month, selectedDate],
    );

    const changeFilter = (newFilter: HistoryFilter): void =>
      onChangeView({ month, selectedDate, filter: newFilter });
    const toggleDate = (date: LocalDate): void =>
      onChangeView({
        filter,
        month: getMonth(date),
        selectedDate: date === selectedDate ? null : date,
      });
    const changeMonth = (newMonth: Month): void => {
      onChangeView({ filter, month: newMonth, selectedDate: null });
      listRef.current?.scrollToOffset({ offset: 0, skipFirstItemOffset: true });
    };

    return (
      <DayList
        ref={listRef}
        days={listedDays}
        today={today}
        renderDayHeader={day => (
          <>
            <DayHeader hasSeizureCount day={day} today={today} />
            {day.date === selectedDate && day.date <= today && (
              <SelectedDayActions
                day={day}
                filter={filter}
                hasCheckIn={records.checkIns.some(checkIn => checkIn.date === day.date)}
              />
            )}
          </>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {records.isRestoring && (
              <Notice tone="accent" icon="download" message={t('restoring')} />
            )}
            <MonthCalendar
              month={month}
              today={today}
              selectedDate={selectedDate}
              days={days}
              onSelectDate={toggleDate}
              onChangeMonth={changeMonth}
            />
            <FilterChips
              accessibilityLabel={t('filterLabel')}
              options={HISTORY_FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
              value={filter}
              onChange={changeFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyMonth
            month={month}
            isFiltered={filter !== 'all'}
            onClearFilter={() => changeFilter('all')}
          />
        }
        ListFooterComponent={
          listedDays.length === 0 ? null : (
            <Button
              variant="plain"
              label={t('showMonth', { month: formatDate(previousMonth, 'monthTitle') })}
              onPress={() => changeMonth(previousMonth)}
              style={styles.footer}
            />
          )
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { marginTop: SPACING.md },
});
