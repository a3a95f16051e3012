import {
  type Band,
  createSpacer,
  type FontWeight,
  stackBands,
  TEXT_STYLES,
  type TextStyle,
} from './shapes';

/** Printed in place of each character that the font lacks. */
export const MISSING_CHARACTER = '□';

/** The advance at size 1. Undefined for a character that the font lacks. */
export type GetAdvance = (character: string, weight: FontWeight) => number | undefined;

/** Soft hyphens, joiners, direction marks and variation selectors, which have no shape. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;

export type Typesetter = {
  /** The width of the longest line of `text`, unwrapped. */
  measureText(text: string, style: TextStyle): number;
  /** Breaks at spaces, and inside a word only when the word is wider than `maxWidth`. */
  wrapText(text: string, style: TextStyle, maxWidth: number): string[];
  layOutText(text: string, style: TextStyle, maxWidth: number): Band;
};

export const createTypesetter = (getAdvance: GetAdvance): Typesetter => {
  const toPrintable = (line: string): string =>
    PRINTABLE_ASCII_PATTERN.test(line)
      ? line
      : [...line.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/\s/g, ' ')]
          .map(character =>
            getAdvance(character, 'regular') === undefined ? MISSING_CHARACTER : character,
          )
          .join('');

  const splitLines = (text: string): string[] => text.split(LINE_BREAK_PATTERN).map(toPrintable);

  const advanceCaches = { regular: new Map<string, number>(), semiBold: new Map<string, number>() };
  const measureLine = (line: string, { size, weight }: TextStyle): number => {
    let advance = advanceCaches[weight].get(line);
    if (advance === undefined) {
      advance = [...line].reduce((sum, character) => sum + (getAdvance(character, weight) ?? 0), 0);
      advanceCaches[weight].set(line, advance);
    }
    return advance * size;
  };

  const wrapLine = (line: string, style: TextStyle, maxWidth: number): string[] => {
    if (measureLine(line, style) <= maxWidth) {
      return [line];
    }
    const segments = (line.match(/\S+ ?/g) ?? []).flatMap(word =>
      measureLine(word.trimEnd(), style) > maxWidth ? [...word] : [word],
    );
    const lines = [''];
    let lineWidth = 0;
    for (const segment of segments) {
      if (lineWidth > 0 && lineWidth + measureLine(segment.trimEnd(), style) > maxWidth) {
        lines.push('');
        lineWidth = 0;
      }
      lines[lines.length - 1] += segment;
      lineWidth += measureLine(segment, style);
    }
    return lines.map(wrappedLine => wrappedLine.trim());
  };

  const wrapText: Typesetter['wrapText'] = (text, style, maxWidth) =>
    text === '' ? [] : splitLines(text).flatMap(line => wrapLine(line, style, maxWidth));

  return {
    wrapText,
    measureText: (text, style) =>
      Math.max(...splitLines(text).map(line => measureLine(line, style))),
    layOutText: (text, style, maxWidth) => {
      const lines = wrapText(text, style, maxWidth);
      return {
        height: lines.length * style.lineHeight,
        shapes: lines.map((line, index) => ({
          kind: 'text',
          x: 0,
          y: index * style.lineHeight,
          text: line,
          style,
        })),
      };
    },
  };
};

/** The horizontal space for a block, and the means to set text in it. */
export type Frame = Typesetter & { width: number };

const HEADING_MARGIN = 12;

export const layOutHeading = (title: string, frame: Frame): Band => ({
  ...stackBands([
    createSpacer(HEADING_MARGIN),
    frame.layOutText(title, TEXT_STYLES.heading, frame.width),
  ]),
  keepsWithNext: true,
});
