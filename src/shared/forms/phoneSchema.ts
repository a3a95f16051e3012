import i18next from 'i18next';

import { LIMITS } from '../../domain/limits';
import { createCheckedTextSchema, findTextError } from './fieldSchemas';

/** Letters are rejected, because dialling "123 ext 4" as "1234" would reach someone else. */
const DIALABLE_PATTERN = /^[+(\s]*\d[\d\s().-]*$/;

/** An optional phone number. */
export const PHONE_SCHEMA = createCheckedTextSchema(text =>
  text === '' || DIALABLE_PATTERN.test(text)
    ? findTextError(text, LIMITS.phoneLength)
    : i18next.t('profile:phoneInvalid'),
);
