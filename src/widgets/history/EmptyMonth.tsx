import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Month } from '../../features/history/months';
import { formatDate } from '../../shared/localization/formatDates';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';

type EmptyMonthProps = { month: Month; isFiltered: boolean; onClearFilter: () => void };

export const EmptyMonth = ({ month, isFiltered, onClearFilter }: EmptyMonthProps) => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-days"
      title={t(isFiltered ? 'empty.filteredTitle' : 'empty.title', {
        month: formatDate(month, 'monthTitle'),
      })}
      message={t(isFiltered ? 'empty.filteredMessage' : 'empty.message')}
    >
      {isFiltered ? (
        <Button variant="tint" label={t('empty.showAll')} onPress={onClearFilter} />
      ) : (
        <Button label={t('empty.logEvent')} onPress={() => navigation.navigate('LogEvent')} />
      )}
    </EmptyState>
  );
};
