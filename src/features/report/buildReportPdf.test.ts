import { PDFDocument } from '@cantoo/pdf-lib';
import { readFileSync } from 'node:fs';

import { SAMPLE_DIARIES } from '../../../dev/demo/sampleDiaries';
import {
  buildDoseLog,
  buildMedication,
  buildProfile,
  buildSlot,
  parseLocalTime,
  TIMEZONE,
  USER_ID,
} from '../../../test/builders';
import { buildSeizure } from '../../../test/buildPeriod';
import { extractPdfPages, readTestReportData } from '../../../test/reportDiary';
import { listDates } from '../../domain/dates';
import { setRegionSettings } from '../../shared/localization/formatDates';
import { buildReportPdf } from './buildReportPdf';

const FONT_FILES = {
  regular: new Uint8Array(readFileSync('assets/fonts/Inter-Regular.ttf')),
  semiBold: new Uint8Array(readFileSync('assets/fonts/Inter-SemiBold.ttf')),
};

const buildPdf = async (records, options = {}, onProgress = jest.fn()) =>
  buildReportPdf(await readTestReportData(records, options), FONT_FILES, onProgress);

const buildPages = async (records, options = {}) =>
  extractPdfPages(await buildPdf(records, options));

const MANY_SEIZURES = Array.from({ length: 120 }, () => buildSeizure('2027-01-05 09:00'));

test('prints the counts by type on page one', async () => {
  const events = [
    buildSeizure('2027-01-02 09:00', { seizureType: 'absence', seizureCount: 4 }),
    buildSeizure('2027-01-04 09:00', { seizureType: 'absence' }),
    buildSeizure('2027-01-06 09:00', { seizureType: 'tonic_clonic' }),
    buildSeizure('2027-01-07 09:00', { kind: 'aura' }),
  ];

  const [page] = await buildPages({ events });

  expect(page).toContain('6 seizures');
  expect(page).toContain('Absence 5 14.0');
  expect(page).toContain('Tonic-clonic 1 2.8');
});

test('keeps the earlier amounts after a dose change, and shows one change', async () => {
  const medication = buildMedication();
  const firstSlot = buildSlot(medication, { doseAmount: 25 });
  const { seriesId } = firstSlot;
  const secondSlot = buildSlot(medication, { seriesId, startDate: '2027-01-15', doseAmount: 50 });
  const logs = listDates({ from: '2027-01-01', to: '2027-01-20' }).map(date =>
    buildDoseLog(date < secondSlot.startDate ? firstSlot : secondSlot, date),
  );

  const pages = await buildPages(
    { medications: [medication], schedule_slots: [firstSlot, secondSlot], dose_logs: logs },
    { now: parseLocalTime('2027-01-20 12:00') },
  );

  expect(pages[1]).toContain('14 × 25 mg');
  expect(pages[1]).toContain('6 × 50 mg');
  expect(pages[1].match(/Medication change Lamotrigine.*?day/g)).toEqual([
    'Medication change Lamotrigine to 50 mg a day',
  ]);
});

test('prints every word of a 2,000-character note', async () => {
  const notes = 'She said "stay", then called for help.\nIt passed. '.repeat(40);

  const pages = await buildPages({ events: [buildSeizure('2027-01-05 09:00', { notes })] });

  const text = pages.join(' ');
  expect(text.match(/She said "stay", then called for help\./g)).toHaveLength(40);
  expect(text.match(/It passed\./g)).toHaveLength(40);
});

test('prints Latin, Greek and Cyrillic letters, and marks and explains an emoji', async () => {
  const [firstPage, secondPage] = await buildPages({
    profiles: [buildProfile({ displayName: 'Łukasz Erdős' })],
    events: [buildSeizure('2027-01-05 09:00', { notes: 'Приступ ночью 😴 ύπνος' })],
  });

  expect(firstPage).toContain('Łukasz Erdős');
  expect(firstPage).not.toContain('□');
  expect(secondPage).toContain('Приступ ночью □ ύπνος');
  expect(secondPage).toContain('□ marks a character that this report’s font cannot print');
});

test('keeps the digits of an amount in order after a right-to-left name', async () => {
  const medication = buildMedication({ name: 'קפרה' });
  const slot = buildSlot(medication, { doseAmount: 500 });

  const [page] = await buildPages({ medications: [medication], schedule_slots: [slot] });

  expect(page).toContain('□□□□ 500 mg once a day');
});

test('gives an empty diary one page that says nothing was logged', async () => {
  const pages = await buildPages({});

  expect(pages).toEqual([expect.stringContaining('No seizures logged in this period.')]);
  expect(pages[0]).toContain('entries on 0 of 30 days');
});

test('repeats the name, the table header and the page number on each timeline page', async () => {
  const pages = await buildPages({ events: MANY_SEIZURES });

  expect(pages.length).toBeGreaterThan(3);
  pages.slice(1).forEach((page, index) => {
    expect(page).toContain('Sam · 12 December 2026 to 10 January 2027');
    expect(page).toContain('Date Time Entry Duration Details');
    expect(page).toContain(`Page ${index + 2} of ${pages.length}`);
  });
});

test('fits the summary of a typical diary on one Letter page', async () => {
  setRegionSettings({ countryCode: 'US', uses24HourClock: false });
  const now = parseLocalTime('2027-01-10 20:00');
  const owner = { userId: USER_ID, email: 'sam@example.com', now, timezone: TIMEZONE };
  const range = { from: '2026-07-15', to: '2027-01-10' };

  const [page] = await buildPages(SAMPLE_DIARIES.typical(owner), { now, range });

  expect(page).toContain('Side effects Reported Times');
});

test.each([
  ['GB', 595.28],
  ['US', 612],
])('uses the paper size of region %s', async (countryCode, expectedWidth) => {
  setRegionSettings({ countryCode, uses24HourClock: true });

  const document = await PDFDocument.load(await buildPdf({}));

  expect(document.getPage(0).getWidth()).toBe(expectedWidth);
});

test('reports increasing progress at least once a page', async () => {
  const onProgress = jest.fn();

  const document = await PDFDocument.load(
    await buildPdf({ events: MANY_SEIZURES }, {}, onProgress),
  );

  const fractions = onProgress.mock.calls.flat();
  expect(new Set(fractions).size).toBeGreaterThan(document.getPageCount());
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});
