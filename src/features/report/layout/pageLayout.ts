import { sumBy } from '../../../domain/collections';
import type { Block } from '../content/blocks';
import { t } from '../content/reportText';
import { layOutChart } from './chartLayout';
import { layOutFigures, layOutHeader } from './overviewLayout';
import { type Band, createRule, createSpacer, type Shape, stackBands, TEXT_STYLES } from './shapes';
import { layOutTable, layOutTableGroup } from './tableLayout';
import { type Frame, MISSING_CHARACTER } from './text';

export type PaperSize = { width: number; height: number };

const A4: PaperSize = { width: 595.28, height: 841.89 };
const LETTER: PaperSize = { width: 612, height: 792 };
/** The regions in which Unicode CLDR gives US Letter as the paper size. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const PAGE_MARGIN = 36;
const FOOTER_HEIGHT = 16;

export const getPaperSize = (countryCode: string): PaperSize =>
  LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER : A4;

export const getBodyHeight = (paper: PaperSize): number =>
  paper.height - 2 * PAGE_MARGIN - FOOTER_HEIGHT;

export const layOutBlock = (block: Block, frame: Frame): Band[] => {
  switch (block.kind) {
    case 'header':
      return layOutHeader(block, frame);
    case 'figures':
      return layOutFigures(block, frame);
    case 'chart':
      return layOutChart(block, frame);
    case 'table':
      return layOutTable(block, frame);
    case 'tableGroup':
      return layOutTableGroup(block, frame);
  }
};

export const layOutPageHeader = (text: string, frame: Frame): Band => {
  const band = stackBands([
    frame.layOutText(text, TEXT_STYLES.strong, frame.width),
    createSpacer(5),
  ]);
  return { ...band, shapes: [...band.shapes, createRule(band.height, frame.width)] };
};

/** Splits `bands` into the runs that must share a page. */
const groupBands = (bands: Band[]): Band[][] => {
  const groups: Band[][] = [];
  bands.forEach((band, index) => {
    if (bands[index - 1]?.keepsWithNext) {
      groups[groups.length - 1].push(band);
    } else {
      groups.push([band]);
    }
  });
  return groups;
};

type PaginationInput = { summary: Band[]; details: Band[]; pageHeader: Band; bodyHeight: number };

/** Returns the bands of each page. `details` continues a page of `summary`, unless it is page one. */
export const paginateBands = ({
  summary,
  details,
  pageHeader,
  bodyHeight,
}: PaginationInput): Band[][] => {
  const pages: Band[][] = [[]];
  const getHeight = (bands: Band[]): number => sumBy(bands, band => band.height);
  const appendBands = (bands: Band[], minPageNumber: number): void => {
    for (const group of groupBands(bands)) {
      const page = pages[pages.length - 1];
      if (pages.length >= minPageNumber && getHeight(page) + getHeight(group) <= bodyHeight) {
        page.push(...group);
      } else {
        pages.push([pageHeader, ...(group[0].continuationBands ?? []), ...group]);
      }
    }
  };
  appendBands(summary, 1);
  appendBands(details, 2);
  return pages;
};

type PageInput = { bands: Band[]; pageNumber: number; pageCount: number; paper: PaperSize };

/** The shapes of one page with its footer, relative to the page margins. */
export const layOutPage = (
  { bands, pageNumber, pageCount, paper }: PageInput,
  frame: Frame,
): Shape[] => {
  const { shapes } = stackBands(bands);
  const style = TEXT_STYLES.caption;
  const y = getBodyHeight(paper) + FOOTER_HEIGHT - style.lineHeight;
  const pageLabel = t('footer.page', { pageNumber, pageCount });
  const hasMissingCharacter = shapes.some(
    shape => shape.kind === 'text' && shape.text.includes(MISSING_CHARACTER),
  );
  const texts = [
    { x: 0, y, text: t('footer.disclaimer') },
    { x: frame.width - frame.measureText(pageLabel, style), y, text: pageLabel },
    ...(hasMissingCharacter
      ? [{ x: 0, y: y + style.lineHeight, text: t('footer.missing', { mark: MISSING_CHARACTER }) }]
      : []),
  ];
  return [...shapes, ...texts.map((text): Shape => ({ kind: 'text', style, ...text }))];
};
