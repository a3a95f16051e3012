import { useTranslation } from 'react-i18next';

import { sortBy, sumBy } from '../../domain/collections';
import { toTime } from '../../domain/dates';
import { getEventDate } from '../../domain/timezones';
import type { ConvertedRows } from '../../features/importing/csv/convertRows';
import { importEvents, selectNewEvents } from '../../features/importing/csv/importEvents';
import { useDatabaseAction, useDatabaseQuery } from '../../shared/database/databaseHooks';
import { formatDate, formatTime } from '../../shared/localization/formatDates';
import { formatDuration, getEventTitle, joinDetails } from '../../shared/localization/formatValues';
import { Button } from '../../shared/ui/Button';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { QueryView } from '../../shared/ui/QueryView';
import { Section } from '../../shared/ui/Section';
import { CountList } from './CountList';
import { CsvStep } from './CsvStep';
import { RowProblems } from './RowProblems';

const EXAMPLE_COUNT = 3;

type PreviewProps = { rows: ConvertedRows; newEvents: ConvertedRows['events'] };

const Preview = ({ rows, newEvents }: PreviewProps) => {
  const { t } = useTranslation('importing');
  const seizures = newEvents.filter(event => event.kind === 'seizure');
  const sortedEvents = sortBy(newEvents, event => event.startedAt);
  const [from, to] = [sortedEvents[0], sortedEvents.at(-1)].map(
    event => event && formatDate(getEventDate(event), 'medium'),
  );

  return (
    <>
      <CountList
        detail={from && t('preview.range', { from, to })}
        isEmpty={newEvents.length === 0}
        counts={[
          [t('preview.seizures'), sumBy(seizures, event => event.seizureCount)],
          [t('preview.otherEvents'), newEvents.length - seizures.length],
          [t('preview.existing'), rows.events.length - newEvents.length],
          [t('preview.skipped'), rows.skippedCount],
        ]}
      />
      <RowProblems problems={rows.problems} />
      {rows.untimedCount > 0 && (
        <Notice
          tone="accent"
          icon="clock"
          message={t('preview.untimed', { count: rows.untimedCount })}
        />
      )}
      {newEvents.length > 0 && (
        <Section title={t('preview.firstEntries')}>
          <ListCard>
            {newEvents.slice(0, EXAMPLE_COUNT).map(event => (
              <ListRow
                key={event.id}
                title={getEventTitle(event)}
                subtitle={joinDetails([
                  formatDate(getEventDate(event), 'long'),
                  formatTime(toTime(event.startedAt), event.timezone),
                  event.durationSec !== null && formatDuration(event.durationSec),
                ])}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
};

type CsvPreviewStepProps = {
  fileName: string;
  rows: ConvertedRows;
  onImport: (eventIds: string[]) => void;
  onCancel: () => void;
};

export const CsvPreviewStep = ({ fileName, rows, onImport, onCancel }: CsvPreviewStepProps) => {
  const { t } = useTranslation('importing');
  const importing = useDatabaseAction(importEvents);
  const newEventsQuery = useDatabaseQuery({
    key: ['newImportedEvents'],
    tables: ['events'],
    read: reader => selectNewEvents(reader, rows.events),
  });
  const count = newEventsQuery.data?.length ?? 0;

  return (
    <CsvStep
      step={3}
      fileName={fileName}
      footer={
        count > 0 ? (
          <Button
            label={t('preview.import', { count })}
            isBusy={importing.isPending}
            onPress={() => importing.mutate(rows.events, { onSuccess: ids => onImport(ids) })}
          />
        ) : (
          <Button variant="tint" label={t('preview.chooseAnother')} onPress={onCancel} />
        )
      }
    >
      <QueryView query={newEventsQuery}>
        {newEvents => <Preview rows={rows} newEvents={newEvents} />}
      </QueryView>
    </CsvStep>
  );
};
