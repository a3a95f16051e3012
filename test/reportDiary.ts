import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { DiaryRecords } from '../dev/demo/storeDiary';
import { getRangeEndingOn } from '../src/domain/dates';
import type { DateRange } from '../src/domain/records';
import { readReportData } from '../src/features/report/readReportData';
import { DEFAULT_SECTIONS, type ReportSections } from '../src/features/report/reportOptions';
import { readClock } from '../src/shared/services/useNow';
import { createTestDevice } from './testDevice';

export type TestReportOptions = {
  now?: number;
  range?: DateRange;
  sections?: Partial<ReportSections>;
};

/** By default the last 30 days, with every section and the notes. */
export const readTestReportData = async (
  records: Partial<DiaryRecords>,
  { now, range, sections }: TestReportOptions = {},
) => {
  const { database, clock } = await createTestDevice(records, { now });
  const clockReading = readClock(clock);
  const options = {
    range: range ?? getRangeEndingOn(clockReading.today, 30),
    sections: { ...DEFAULT_SECTIONS, notes: true, ...sections },
  };
  return database.read(reader => readReportData(reader, options, clockReading));
};

/** The text of each page, with each run of white space as one space. */
export const extractPdfPages = (bytes: Uint8Array): string[] => {
  const script = path.join(__dirname, 'printPdfText.mjs');
  const output = execFileSync(process.execPath, [script], { input: bytes, encoding: 'utf8' });
  return (JSON.parse(output) as string[]).map(text => text.replace(/\s+/g, ' '));
};
