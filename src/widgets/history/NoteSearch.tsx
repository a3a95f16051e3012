import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupIntoDays } from '../../features/history/historyDays';
import { useSearchableNotes } from '../../features/history/historyQueries';
import { type SearchableNote, searchNotes } from '../../features/history/noteSearch';
import { useToday } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { TextField } from '../../shared/ui/fields/TextField';
import { QueryView } from '../../shared/ui/QueryView';
import { DayHeader } from './DayHeader';
import { DayList } from './DayList';

type SearchResultsProps = { notes: SearchableNote[]; searchText: string };

const SearchResults = ({ notes, searchText }: SearchResultsProps) => {
  const { t } = useTranslation('history');
  const today = useToday();
  const entries = useMemo(() => searchNotes(notes, searchText), [notes, searchText]);
  const days = useMemo(() => groupIntoDays(entries), [entries]);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.noResultsTitle')}
        message={t('search.noResults')}
      />
    );
  }
  return (
    <DayList
      // A new search starts at the top of its results.
      key={searchText}
      days={days}
      today={today}
      searchText={searchText}
      // The results hold only some of a day's seizures, so their count would mislead.
      renderDayHeader={day => <DayHeader day={day} today={today} hasSeizureCount={false} />}
      ListHeaderComponent={
        <AppText variant="caption" aria-live="polite" style={styles.resultCount}>
          {t('search.resultCount', { count: entries.length })}
        </AppText>
      }
    />
  );
};

export const NoteSearch = () => {
  const { t } = useTranslation('history');
  const query = useSearchableNotes();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText.trim());

  return (
    <>
      <TextField
        autoFocus
        isLabelHidden
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        surface="page"
        icon="search"
        label={t('search.label')}
        placeholder={t('search.label')}
        value={typedText}
        onChangeText={setTypedText}
        style={styles.field}
      />
      {searchText === '' ? (
        <EmptyState icon="notebook-pen" message={t('search.prompt')} />
      ) : (
        <QueryView query={query}>
          {notes => <SearchResults notes={notes} searchText={searchText} />}
        </QueryView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  resultCount: { paddingHorizontal: SPACING.xl },
});
