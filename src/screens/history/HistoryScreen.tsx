import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMonthRecords } from '../../features/history/historyQueries';
import { getMonth } from '../../features/history/months';
import { useToday } from '../../shared/services/useNow';
import { IconButton } from '../../shared/ui/IconButton';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { type HistoryView, MonthHistory } from '../../widgets/history/MonthHistory';
import { NoteSearch } from '../../widgets/history/NoteSearch';

export const HistoryScreen = () => {
  const { t } = useTranslation('history');
  const today = useToday();
  const [isSearching, setIsSearching] = useState(false);
  const [view, setView] = useState<HistoryView>({
    month: getMonth(today),
    selectedDate: null,
    filter: 'all',
  });
  const query = useMonthRecords(view.month);

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      action={
        <IconButton
          icon={isSearching ? 'calendar-days' : 'search'}
          accessibilityLabel={t(isSearching ? 'search.close' : 'search.open')}
          onPress={() => setIsSearching(!isSearching)}
        />
      }
    >
      {isSearching ? (
        <NoteSearch />
      ) : (
        <QueryView query={query}>
          {records => (
            <MonthHistory
              records={records}
              selectedDate={view.month === records.month ? view.selectedDate : null}
              filter={view.filter}
              onChangeView={setView}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
};
