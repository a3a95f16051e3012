import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import type { LocalDate } from '../../domain/records';
import type { HistoryDay } from '../../features/history/historyDays';
import { getMonth, type Month } from '../../features/history/months';
import { createRequiredContext } from '../../shared/lib/createRequiredContext';
import { formatDate } from '../../shared/localization/formatDates';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';
import { MARKER_SIZE, MarkerShape } from './MarkerShape';

export type CalendarState = {
  month: Month;
  today: LocalDate;
  selectedDate: LocalDate | null;
  days: HistoryDay[];
  onSelectDate: (date: LocalDate) => void;
};

/** The calendar library passes its day component only the date, so the rest comes by context. */
export const [CalendarStateProvider, useCalendarState] =
  createRequiredContext<CalendarState>('calendar state');

export const CalendarDay = ({ date: dateData }: { date?: DateData }) => {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  const { month, today, selectedDate, days, onSelectDate } = useCalendarState();
  if (!dateData) {
    return null;
  }

  const date = dateData.dateString;
  const day = days.find(other => other.date === date);
  const isSelected = date === selectedDate;
  // An entry that was logged in a zone further east can have a date after `today`.
  const isDisabled = date > today && !day;
  const restingColor = isDisabled || getMonth(date) !== month ? 'textSecondary' : 'text';
  const markerLabels = day?.markers.map(marker =>
    marker === 'seizure'
      ? t('day.seizureCount', { count: day.seizureCount })
      : t(`markers.${marker}`),
  );
  const label = [
    formatDate(date, 'dayTitle'),
    date === today && t('calendar.today'),
    isSelected && t('calendar.selected'),
    ...(markerLabels ?? []),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onSelectDate(date)}
      style={[
        styles.day,
        { borderColor: date === today ? colors.accent : colors.transparent },
        day?.markers.includes('seizure') && { backgroundColor: colors.seizureTint },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <AppText
        isTabular
        variant={date === today || isSelected ? 'strong' : 'body'}
        color={isSelected ? 'onAccent' : restingColor}
        maxFontSizeMultiplier={1.5}
      >
        {dateData.day}
      </AppText>
      <View style={styles.markers}>
        {day?.markers.map(marker => (
          <MarkerShape key={marker} marker={marker} color={isSelected ? 'onAccent' : undefined} />
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: CONTROL_HEIGHT,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: 1,
    borderRadius: RADIUS.badge,
    borderWidth: 1.5,
  },
  markers: { flexDirection: 'row', alignItems: 'center', height: MARKER_SIZE },
});
