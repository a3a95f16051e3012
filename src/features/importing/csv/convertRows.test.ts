import { parseLocalTime, TIMEZONE } from '../../../../test/builders';
import { convertRows } from './convertRows';
import { guessColumns, guessSettings } from './csvSettings';
import { parseCsvTable } from './csvTable';

const NOW = parseLocalTime('2027-01-10 12:00');
const CLEAN_FILE = 'Date,Type,Duration (s),Notes\n2026-11-14 19:30,Absence,90,"At home, alone"\n';

const guessFileSettings = (text: string) => {
  const table = parseCsvTable(text);
  return guessSettings(table, guessColumns(table), TIMEZONE);
};

const convertFile = (text: string, answers = {}) =>
  convertRows(parseCsvTable(text), { ...guessFileSettings(text), ...answers }, NOW);

test('converts a clean file', () => {
  expect(convertFile(CLEAN_FILE).events).toMatchObject([
    {
      kind: 'seizure',
      seizureType: 'absence',
      startedAt: '2026-11-14T19:30:00.000Z',
      durationSec: 90,
      notes: 'At home, alone',
      source: 'import',
    },
  ]);
});

test.each([
  ['semicolons', 'Date;Type;Duration (s);Notes\n2026-11-14 19:30;Absence;90;At home, alone'],
  ['tabs', 'Date\tType\tDuration (s)\tNotes\n2026-11-14 19:30\tAbsence\t90\tAt home, alone'],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['title rows', `My seizure diary\nExport date,2027-01-09\n\n${CLEAN_FILE}`],
  ['empty rows', `${CLEAN_FILE.replace('\n', '\n\n,,,\n')},,,\n`],
  [
    'other letter case',
    'DATE,TYPE,DURATION (S),NOTES\n2026-11-14 19:30,ABSENCE,90,"At home, alone"',
  ],
  ['a time column', 'Date,Time,Type,Seconds,Notes\n14/11/2026,19:30,Absence,90,"At home, alone"'],
  ['a 12-hour time', CLEAN_FILE.replace('2026-11-14 19:30', '11/14/2026 7:30 PM')],
  [
    'a month name',
    CLEAN_FILE.replace('2026-11-14 19:30', '"Saturday, 14th November 2026 at 7.30pm"'),
  ],
  ['a duration of 1:30', CLEAN_FILE.replace(',90,', ',1:30,')],
  ['a duration in words', CLEAN_FILE.replace(',90,', ',1 min 30 sec,')],
  ['a duration in minutes', CLEAN_FILE.replace('(s)', '(min)').replace(',90,', ',"1,5",')],
])('reads a file with %s as the clean one', (_variant, text) => {
  expect(convertFile(text)).toEqual(convertFile(CLEAN_FILE));
});

test('asks which of day and month comes first when every date allows both', () => {
  expect(guessFileSettings('Date,Notes\n01/02/2026,\n03/04/2026,').dateOrder).toBeNull();
});

test('takes the date order from a date that allows only one', () => {
  expect(guessFileSettings('Date,Notes\n01/02/2026,\n03/14/2026,').dateOrder).toBe('monthFirst');
});

test.each(['2', '01:30:00'])('asks how long a duration of "%s" is', duration => {
  expect(guessFileSettings(`Date,Duration\n2026-11-14,${duration}`).durationUnit).toBeNull();
});

test.each(['Took medication', 'No seizure', 'Possible absence'])('asks what "%s" means', value => {
  const { meanings } = guessFileSettings(`Date,Type\n2026-11-14,${value}`);

  expect([...meanings.values()]).toEqual([null]);
});

test('reads the times in the stated zone', () => {
  const [event] = convertFile(CLEAN_FILE, { timezone: 'Asia/Kathmandu' }).events;

  expect(event.startedAt).toBe('2026-11-14T13:45:00.000Z');
});

test('prefers the offset that a time states', () => {
  const [event] = convertFile(CLEAN_FILE.replace(' 19:30', 'T19:30:00-05:00')).events;

  expect(event.startedAt).toBe('2026-11-15T00:30:00.000Z');
});

test('gives two rows with the same timestamp different ids', () => {
  const { events } = convertFile('Date,Type\n2026-11-14 19:30,Absence\n2026-11-14 19:30,Absence');

  expect(new Set(events.map(event => event.id)).size).toBe(2);
});

test('leaves out a day with a count of 0', () => {
  const { events } = convertFile('Date,Seizures\n2026-11-13,0\n2026-11-14,3');

  expect(events).toMatchObject([{ seizureCount: 3 }]);
});

test('lists an unreadable row with its line in the file', () => {
  const text = 'Date,Notes\n2026-11-14,"two\nlines"\n\n2026-02-30,none';

  expect(convertFile(text).problems).toEqual([
    { lineNumber: 5, reason: '“2026-02-30” isn’t a date.' },
  ]);
});

test.each([
  ['2026-11-14 25:00,Absence,9,', 'isn’t a time'],
  ['2027-02-01 10:00,Absence,9,', 'in the future'],
  ['2026-11-14 10:00,Absence,86401,', 'up to 24 hours'],
  ['2026-11-14 10:00,Absence,"1,000",', 'clear duration'],
  ['2026-11-14 10:00,Absence,9,at home, alone', 'beyond the last column'],
  [`2026-11-14 10:00,Absence,9,${'x'.repeat(2001)}`, '2000 characters'],
])('explains what is wrong with row %#', (row, expectedReason) => {
  expect(convertFile(CLEAN_FILE + row).problems).toEqual([
    { lineNumber: 3, reason: expect.stringContaining(expectedReason) },
  ]);
});
