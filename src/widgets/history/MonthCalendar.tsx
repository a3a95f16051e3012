import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { ALL_WEEKDAYS } from '../../domain/dates';
import { MARKERS } from '../../features/history/historyDays';
import type { Month } from '../../features/history/months';
import { formatWeekday, getFirstWeekday } from '../../shared/localization/formatDates';
import { sortWeekdays } from '../../shared/localization/formatPlan';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { WrapRow } from '../../shared/ui/WrapRow';
import { CalendarDay, type CalendarState, CalendarStateProvider } from './CalendarDay';
import { MarkerShape } from './MarkerShape';
import { MonthNavigation } from './MonthNavigation';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const WeekdayHeader = () => (
  <View aria-hidden style={styles.weekdays}>
    {sortWeekdays(ALL_WEEKDAYS).map(weekday => (
      <View key={weekday} style={styles.weekday}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {formatWeekday(weekday, 'weekdayShort')}
        </AppText>
      </View>
    ))}
  </View>
);

/** Hidden from screen readers, since each day's label names its markers. */
const Legend = () => {
  const { t } = useTranslation('history');
  return (
    <WrapRow aria-hidden style={styles.legend}>
      {MARKERS.map(marker => (
        <View key={marker} style={styles.legendItem}>
          <MarkerShape marker={marker} />
          <AppText variant="caption" maxFontSizeMultiplier={1.5}>
            {t(`markers.${marker}`)}
          </AppText>
        </View>
      ))}
    </WrapRow>
  );
};

type MonthCalendarProps = CalendarState & { onChangeMonth: (month: Month) => void };

export const MonthCalendar = ({ onChangeMonth, ...state }: MonthCalendarProps) => (
  <Card style={styles.card}>
    <MonthNavigation month={state.month} today={state.today} onChange={onChangeMonth} />
    <CalendarStateProvider value={state}>
      {/* `initialDate` would render every day twice, since the library applies it in an effect. */}
      <Calendar
        key={state.month}
        current={state.month}
        firstDay={getFirstWeekday() % 7}
        theme={CALENDAR_THEME}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
      />
    </CalendarStateProvider>
    <Legend />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingHorizontal: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  weekday: { flex: 1, alignItems: 'center' },
  legend: {
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: 2,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
