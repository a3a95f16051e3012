export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 100_000;

export type ImportErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'notUtf8'
  | 'noRows'
  | 'brokenQuote'
  | 'notAnExport'
  | 'newerVersion'
  | 'damagedRecord';

/** The whole file is refused. `code` selects the user's message and `details` fills it in. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: Record<string, string | number> = {},
  ) {
    super(`the import file was refused with code ${code}`);
    this.name = 'ImportError';
  }
}
