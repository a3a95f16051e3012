import type { AccountDatabase } from '../../shared/database/accountDatabase';
import type { Services } from '../../shared/services/Services';
import { readClock } from '../../shared/services/useNow';
import { readReportData } from './readReportData';
import type { ReportOptions } from './reportOptions';

export type ReportFile = { uri: string; fileName: string };

const READ_PROGRESS = 0.1;

/** Writes the PDF to the cache. The caller deletes it. See `buildReportPdf` for `onProgress`. */
export const createReportFile = async (
  database: AccountDatabase,
  { clock, fileStore }: Pick<Services, 'clock' | 'fileStore'>,
  options: ReportOptions,
  onProgress: (fraction: number) => Promise<void>,
): Promise<ReportFile> => {
  await onProgress(0);
  const data = await database.read(reader => readReportData(reader, options, readClock(clock)));
  await onProgress(READ_PROGRESS);
  // The dynamic import keeps the evaluation of pdf-lib and fontkit out of the app's launch.
  const [{ buildReportPdf }, regular, semiBold] = await Promise.all([
    import('./buildReportPdf'),
    fileStore.readAsset('fonts/Inter-Regular.ttf'),
    fileStore.readAsset('fonts/Inter-SemiBold.ttf'),
  ]);
  const bytes = await buildReportPdf(data, { regular, semiBold }, onProgress);
  const fileName = `evenwave-report-${options.range.from}-to-${options.range.to}.pdf`;
  return { uri: await fileStore.writeCacheFile(fileName, bytes), fileName };
};
