import { type Columns, findHeaderRole, normalizeWords } from './columnRoles';
import { type CsvTable, getCell, listCells } from './csvTable';
import { type DateOrder, isDateCell, listPlausibleDateOrders } from './dateCells';
import { type DurationUnit, guessDurationUnit } from './durationCells';
import { findDateQuestion } from './readingQuestions';
import { guessMeaning, listRowValues, type RowMeaning } from './rowMeanings';

const SAMPLE_ROW_COUNT = 20;

/** How to read a table. A null is a question that the user has yet to answer. */
export type CsvSettings = {
  columns: Columns;
  dateOrder: DateOrder | null;
  durationUnit: DurationUnit | null;
  timezone: string;
  /** By value key. */
  meanings: Map<string, RowMeaning | null>;
};

export const guessColumns = ({ headers, rows }: CsvTable): Columns => {
  const columns: Columns = {};
  const dateIndexes = headers
    .map((_, index) => index)
    .filter(index => rows.slice(0, SAMPLE_ROW_COUNT).some(row => isDateCell(getCell(row, index))));

  headers.forEach((header, index) => {
    const role = findHeaderRole(header);
    // "Start time" may hold whole dates, and "Day" may hold only weekdays.
    const actualRole = role === 'time' && dateIndexes.includes(index) ? 'date' : role;
    if (actualRole && (actualRole !== 'date' || dateIndexes.includes(index))) {
      columns[actualRole] ??= index;
    }
  });
  return { date: dateIndexes[0], ...columns };
};

/** Guesses whatever the cells of `columns` settle, and leaves the rest as questions. */
export const guessSettings = (table: CsvTable, columns: Columns, timezone: string): CsvSettings => {
  const dateOrders = listPlausibleDateOrders(listCells(table, columns.date));
  const durationHeader = normalizeWords(table.headers[columns.duration ?? -1] ?? '');
  return {
    columns,
    timezone,
    dateOrder: dateOrders.length > 1 && findDateQuestion(table, columns) ? null : dateOrders[0],
    durationUnit: guessDurationUnit(durationHeader, listCells(table, columns.duration)),
    meanings: new Map(
      listRowValues(table, columns).map(({ key }) => [key, guessMeaning(key, columns)]),
    ),
  };
};
