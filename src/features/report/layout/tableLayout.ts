import { sortBy, splitIntoBatches, sumBy } from '../../../domain/collections';
import type { TableBlock, TableGroupBlock, TableRow } from '../content/blocks';
import { t } from '../content/reportText';
import {
  alignBands,
  type Band,
  createRule,
  createSpacer,
  stackBands,
  TEXT_STYLES,
  type TextShape,
  type TextStyle,
} from './shapes';
import { type Frame, layOutHeading } from './text';

const COLUMN_GAP = 8;
const ROW_PADDING = 2.25;
const GROUP_GAP = 28;
/** A page break can divide a longer row after each this many lines. */
const MAX_BAND_LINE_COUNT = 6;

type Column = { x: number; textWidth: number };
type LineSegment = Pick<TextShape, 'x' | 'text' | 'style'>;

const getRowStyle = (row: TableRow): TextStyle =>
  row.isEmphasized ? TEXT_STYLES.strong : TEXT_STYLES.body;

/** Narrow columns keep their text on one line, and the widest share the remaining width. */
const fitColumnWidths = ({ columns, rows }: TableBlock, frame: Frame): number[] => {
  const widths = columns
    .map((title, index) =>
      rows.reduce(
        (width, row) => Math.max(width, frame.measureText(row.cells[index], getRowStyle(row))),
        frame.measureText(title, TEXT_STYLES.secondary),
      ),
    )
    .map(textWidth => Math.ceil(textWidth) + COLUMN_GAP);
  let remainingWidth = frame.width;
  sortBy([...widths.keys()], index => widths[index]).forEach((index, rank) => {
    widths[index] = Math.min(widths[index], remainingWidth / (widths.length - rank));
    remainingWidth -= widths[index];
  });
  return widths.map(width => width + remainingWidth / widths.length);
};

const layOutColumns = (table: TableBlock, frame: Frame): Column[] => {
  const widths =
    table.columnFractions?.map(fraction => fraction * frame.width) ?? fitColumnWidths(table, frame);
  return widths.map((width, index) => ({
    x: sumBy(widths.slice(0, index), value => value),
    textWidth: width - COLUMN_GAP,
  }));
};

const listRowLines = (
  { cells, note = '' }: TableRow,
  style: TextStyle,
  columns: Column[],
  frame: Frame,
): LineSegment[][] => {
  const lines: LineSegment[][] = [];
  columns.forEach(({ x, textWidth }, columnIndex) => {
    frame.wrapText(cells[columnIndex], style, textWidth).forEach((text, lineIndex) => {
      (lines[lineIndex] ??= []).push({ x, text, style });
    });
  });
  const { x } = columns[1];
  for (const text of frame.wrapText(note, TEXT_STYLES.secondary, frame.width - x)) {
    lines.push([{ x, text, style: TEXT_STYLES.secondary }]);
  }
  return lines;
};

const layOutRow = (lines: LineSegment[][], width: number): Band[] =>
  splitIntoBatches(lines, MAX_BAND_LINE_COUNT).map((batch, batchIndex, batches) => {
    const { lineHeight } = TEXT_STYLES.body;
    const top = batchIndex === 0 ? ROW_PADDING : 0;
    const isLast = batchIndex === batches.length - 1;
    const height = top + batch.length * lineHeight + (isLast ? ROW_PADDING : 0);
    const texts = batch.flatMap((segments, lineIndex) =>
      segments.map(({ x, text, style }): TextShape => ({
        kind: 'text',
        x,
        y: top + lineIndex * lineHeight,
        text,
        style,
      })),
    );
    return { height, shapes: isLast ? [...texts, createRule(height, width)] : texts };
  });

export const layOutTable = (table: TableBlock, frame: Frame): Band[] => {
  const { title, rows, emptyText, footnote } = table;
  const layOutParagraph = (text: string, style: TextStyle): Band =>
    stackBands([createSpacer(ROW_PADDING), frame.layOutText(text, style, frame.width)]);
  if (rows.length === 0) {
    return emptyText
      ? [layOutHeading(title, frame), layOutParagraph(emptyText, TEXT_STYLES.secondary)]
      : [];
  }

  const columns = layOutColumns(table, frame);
  const layOutCells = (row: TableRow, style: TextStyle): Band[] =>
    layOutRow(listRowLines(row, style, columns, frame), frame.width);
  const header = stackBands(layOutCells({ cells: table.columns }, TEXT_STYLES.secondary));
  const continuationBands = [layOutHeading(t('continued', { title }), frame), header];
  const rowBands = rows
    .flatMap(row => layOutCells(row, getRowStyle(row)))
    .map((band, index, bands) => ({
      ...band,
      continuationBands,
      keepsWithNext: Boolean(footnote) && index === bands.length - 1,
    }));
  return [
    layOutHeading(title, frame),
    { ...header, keepsWithNext: true },
    ...rowBands,
    ...(footnote ? [layOutParagraph(footnote, TEXT_STYLES.caption)] : []),
  ];
};

export const layOutTableGroup = ({ tables }: TableGroupBlock, frame: Frame): Band[] => {
  const width = (frame.width - GROUP_GAP) / 2;
  const bands = tables.map(table => stackBands(layOutTable(table, { ...frame, width })));
  const band = alignBands(bands, width + GROUP_GAP);
  return band.height === 0 ? [] : [band];
};
