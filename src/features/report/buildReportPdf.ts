import i18next from 'i18next';

import { getRegionSettings } from '../../shared/localization/formatDates';
import { composeReport } from './content/composeReport';
import {
  getBodyHeight,
  getPaperSize,
  layOutBlock,
  layOutPage,
  layOutPageHeader,
  PAGE_MARGIN,
  paginateBands,
} from './layout/pageLayout';
import type { Band } from './layout/shapes';
import { createTypesetter } from './layout/text';
import { createPdfWriter, type FontFiles } from './pdf/pdfWriter';
import type { ReportData } from './readReportData';

/** The progress at which the layout starts and at which the drawing starts. */
const LAYOUT_START = 0.2;
const DRAWING_START = 0.45;

/**
 * `onProgress` receives a fraction from 0 to 1 and is awaited before each block and each page.
 * Its rejection aborts the build.
 */
export const buildReportPdf = async (
  data: ReportData,
  fontFiles: FontFiles,
  onProgress: (fraction: number) => Promise<void>,
): Promise<Uint8Array> => {
  const content = composeReport(data);
  const paper = getPaperSize(getRegionSettings().countryCode);
  const writer = await createPdfWriter(fontFiles, paper);
  const frame = { ...createTypesetter(writer.getAdvance), width: paper.width - 2 * PAGE_MARGIN };

  const summary = content.summary.flatMap(block => layOutBlock(block, frame));
  const detailBands: Band[][] = [];
  for (const [index, block] of content.details.entries()) {
    await onProgress(
      LAYOUT_START + (DRAWING_START - LAYOUT_START) * (index / content.details.length),
    );
    detailBands.push(layOutBlock(block, frame));
  }
  const pages = paginateBands({
    summary,
    details: detailBands.flat(),
    pageHeader: layOutPageHeader(content.pageHeader, frame),
    bodyHeight: getBodyHeight(paper),
  });

  for (const [index, bands] of pages.entries()) {
    await onProgress(DRAWING_START + (1 - DRAWING_START) * (index / pages.length));
    writer.addPage(
      layOutPage({ bands, pageNumber: index + 1, pageCount: pages.length, paper }, frame),
    );
  }
  await onProgress(1);
  return writer.save({
    title: content.title,
    creator: i18next.t('appName'),
    creationTime: data.now,
  });
};
