import { sortBy } from '../../../domain/collections';
import type { LocalDate } from '../../../domain/records';
import type { Columns } from './columnRoles';
import { type CsvTable, listCells } from './csvTable';
import { DATE_ORDERS, type DateOrder, parseDate, splitDateAndTime } from './dateCells';
import {
  DURATION_UNITS,
  type DurationUnit,
  findUnitlessDuration,
  parseDuration,
} from './durationCells';

/** A cell that can be read in several ways, with what it means under each setting. */
export type ReadingQuestion<Setting, Meaning> = {
  cell: string;
  readings: { setting: Setting; meaning: Meaning }[];
};

const listDateReadings = (dateText: string): { setting: DateOrder; meaning: LocalDate }[] =>
  DATE_ORDERS.flatMap(setting => {
    const meaning = parseDate(dateText, setting);
    return meaning ? [{ setting, meaning }] : [];
  });

export const findDateQuestion = (
  table: CsvTable,
  columns: Columns,
): ReadingQuestion<DateOrder, LocalDate> | undefined => {
  const cells = listCells(table, columns.date);
  const dateTexts = [...new Set(cells.map(cell => splitDateAndTime(cell).dateText))];
  const questions = dateTexts.map(cell => ({ cell, readings: listDateReadings(cell) }));
  const countMeanings = ({ readings }: (typeof questions)[number]): number =>
    new Set(readings.map(reading => reading.meaning)).size;
  const [question] = sortBy(questions, candidate => -countMeanings(candidate));
  return question && countMeanings(question) > 1 ? question : undefined;
};

export const findDurationQuestion = (
  table: CsvTable,
  columns: Columns,
): ReadingQuestion<DurationUnit, number> | undefined => {
  const cell = findUnitlessDuration(listCells(table, columns.duration));
  return cell === undefined
    ? undefined
    : {
        cell,
        readings: DURATION_UNITS.map(setting => ({
          setting,
          meaning: parseDuration(cell, setting) ?? 0,
        })),
      };
};
