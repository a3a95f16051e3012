export const MILLILITRE_UNIT = 'mL';

export type ParsedAmount = { status: 'valid'; value: number } | { status: 'invalid' | 'ambiguous' };

const DECIMAL_PATTERN = /^(\d+|\d*[.,]\d+)$/;
/** Such as "1,000": a thousand in one locale and one in another. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts a point or a comma as the decimal mark in every locale. */
export const parseAmount = (text: string): ParsedAmount => {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return { status: 'invalid' };
  }
  if (AMBIGUOUS_PATTERN.test(trimmedText)) {
    return { status: 'ambiguous' };
  }
  return { status: 'valid', value: Number(trimmedText.replace(',', '.')) };
};

/** Null unless `text` is a valid amount. */
export const readAmount = (text: string): number | null => {
  const amount = parseAmount(text);
  return amount.status === 'valid' ? amount.value : null;
};

/**
 * Writes `value` without grouping or floating-point noise. A fourth decimal is added where three
 * would read as a thousands group, so `parseAmount` accepts every result.
 */
export const writeAmount = (value: number | null): string => {
  if (value === null) {
    return '';
  }
  const text = String(Number(value.toPrecision(12)));
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
};
