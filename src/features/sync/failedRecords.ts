import { isNotNull } from 'drizzle-orm';
import i18next from 'i18next';

import { indexById } from '../../domain/collections';
import { toTime } from '../../domain/dates';
import type { Medication, RecordByTable, SyncedTable } from '../../domain/records';
import { getEventDate } from '../../domain/timezones';
import type { Reader } from '../../shared/database/accountDatabase';
import { readRecord } from '../../shared/database/recordRows';
import { medications, pendingChanges } from '../../shared/database/schema';
import { formatDate, formatTime, formatTimeOfDay } from '../../shared/localization/formatDates';
import { getEventTitle, joinDetails } from '../../shared/localization/formatValues';
import type { AppParamList } from '../../shared/navigation/routes';

const MAX_LISTED_RECORDS = 50;

/** The arguments of `navigate`. */
type Destination = {
  [Route in keyof AppParamList]: [Route, AppParamList[Route]];
}[keyof AppParamList];

type Description = { title?: string; detail?: string; editScreen?: Destination };

export type FailedRecord = Description & { key: string; title: string; messages: string[] };

type Describers = {
  [Table in SyncedTable]: (
    record: RecordByTable[Table],
    medicationsById: Map<string, Medication>,
  ) => Description;
};

const DESCRIBERS: Describers = {
  profiles: () => ({ editScreen: ['Tabs', { screen: 'Profile' }] }),
  medications: ({ id, name }) => ({
    detail: name,
    editScreen: ['MedicationEdit', { medicationId: id }],
  }),
  schedule_slots: ({ medicationId, timeOfDay }, medicationsById) => ({
    detail: joinDetails([medicationsById.get(medicationId)?.name, formatTimeOfDay(timeOfDay)]),
    editScreen: ['MedicationEdit', { medicationId }],
  }),
  schedule_stops: ({ medicationId }, medicationsById) => ({
    detail: medicationsById.get(medicationId)?.name,
    editScreen: ['MedicationEdit', { medicationId }],
  }),
  dose_logs: ({ id, medicationId, seriesId, localDate }, medicationsById) => ({
    detail: joinDetails([medicationsById.get(medicationId)?.name, formatDate(localDate, 'medium')]),
    editScreen: seriesId
      ? ['ScheduledDose', { seriesId, localDate }]
      : ['UnscheduledDose', { medicationId, logId: id }],
  }),
  events: event => ({
    title: getEventTitle(event),
    detail: joinDetails([
      formatDate(getEventDate(event), 'medium'),
      formatTime(toTime(event.startedAt), event.timezone),
    ]),
    editScreen: ['LogEvent', { eventId: event.id }],
  }),
  check_ins: ({ date }) => ({
    detail: formatDate(date, 'medium'),
    editScreen: ['CheckIn', { date }],
  }),
  bookmarks: ({ articleId }) => ({ editScreen: ['Article', { articleId }] }),
};

const describeRecord = async <Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  id: string,
  medicationsById: Map<string, Medication>,
): Promise<Description> => {
  const record = await readRecord(reader, table, id);
  return record
    ? DESCRIBERS[table](record, medicationsById)
    : { detail: i18next.t('sync:records.deleted') };
};

/** Puts each field's label before its messages. A path such as `tags.3` names a list item. */
const describeErrors = (errors: Record<string, string[]>): string[] => {
  const fieldLabels: Record<string, string> = i18next.t('sync:fields', { returnObjects: true });
  const descriptions = Object.entries(errors).flatMap(([path, messages]) => {
    const field = fieldLabels[path.split('.')[0]];
    return messages.map(message =>
      field ? i18next.t('sync:failed.fieldError', { field, message }) : message,
    );
  });
  return descriptions.length > 0
    ? [...new Set(descriptions)]
    : [i18next.t('sync:failed.unknownError')];
};

/** The first records that the server rejected, in the user's words. */
export const readFailedRecords = async (reader: Reader): Promise<FailedRecord[]> => {
  const changes = await reader.orm
    .select()
    .from(pendingChanges)
    .where(isNotNull(pendingChanges.errors))
    .limit(MAX_LISTED_RECORDS);
  const medicationsById = indexById(await reader.orm.select().from(medications));

  const failedRecords: FailedRecord[] = [];
  for (const { tableName, id, errors } of changes) {
    failedRecords.push({
      key: `${tableName}:${id}`,
      title: i18next.t(`sync:records.${tableName}`),
      messages: describeErrors(errors ?? {}),
      ...(await describeRecord(reader, tableName, id, medicationsById)),
    });
  }
  return failedRecords;
};
