import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/records';
import type { HistoryEntry } from '../../features/history/historyEntries';
import { getExcerpt } from '../../features/history/noteSearch';
import { formatDoseChange } from '../../shared/localization/formatPlan';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { CheckInRow } from '../checkIns/CheckInRow';
import { EventRow } from '../events/EventRow';
import { DoseEntryRow } from './DoseEntryRow';

const NoteExcerpt = ({ note, searchText }: { note: string; searchText?: string }) =>
  note === '' ? null : (
    <AppText variant="caption" color="text">
      {getExcerpt(note, searchText)}
    </AppText>
  );

type EntryRowProps = { entry: HistoryEntry; today: LocalDate; searchText?: string };

export const EntryRow = ({ entry, today, searchText }: EntryRowProps) => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();

  switch (entry.type) {
    case 'event':
      return (
        <EventRow event={entry.event} isClustered={entry.isClustered}>
          <NoteExcerpt note={entry.event.notes} searchText={searchText} />
        </EventRow>
      );
    case 'checkIn':
      return (
        <CheckInRow checkIn={entry.checkIn} title={t('entry.checkIn')}>
          <NoteExcerpt note={entry.checkIn.diet} searchText={searchText} />
        </CheckInRow>
      );
    case 'dose':
      return <DoseEntryRow entry={entry} today={today} />;
    case 'planChange':
      return (
        <ListRow
          leading={<Badge tone="neutral" icon="clipboard-list" />}
          title={formatDoseChange(entry.change)}
          subtitle={t('entry.planChange')}
          onPress={() =>
            navigation.navigate('DoseHistory', { medicationId: entry.change.medication.id })
          }
        />
      );
  }
};
