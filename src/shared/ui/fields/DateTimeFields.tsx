import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate, TimeOfDay } from '../../../domain/records';
import { getLocalDate, getTimeOfDay, resolveWallClock } from '../../../domain/timezones';
import { formatRelativeDate, formatTimeOfDay } from '../../localization/formatDates';
import { usePlatformComponents } from '../../services/servicesContext';
import { useToday } from '../../services/useNow';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { PickerButton } from './PickerButton';

const MODE_ICONS = { date: 'calendar-days', time: 'clock' } as const;

type PickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  placeholder?: string;
  hasError: boolean;
  isSegment?: boolean;
  onChange: (value: string) => void;
};

const Picker = ({
  mode,
  label,
  value,
  placeholder,
  hasError,
  isSegment = false,
  onChange,
}: PickerProps) => {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformComponents();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = (text: string): string =>
    mode === 'date' ? formatRelativeDate(text, today) : formatTimeOfDay(text);

  return (
    <View style={isSegment ? styles.segment : styles.picker}>
      <PickerButton
        label={label}
        text={value === null ? (placeholder ?? t('fields.chooseDate')) : formatValue(value)}
        icon={isSegment ? undefined : MODE_ICONS[mode]}
        isSegment={isSegment}
        isPlaceholder={value === null}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        isVisible={isOpen}
        mode={mode}
        value={value ?? today}
        onCancel={() => setIsOpen(false)}
        onConfirm={newValue => {
          setIsOpen(false);
          onChange(newValue);
        }}
      />
    </View>
  );
};

type DateFieldProps = FieldProps & {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  placeholder?: string;
  /** Makes the date optional. */
  onClear?: () => void;
};

export const DateField = ({ value, onChange, placeholder, onClear, ...field }: DateFieldProps) => {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View style={styles.clearableRow}>
        <Picker
          mode="date"
          label={field.label}
          value={value}
          placeholder={placeholder}
          hasError={Boolean(field.error)}
          onChange={onChange}
        />
        {onClear && value !== null && (
          <IconButton
            variant="muted"
            icon="x"
            accessibilityLabel={t('fields.clear', { label: field.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
};

type TimeFieldProps = FieldProps & { value: TimeOfDay; onChange: (time: TimeOfDay) => void };

export const TimeField = ({ value, onChange, ...field }: TimeFieldProps) => (
  <Field {...field}>
    <Picker
      mode="time"
      label={field.label}
      value={value}
      hasError={Boolean(field.error)}
      onChange={onChange}
    />
  </Field>
);

type DateTimeFieldProps = FieldProps & {
  /** Milliseconds since the epoch. */
  value: number;
  timezone: string;
  onChange: (time: number) => void;
};

export const DateTimeField = ({ value, timezone, onChange, ...field }: DateTimeFieldProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const boxStyle = useFieldBoxStyle(Boolean(field.error));
  const date = getLocalDate(value, timezone);
  const timeOfDay = getTimeOfDay(value, timezone);
  return (
    <Field {...field}>
      <View style={[boxStyle, styles.segments]}>
        <Icon name="clock" size={18} />
        <Picker
          isSegment
          mode="date"
          label={t('fields.date', { label: field.label })}
          value={date}
          hasError={Boolean(field.error)}
          onChange={newDate => onChange(resolveWallClock(newDate, timeOfDay, timezone))}
        />
        <View style={[styles.divider, { backgroundColor: colors.textSecondary }]} />
        <Picker
          isSegment
          mode="time"
          label={t('fields.time', { label: field.label })}
          value={timeOfDay}
          hasError={Boolean(field.error)}
          onChange={newTime => onChange(resolveWallClock(date, newTime, timezone))}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1 },
  segments: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  segment: { flexShrink: 1 },
  divider: { width: StyleSheet.hairlineWidth, height: 20, opacity: 0.5 },
  clearableRow: { flexDirection: 'row', alignItems: 'center' },
});
