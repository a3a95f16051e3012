import i18next from 'i18next';
import { v5 } from 'uuid';

import { MINUTE_MS, SECOND_MS, toInstant } from '../../../domain/dates';
import { createEventDraft, UNKNOWN_IMPORT_TIME } from '../../../domain/eventDrafts';
import { LIMITS } from '../../../domain/limits';
import type { DiaryEvent, Draft } from '../../../domain/records';
import { deduplicateTags, findDefaultTag } from '../../../domain/tags';
import { resolveWallClock } from '../../../domain/timezones';
import { findFutureTimeError, findTextError } from '../../../shared/forms/fieldSchemas';
import type { CsvSettings } from './csvSettings';
import { type CsvRow, type CsvTable, getCell } from './csvTable';
import { type DateOrder, parseDate, parseTime, splitDateAndTime } from './dateCells';
import { type DurationUnit, parseDuration } from './durationCells';
import { getEventClass, getValueKey } from './rowMeanings';

export type RowProblem = { lineNumber: number; reason: string };

export type ConvertedRows = {
  events: Draft<DiaryEvent>[];
  problems: RowProblem[];
  skippedCount: number;
  untimedCount: number;
};

export type AnsweredSettings = CsvSettings & { dateOrder: DateOrder; durationUnit: DurationUnit };

/** Fixed, so that a row has the same id on every phone and after a restore into another account. */
const IMPORT_NAMESPACE = '3d0f7f0e-5c1b-4a86-b7a2-91e4c6d85f27';
const EMPTY_CELL_PATTERN = /^(|-+|–|—|\?|n\/?a|null|none|unknown)$/i;

class RowError extends Error {}

const rejectCell = (
  reason: 'date' | 'time' | 'future' | 'duration' | 'count' | 'extraCells' | 'triggers',
  text: string,
): never => {
  throw new RowError(i18next.t(`importing:rowProblems.${reason}`, { text: text.slice(0, 40) }));
};

const getOptionalCell = (row: CsvRow, columnIndex: number | undefined): string | null => {
  const cell = getCell(row, columnIndex);
  return EMPTY_CELL_PATTERN.test(cell) ? null : cell;
};

const readStart = (
  row: CsvRow,
  { columns, dateOrder, timezone }: AnsweredSettings,
  now: number,
) => {
  const dateCell = getCell(row, columns.date);
  const { dateText, timeText: timeInDateCell } = splitDateAndTime(dateCell);
  const date = parseDate(dateText, dateOrder) ?? rejectCell('date', dateCell);
  const timeText = getOptionalCell(row, columns.time) ?? timeInDateCell;
  const { timeOfDay, seconds, utcOffsetMinutes } =
    parseTime(timeText || UNKNOWN_IMPORT_TIME) ?? rejectCell('time', timeText);

  const minuteStart =
    utcOffsetMinutes === null
      ? resolveWallClock(date, timeOfDay, timezone)
      : resolveWallClock(date, timeOfDay, 'UTC') - utcOffsetMinutes * MINUTE_MS;
  const time = minuteStart + seconds * SECOND_MS;
  if (findFutureTimeError(time, now)) {
    rejectCell('future', dateCell);
  }
  return { time, wallClock: `${date} ${timeOfDay}:${seconds}`, isTimed: timeText !== '' };
};

const readDuration = (row: CsvRow, { columns, durationUnit }: AnsweredSettings): number | null => {
  const cell = getOptionalCell(row, columns.duration);
  if (cell === null) {
    return null;
  }
  const seconds = parseDuration(cell, durationUnit);
  return seconds !== null && seconds <= LIMITS.durationSec ? seconds : rejectCell('duration', cell);
};

const readCount = (row: CsvRow, { columns }: AnsweredSettings): number => {
  const cell = getOptionalCell(row, columns.count) ?? '1';
  const count = /^\d+([.,]0{1,2})?$/.test(cell) ? parseInt(cell, 10) : NaN;
  return count <= LIMITS.seizureCount ? count : rejectCell('count', cell);
};

const readTriggers = (row: CsvRow, { columns }: AnsweredSettings): string[] => {
  const cell = getOptionalCell(row, columns.triggers) ?? '';
  const tags = cell.split(/[,;|\n]/).map(tag => findDefaultTag(tag) ?? tag.trim());
  const triggers = deduplicateTags(tags.filter(Boolean));
  const isValid =
    triggers.length <= LIMITS.tagCount &&
    !triggers.some(tag => findTextError(tag, LIMITS.tagLength));
  return isValid ? triggers : rejectCell('triggers', cell);
};

const readNotes = (row: CsvRow, { columns }: AnsweredSettings): string => {
  const notes = getCell(row, columns.notes);
  const problem = findTextError(notes, LIMITS.notesLength);
  if (problem) {
    throw new RowError(i18next.t('importing:rowProblems.notes', { problem }));
  }
  return notes;
};

/**
 * Turns each row into an event or a problem. An event's id follows from its stated time, its value
 * and how many such rows precede it, so a second import adds nothing and equal rows both count.
 */
export const convertRows = (
  table: CsvTable,
  settings: AnsweredSettings,
  now: number,
): ConvertedRows => {
  const result: ConvertedRows = { events: [], problems: [], skippedCount: 0, untimedCount: 0 };
  const occurrenceCounts = new Map<string, number>();

  const convertRow = (row: CsvRow): void => {
    // An unquoted delimiter has shifted this row's cells.
    const extraText = row.cells.slice(table.headers.length).join('');
    if (extraText !== '') {
      rejectCell('extraCells', extraText);
    }
    const valueKey = getValueKey(row, settings.columns);
    const meaning = settings.meanings.get(valueKey) ?? 'skip';
    const count = meaning === 'skip' ? 0 : readCount(row, settings);
    if (meaning === 'skip' || count === 0) {
      result.skippedCount += 1;
      return;
    }

    const start = readStart(row, settings, now);
    const identity = `${start.wallClock}|${valueKey}`;
    const occurrence = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrence);
    const eventClass = getEventClass(meaning);
    result.events.push(
      createEventDraft({
        id: v5(`${identity}|${occurrence}`, IMPORT_NAMESPACE),
        ...eventClass,
        startedAt: toInstant(start.time),
        timezone: settings.timezone,
        seizureCount: eventClass.kind === 'seizure' ? count : 1,
        durationSec: readDuration(row, settings),
        triggers: readTriggers(row, settings),
        notes: readNotes(row, settings),
        source: 'import',
      }),
    );
    result.untimedCount += Number(!start.isTimed);
  };

  for (const row of table.rows) {
    try {
      convertRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      result.problems.push({ lineNumber: row.lineNumber, reason: error.message });
    }
  }
  return result;
};
