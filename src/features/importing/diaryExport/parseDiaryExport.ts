import { sumBy } from '../../../domain/collections';
import {
  type Instant,
  type RecordByTable,
  SYNCED_TABLES,
  type SyncedTable,
} from '../../../domain/records';
import { ImportError, MAX_ROW_COUNT } from '../ImportError';
import { createFieldChecker, isInstant } from './recordChecks';

const FORMAT = 'evenwave-export';
const VERSION = 1;

export type ExportedRecords = { [Table in SyncedTable]: RecordByTable[Table][] };
export type DiaryExport = { exportedAt: Instant; records: ExportedRecords };

type UncheckedExport = Partial<DiaryExport> & { format?: unknown; version?: unknown };

const parseJson = (text: string): UncheckedExport | null => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const parseDiaryExport = (text: string): DiaryExport => {
  const { format, version, exportedAt, records } = parseJson(text) ?? {};
  if (format === FORMAT && Number(version) > VERSION) {
    throw new ImportError('newerVersion');
  }
  const hasTables = records && SYNCED_TABLES.every(table => Array.isArray(records[table]));
  if (format !== FORMAT || !exportedAt || !isInstant(exportedAt) || !hasTables) {
    throw new ImportError('notAnExport');
  }
  if (sumBy(SYNCED_TABLES, table => records[table].length) > MAX_ROW_COUNT) {
    throw new ImportError('tooManyRows');
  }

  for (const table of SYNCED_TABLES) {
    const findInvalidField = createFieldChecker(table);
    records[table].forEach((record, index) => {
      const field = findInvalidField(record);
      if (field) {
        throw new ImportError('damagedRecord', { table, position: index + 1, field });
      }
    });
  }
  return { exportedAt, records };
};
