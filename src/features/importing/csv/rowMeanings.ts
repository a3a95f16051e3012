import { groupBy, sortBy } from '../../../domain/collections';
import { type DiaryEvent, EVENT_KINDS, SEIZURE_TYPES } from '../../../domain/records';
import { type Columns, normalizeWords } from './columnRoles';
import { type CsvRow, type CsvTable, getCell } from './csvTable';

export const ROW_MEANINGS = [...SEIZURE_TYPES, ...EVENT_KINDS, 'skip'] as const;

/** What the rows with one value are. `seizure` is a seizure without a type. */
export type RowMeaning = (typeof ROW_MEANINGS)[number];

export type RowValue = { key: string; label: string; rowCount: number };

/** The first pattern that matches a value gives its meaning. Older names are included. */
const VALUE_PATTERNS: [RowMeaning | null, RegExp][] = [
  [null, /^(no|none|non)\b|\bnot (a )?seizure|\b(free|pnes|psychogenic|possible|suspected)\b|\?/],
  ['focal_to_bilateral', /focal to bilateral|secondar(y|ily) general|\bfbtc\b/],
  ['tonic_clonic', /tonic clonic|grand mal|\b(gtcs?|tc)\b/],
  ['focal_impaired', /impaired|complex partial|\bfias\b/],
  ['focal_aware', /focal (onset )?aware|simple partial|preserved/],
  ['absence', /absence|petit mal/],
  ['myoclonic', /myoclon/],
  ['atonic', /\batonic|drop attack/],
  ['tonic', /\btonic\b/],
  ['clonic', /\bclonic\b/],
  ['spasm', /\bspasms?\b/],
  ['aura', /\baura\b/],
  ['side_effect', /side effect/],
  ['unknown', /^(seizure )?(unknown|not sure|unclassified)$/],
  ['seizure', /^seizures?$/],
];

const getValueLabel = (row: CsvRow, columns: Columns): string =>
  [getCell(row, columns.kind), getCell(row, columns.type)].filter(Boolean).join(' / ');

export const getValueKey = (row: CsvRow, columns: Columns): string =>
  normalizeWords(getValueLabel(row, columns));

/** The distinct values of the kind and type columns, commonest first. */
export const listRowValues = (table: CsvTable, columns: Columns): RowValue[] =>
  sortBy(
    [...groupBy(table.rows, row => getValueKey(row, columns))].map(([key, rows]) => ({
      key,
      label: getValueLabel(rows[0], columns),
      rowCount: rows.length,
    })),
    value => -value.rowCount,
  );

/** Null when the user must say. In a file with no kind column, a row with no type is a seizure. */
export const guessMeaning = (valueKey: string, columns: Columns): RowMeaning | null => {
  if (valueKey === '') {
    return columns.kind === undefined ? 'seizure' : null;
  }
  return VALUE_PATTERNS.find(([, pattern]) => pattern.test(valueKey))?.[0] ?? null;
};

export const getEventClass = (
  meaning: Exclude<RowMeaning, 'skip'>,
): Pick<DiaryEvent, 'kind' | 'seizureType'> => ({
  kind: EVENT_KINDS.find(kind => kind === meaning) ?? 'seizure',
  seizureType: SEIZURE_TYPES.find(seizureType => seizureType === meaning) ?? null,
});
