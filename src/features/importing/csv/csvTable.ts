import Papa from 'papaparse';

import { sortBy } from '../../../domain/collections';
import { ImportError, MAX_ROW_COUNT } from '../ImportError';
import { findHeaderRole } from './columnRoles';
import { isDateCell } from './dateCells';

export type CsvRow = { lineNumber: number; cells: string[] };

/** A header is empty when the file does not name that column. */
export type CsvTable = { headers: string[]; rows: CsvRow[] };

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for among this many rows. */
const LEADING_ROW_COUNT = 30;

const hasContent = (row: CsvRow): boolean => row.cells.some(cell => cell !== '');

const parseRows = (text: string, delimiter: string, rowLimit: number) => {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: rowLimit });
  let nextLineNumber = 1;
  const rows = data.map((cells): CsvRow => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.map(cell => cell.trim()) };
  });
  return { rows: rows.filter(hasContent), brokenRow: rows[errors[0]?.row ?? -1] };
};

const countNamedColumns = ({ cells }: CsvRow): number =>
  cells.some(isDateCell) ? 0 : new Set(cells.map(findHeaderRole).filter(Boolean)).size;

/** The row that names the most columns, or else the one above the first date. -1 if neither. */
const findHeaderIndex = (rows: CsvRow[]): number => {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const counts = leadingRows.map(countNamedColumns);
  const bestCount = Math.max(...counts);
  return bestCount > 1
    ? counts.indexOf(bestCount)
    : Math.max(leadingRows.findIndex(row => row.cells.some(isDateCell)) - 1, -1);
};

/**
 * The delimiter that yields the most column names and dates. Papa Parse's own guess counts fields,
 * which title rows and decimal commas mislead.
 */
const chooseDelimiter = (text: string): string =>
  sortBy(DELIMITERS, delimiter => {
    const { rows } = parseRows(text, delimiter, LEADING_ROW_COUNT);
    const namedColumnCount = Math.max(0, ...rows.map(countNamedColumns));
    const datedRowCount = rows.filter(
      row => row.cells.length > 1 && row.cells.some(isDateCell),
    ).length;
    return -(namedColumnCount * LEADING_ROW_COUNT + datedRowCount);
  })[0];

export const parseCsvTable = (fileText: string): CsvTable => {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { rows, brokenRow } = parseRows(text, chooseDelimiter(text), 0);
  // A stray quote swallows the rows after it, so no part of such a file can be trusted.
  if (brokenRow) {
    throw new ImportError('brokenQuote', { lineNumber: brokenRow.lineNumber });
  }

  const headerIndex = findHeaderIndex(rows);
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) {
    throw new ImportError('noRows');
  }
  if (dataRows.length > MAX_ROW_COUNT) {
    throw new ImportError('tooManyRows');
  }
  return { headers: rows[headerIndex]?.cells ?? dataRows[0].cells.map(() => ''), rows: dataRows };
};

export const getCell = (row: CsvRow, columnIndex: number | undefined): string =>
  row.cells[columnIndex ?? -1] ?? '';

/** The column's non-empty cells. */
export const listCells = (table: CsvTable, columnIndex: number | undefined): string[] =>
  table.rows.map(row => getCell(row, columnIndex)).filter(Boolean);
