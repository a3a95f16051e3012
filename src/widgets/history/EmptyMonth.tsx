import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getMonth, type Month } from '../../features/history/months';
import { formatDate } from '../../shared/localization/formatDates';
import { useToday } from '../../shared/services/useNow';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';

type EmptyMonthProps = { month: Month; isFiltered: boolean; onClearFilter: () => void };

export const EmptyMonth = ({ month, isFiltered, onClearFilter }: EmptyMonthProps) => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const isCurrentMonth = getMonth(useToday()) === month;
  const monthTitle = formatDate(month, 'monthTitle');

  if (isFiltered) {
    return (
      <EmptyState
        icon="calendar-days"
        title={t('empty.filteredTitle', { month: monthTitle })}
        message={t('empty.filteredMessage')}
      >
        <Button variant="tint" label={t('empty.showAll')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar-days"
      title={t('empty.title', { month: monthTitle })}
      message={t(isCurrentMonth ? 'empty.message' : 'empty.earlierMonthMessage')}
    >
      {isCurrentMonth && (
        <Button label={t('empty.logEvent')} onPress={() => navigation.navigate('LogEvent')} />
      )}
    </EmptyState>
  );
};
