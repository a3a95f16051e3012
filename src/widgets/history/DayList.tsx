import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalDate } from '../../domain/records';
import type { HistoryDay } from '../../features/history/historyDays';
import type { HistoryEntry } from '../../features/history/historyEntries';
import { RADIUS, SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Divider } from '../../shared/ui/Card';
import { EntryRow } from './EntryRow';

/** A month change renders every mounted row, so few are kept beyond the screen. */
const DRAW_DISTANCE = 200;

export type DayListItem =
  | { key: string; day: HistoryDay }
  | { key: string; entry: HistoryEntry; isFirst: boolean; isLast: boolean };

/** Each entry is its own item, so that a day with many entries is virtualised too. */
const listItems = (days: HistoryDay[]): DayListItem[] =>
  days.flatMap(day => [
    { key: day.date, day },
    ...day.entries.map((entry, index) => ({
      key: entry.key,
      entry,
      isFirst: index === 0,
      isLast: index === day.entries.length - 1,
    })),
  ]);

type DayListProps = Pick<
  FlashListProps<DayListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> & {
  ref?: Ref<FlashListRef<DayListItem>>;
  days: HistoryDay[];
  today: LocalDate;
  searchText?: string;
  renderDayHeader: (day: HistoryDay) => ReactNode;
};

/** A heading for each day, with its entries drawn as one card. */
export const DayList = ({ days, today, searchText, renderDayHeader, ...list }: DayListProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const items = useMemo(() => listItems(days), [days]);

  return (
    <FlashList
      {...list}
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={item => item.key}
      getItemType={item => ('day' in item ? 'day' : item.entry.type)}
      // The default would scroll the calendar away when a selection or filter changes the items.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      renderItem={({ item }) =>
        'day' in item ? (
          <>{renderDayHeader(item.day)}</>
        ) : (
          <View
            style={[
              styles.entry,
              item.isFirst && styles.firstEntry,
              item.isLast && styles.lastEntry,
              { backgroundColor: colors.card },
            ]}
          >
            {!item.isFirst && <Divider />}
            <EntryRow entry={item.entry} today={today} searchText={searchText} />
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.xl },
  firstEntry: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastEntry: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
