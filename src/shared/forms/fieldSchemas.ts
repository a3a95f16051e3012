import i18next from 'i18next';
import { string, type StringSchema } from 'yup';

import { parseAmount } from '../../domain/amounts';
import { countCharacters, LIMITS } from '../../domain/limits';

// Forms hold every field as the text that was typed, so that an invalid value is never lost.

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const isUnsupportedCharacter = (character: string): boolean =>
  character === '\0' || (character.length === 1 && character >= '\ud800' && character <= '\udfff');

export const findTextError = (text: string, limit: number): string | null => {
  const length = countCharacters(text);
  if (length > limit) {
    return i18next.t('validation.tooLong', { limit, length });
  }
  return [...text].some(isUnsupportedCharacter)
    ? i18next.t('validation.unsupportedCharacter')
    : null;
};

export const findAmountError = (text: string, { allowsZero = false } = {}): string | null => {
  const amount = parseAmount(text);
  if (text === '') {
    return i18next.t('validation.amountRequired');
  }
  if (amount.status !== 'valid') {
    return amount.status === 'invalid'
      ? i18next.t('validation.amountInvalid')
      : i18next.t('validation.amountAmbiguous', {
          text,
          whole: text.replace(/[.,]/, ''),
          decimal: `${text}0`,
        });
  }
  if (amount.value === 0 && !allowsZero) {
    return i18next.t('validation.amountZero');
  }
  return amount.value > LIMITS.amount
    ? i18next.t('validation.amountTooLarge', { limit: LIMITS.amount })
    : null;
};

/** A trimmed text field that fails with the message that `findError` returns. */
export const createCheckedTextSchema = (
  findError: (text: string) => string | null,
): StringSchema<string> =>
  string()
    .trim()
    .defined()
    .test((text, context) => {
      const message = findError(text);
      // A function keeps yup from reading `${…}` in the user's text as a template.
      return message === null || context.createError({ message: () => message });
    });

export const createTextSchema = (limit: number): StringSchema<string> =>
  createCheckedTextSchema(text => findTextError(text, limit));

export const createAmountSchema = ({
  isOptional = false,
  allowsZero = false,
} = {}): StringSchema<string> =>
  createCheckedTextSchema(text =>
    isOptional && text === '' ? null : findAmountError(text, { allowsZero }),
  );

export const createWholeNumberSchema = (
  min: number,
  max: number,
  { isOptional = false } = {},
): StringSchema<string> =>
  createCheckedTextSchema(text => {
    const isValid = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
    return isValid || (isOptional && text === '')
      ? null
      : i18next.t('validation.wholeNumber', { min, max });
  });

export const findFutureTimeError = (time: number, now: number): string | null =>
  time > now + LIMITS.futureToleranceMs ? i18next.t('validation.futureTime') : null;
