import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/records';
import { getMonth, getYear, listMonths, type Month } from '../../features/history/months';
import { formatDate } from '../../shared/localization/formatDates';
import { Button } from '../../shared/ui/Button';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { WrapRow } from '../../shared/ui/WrapRow';

type MonthPickerProps = { month: Month; today: LocalDate; onChange: (month: Month) => void };

export const MonthPicker = ({ month, today, onChange }: MonthPickerProps) => {
  const { t } = useTranslation('history');
  const [year, setYear] = useState(String(getYear(month)));
  const lastYear = getYear(month > today ? month : today);
  const years = Array.from({ length: lastYear - LIMITS.minYear + 1 }, (_, index) =>
    String(lastYear - index),
  );

  return (
    <>
      <SelectField
        label={t('calendar.year')}
        options={years.map(value => ({ value, label: value }))}
        value={year}
        onChange={setYear}
      />
      <WrapRow>
        {listMonths(Number(year)).map(option => (
          <Button
            key={option}
            size="small"
            variant={option === month ? 'primary' : 'secondary'}
            label={formatDate(option, 'monthShort')}
            accessibilityLabel={formatDate(option, 'monthTitle')}
            isDisabled={option > today}
            onPress={() => onChange(option)}
            style={styles.month}
          />
        ))}
      </WrapRow>
      {month !== getMonth(today) && (
        <Button
          variant="tint"
          label={t('calendar.currentMonth')}
          onPress={() => onChange(getMonth(today))}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
});
