import i18next from 'i18next';
import { object, type ObjectSchema, string } from 'yup';

import { countCharacters, LIMITS } from '../../domain/limits';
import { createCheckedTextSchema, findTextError } from '../../shared/forms/fieldSchemas';

export const CODE_LENGTH = 8;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const isEmailAddress = (text: string): boolean =>
  text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);

/** Takes the code out of typed or pasted text, such as "1234 5678" or a line of the mail. */
export const extractCode = (text: string): string =>
  text.match(new RegExp(`\\d{${CODE_LENGTH}}`))?.[0] ??
  text.replace(/\D/g, '').slice(0, CODE_LENGTH);

const findNewPasswordError = (password: string): string | null =>
  countCharacters(password) < LIMITS.minPasswordLength
    ? i18next.t('auth:errors.passwordTooShort', { limit: LIMITS.minPasswordLength })
    : findTextError(password, LIMITS.maxPasswordLength);

const emailSchema = createCheckedTextSchema(text =>
  isEmailAddress(text) ? null : i18next.t('auth:errors.emailInvalid'),
).lowercase();

// Passwords are never trimmed: a space is a character like any other.
const newPasswordSchema = string()
  .defined()
  .test((password, context) => {
    const message = findNewPasswordError(password);
    return message === null || context.createError({ message });
  });

export const SIGN_IN_SCHEMA = object({
  email: emailSchema,
  password: string().required(() => i18next.t('auth:errors.passwordRequired')),
});

export const NEW_CREDENTIALS_SCHEMA = object({ email: emailSchema, password: newPasswordSchema });

export const NEW_PASSWORD_SCHEMA = object({ password: newPasswordSchema });

export const EMAIL_SCHEMA = object({ email: emailSchema });

export const createNewEmailSchema = (currentEmail: string): ObjectSchema<{ email: string }> =>
  object({
    email: emailSchema.notOneOf([currentEmail], () => i18next.t('auth:errors.emailUnchanged')),
  });
