import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/records';
import { addMonths, getMonth, getYear, type Month } from '../../features/history/months';
import { formatDate } from '../../shared/localization/formatDates';
import { MIN_TOUCH_SIZE, SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { Sheet } from '../../shared/ui/Sheet';
import { Touchable } from '../../shared/ui/Touchable';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { MonthPicker } from './MonthPicker';

type MonthNavigationProps = { month: Month; today: LocalDate; onChange: (month: Month) => void };

export const MonthNavigation = ({ month, today, onChange }: MonthNavigationProps) => {
  const { t } = useTranslation('history');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatDate(month, 'monthTitle');
  const previousMonth = addMonths(month, -1);
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('calendar.chooseMonth', { month: title })}
        aria-live="polite"
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <AppText variant="row" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={18} color="accent" />
      </Touchable>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('calendar.previousMonth')}
        isDisabled={getYear(previousMonth) < LIMITS.minYear}
        onPress={() => onChange(previousMonth)}
      />
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t('calendar.nextMonth')}
        isDisabled={month >= getMonth(today)}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <Sheet
        title={t('calendar.monthSheet')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <MonthPicker
          month={month}
          today={today}
          onChange={newMonth => {
            setIsPickerOpen(false);
            onChange(newMonth);
          }}
        />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
