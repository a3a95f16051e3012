import type { ColorName } from '../../../shared/theme/colors';

// Lengths are in points. `y` grows downwards from the top of the band that holds the shape.

export type FontWeight = 'regular' | 'semiBold';
export type TextStyle = { size: number; lineHeight: number; weight: FontWeight; color: ColorName };

export const TEXT_STYLES = {
  title: { size: 19, lineHeight: 25, weight: 'semiBold', color: 'text' },
  patient: { size: 10.5, lineHeight: 14, weight: 'regular', color: 'text' },
  subtitle: { size: 9, lineHeight: 13, weight: 'regular', color: 'textSecondary' },
  heading: { size: 10.5, lineHeight: 15, weight: 'semiBold', color: 'text' },
  body: { size: 8.5, lineHeight: 11.5, weight: 'regular', color: 'text' },
  strong: { size: 8.5, lineHeight: 11.5, weight: 'semiBold', color: 'text' },
  secondary: { size: 8.5, lineHeight: 11.5, weight: 'regular', color: 'textSecondary' },
  marker: { size: 8.5, lineHeight: 11.5, weight: 'semiBold', color: 'accent' },
  caption: { size: 7.5, lineHeight: 10.5, weight: 'regular', color: 'textSecondary' },
} satisfies Record<string, TextStyle>;

/** One line of printable text. `y` is the top of its line box. */
export type TextShape = { kind: 'text'; x: number; y: number; text: string; style: TextStyle };

export type LineShape = {
  kind: 'line';
  x: number;
  y: number;
  endX: number;
  endY: number;
  color: ColorName;
  thickness: number;
  isDashed?: boolean;
};

/** An SVG path with its origin at `x`, `y`. */
export type PathShape = {
  kind: 'path';
  x: number;
  y: number;
  path: string;
  scale?: number;
  fill?: ColorName;
  stroke?: { color: ColorName; thickness: number };
};

export type Shape = TextShape | LineShape | PathShape;

/** A horizontal slice of a page, which a page break never divides. */
export type Band = {
  height: number;
  shapes: Shape[];
  keepsWithNext?: boolean;
  /** Inserted before this band when it is the first on a page. */
  continuationBands?: Band[];
};

export const createSpacer = (height: number): Band => ({ height, shapes: [] });

export const createRule = (y: number, width: number, x = 0): LineShape => ({
  kind: 'line',
  x,
  y,
  endX: x + width,
  endY: y,
  color: 'track',
  thickness: 0.6,
});

export const createRoundedPath = (width: number, height: number, maxRadius: number): string => {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const corner = `A${radius} ${radius} 0 0 1`;
  return (
    `M${radius} 0 H${width - radius} ${corner} ${width} ${radius} ` +
    `V${height - radius} ${corner} ${width - radius} ${height} ` +
    `H${radius} ${corner} 0 ${height - radius} V${radius} ${corner} ${radius} 0 Z`
  );
};

export const moveShapes = (shapes: Shape[], offsetX: number, offsetY: number): Shape[] =>
  shapes.map(shape => {
    const position = { x: shape.x + offsetX, y: shape.y + offsetY };
    return shape.kind === 'line'
      ? { ...shape, ...position, endX: shape.endX + offsetX, endY: shape.endY + offsetY }
      : { ...shape, ...position };
  });

/** Joins `bands`, top to bottom, into one. */
export const stackBands = (bands: Band[]): Band => {
  const stack = createSpacer(0);
  for (const band of bands) {
    stack.shapes.push(...moveShapes(band.shapes, 0, stack.height));
    stack.height += band.height;
  }
  return stack;
};

/** Joins `bands`, left to right and `pitch` apart, into one. */
export const alignBands = (bands: Band[], pitch: number): Band => ({
  height: Math.max(0, ...bands.map(band => band.height)),
  shapes: bands.flatMap((band, index) => moveShapes(band.shapes, index * pitch, 0)),
});
