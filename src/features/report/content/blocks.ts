// The report's content as final text, with no geometry.

export type HeaderBlock = { kind: 'header'; title: string; patient: string; details: string[] };

export type Figure = { value: string; label: string; detail: string };
export type FiguresBlock = { kind: 'figures'; figures: Figure[] };

export type ChartBlock = {
  kind: 'chart';
  title: string;
  bars: { label: string; count: number; isPartial: boolean }[];
  /** `position` is in bars from the left edge. */
  markers: { position: number; label: string | null }[];
  footnote: string;
};

/** `note` is printed below the cells, across the columns after the first. */
export type TableRow = { cells: string[]; note?: string; isEmphasized?: boolean };

export type TableBlock = {
  kind: 'table';
  title: string;
  columns: string[];
  /** Each column's share of the width. Without it, the columns fit their text. */
  columnFractions?: number[];
  rows: TableRow[];
  /** Replaces a table without rows. Without it, such a table is omitted. */
  emptyText?: string;
  footnote?: string;
};

/** Short tables, side by side. */
export type TableGroupBlock = { kind: 'tableGroup'; tables: TableBlock[] };

export type Block = HeaderBlock | FiguresBlock | ChartBlock | TableBlock | TableGroupBlock;

export type ReportContent = {
  title: string;
  /** Identifies the patient and the range on each page after the first. */
  pageHeader: string;
  summary: Block[];
  /** Starts on a page after the first. */
  details: Block[];
};
