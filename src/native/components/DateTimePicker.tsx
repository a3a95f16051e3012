import moment from 'moment';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import { getRegionSettings } from '../../shared/localization/formatDates';
import type { DateTimePickerProps } from '../../shared/services/PlatformComponents';
import { useTheme } from '../../shared/theme/ThemeProvider';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/**
 * The picker works in UTC, so that no clock change skips the value and no stale zone in the
 * JavaScript engine shifts it.
 */
export const DateTimePicker = ({
  isVisible,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  // A new Date would move the picker back to `value` on each render.
  const date = useMemo(() => moment.utc(value, FORMATS[mode]).toDate(), [value, mode]);
  const [confirmedDate, setConfirmedDate] = useState<Date | null>(null);

  const reportDate = (pickedDate: Date): void =>
    onConfirm(moment.utc(pickedDate).format(FORMATS[mode]));

  // iOS presents one modal at a time, and `onConfirm` may open a dialog, so it waits for this.
  const reportConfirmedDate = (): void => {
    if (confirmedDate) {
      setConfirmedDate(null);
      reportDate(confirmedDate);
    }
  };

  return (
    <ModalDateTimePicker
      isVisible={isVisible && confirmedDate === null}
      mode={mode}
      date={date}
      timeZoneName="UTC"
      is24Hour={getRegionSettings().uses24HourClock}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={t('actions.done')}
      cancelTextIOS={t('actions.cancel')}
      modalPropsIOS={{ onDismiss: reportConfirmedDate }}
      onConfirm={Platform.OS === 'ios' ? setConfirmedDate : reportDate}
      onCancel={onCancel}
    />
  );
};
