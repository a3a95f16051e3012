export const COLUMN_ROLES = [
  'date',
  'time',
  'kind',
  'type',
  'duration',
  'count',
  'triggers',
  'notes',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The index of the column that has each role. */
export type Columns = Partial<Record<ColumnRole, number>>;

/** The first pattern that matches a header gives its role. */
const HEADER_PATTERNS: [ColumnRole | null, RegExp][] = [
  [null, /\b(id|end|ended|updated|created|zone|timezone|birth|recovery|dose)\b/],
  ['duration', /\b(duration|length|lasted|how long|seconds|secs?|minutes|mins?)\b/],
  ['notes', /\b(notes?|comments?|description|details|remarks)\b/],
  ['triggers', /\btriggers?\b/],
  ['count', /\b(count|number of|how many|quantity)\b|^seizures$/],
  ['date', /\b(date|datetime|timestamp|when|started)\b|^day$/],
  ['time', /\b(time|start|onset)\b/],
  ['kind', /^(kind|category|event|entry|(event|entry|record) (type|kind))$/],
  ['type', /\b(type|classification)\b|^seizure$/],
];

/** "Seizure_Type" and "seizureType" both become "seizure type". */
export const normalizeWords = (text: string): string =>
  text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_()[\]/:.-]+/g, ' ')
    .trim();

export const findHeaderRole = (header: string): ColumnRole | null =>
  HEADER_PATTERNS.find(([, pattern]) => pattern.test(normalizeWords(header)))?.[0] ?? null;
