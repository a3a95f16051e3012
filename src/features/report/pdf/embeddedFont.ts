import { type PDFDocument, PDFHexString, type PDFRef } from '@cantoo/pdf-lib';

export type EmbeddedFont = {
  ref: PDFRef;
  /** The advance at size 1. Undefined for a character that the font lacks. */
  getAdvance(character: string): number | undefined;
  encodeText(text: string): PDFHexString;
};

const memoize = <Value>(compute: (key: string) => Value): ((key: string) => Value) => {
  const cache = new Map<string, Value>();
  return key => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
};

/**
 * Maps each character to its glyph separately. The shaper therefore runs once per distinct
 * character, and cannot reverse the digits of an amount that follows a right-to-left word.
 */
export const embedFont = async (
  document: PDFDocument,
  bytes: Uint8Array,
): Promise<EmbeddedFont> => {
  const font = await document.embedFont(bytes, { subset: true });
  const characters = new Set(font.getCharacterSet().map(code => String.fromCodePoint(code)));
  const encodeCharacter = memoize(character => font.encodeText(character).asString());
  return {
    ref: font.ref,
    getAdvance: memoize(character =>
      characters.has(character) ? font.widthOfTextAtSize(character, 1) : undefined,
    ),
    encodeText: memoize(text => PDFHexString.of([...text].map(encodeCharacter).join(''))),
  };
};
