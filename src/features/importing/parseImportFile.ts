import { unzipSync } from 'fflate';

import type { FileStore } from '../../shared/services/FileStore';
import { type CsvTable, parseCsvTable } from './csv/csvTable';
import { type DiaryExport, parseDiaryExport } from './diaryExport/parseDiaryExport';
import { ImportError, MAX_FILE_MEGABYTES } from './ImportError';

declare const TextDecoder: new (
  encoding: string,
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

export type ImportFile =
  | { kind: 'csv'; name: string; table: CsvTable }
  | { kind: 'export'; name: string; diaryExport: DiaryExport };

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Room for the row limit at a kilobyte a record. */
const MAX_UNZIPPED_BYTES = 5 * MAX_FILE_BYTES;
const EXPORT_FILE_NAME = 'evenwave-export.json';

const checkSize = (byteCount: number, limit: number): void => {
  if (byteCount > limit) {
    throw new ImportError('tooLarge');
  }
};

const decodeText = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8');
  }
};

const extractExportJson = (archive: Uint8Array): Uint8Array => {
  try {
    const [json] = Object.values(
      unzipSync(archive, {
        filter: ({ name, originalSize }) => {
          checkSize(originalSize, MAX_UNZIPPED_BYTES);
          return name.split('/').at(-1) === EXPORT_FILE_NAME;
        },
      }),
    );
    if (json) {
      return json;
    }
  } catch (error) {
    if (error instanceof ImportError) {
      throw error;
    }
  }
  throw new ImportError('notAnExport');
};

/** Reads an Evenwave export, zipped or not, or a CSV file. Throws an `ImportError`. */
export const parseImportFile = (name: string, bytes: Uint8Array): ImportFile => {
  checkSize(bytes.length, MAX_FILE_BYTES);
  const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
  const text = decodeText(isZip ? extractExportJson(bytes) : bytes);
  return isZip || text.trimStart().startsWith('{')
    ? { kind: 'export', name, diaryExport: parseDiaryExport(text) }
    : { kind: 'csv', name, table: parseCsvTable(text) };
};

/** Resolves to null when the user cancels. The app's copy of the file is deleted. */
export const pickImportFile = async (fileStore: FileStore): Promise<ImportFile | null> => {
  const file = await fileStore.pickFile();
  if (!file) {
    return null;
  }
  try {
    checkSize(file.byteCount ?? 0, MAX_FILE_BYTES);
    return parseImportFile(file.name, await fileStore.readFile(file.uri));
  } finally {
    await fileStore.deleteFile(file.uri);
  }
};
