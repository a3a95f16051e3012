import i18next from 'i18next';
import { object, type ObjectSchema, string } from 'yup';

import { LIMITS } from '../../domain/limits';
import type { LocalDate, Profile } from '../../domain/records';
import {
  createCheckedTextSchema,
  createTextSchema,
  findTextError,
} from '../../shared/forms/fieldSchemas';
import { PHONE_SCHEMA } from '../../shared/forms/phoneSchema';

export type IntroductionValues = { displayName: string; diagnosis: string };
export type DetailsValues = IntroductionValues & { dateOfBirth: LocalDate | null; phone: string };

export const INTRODUCTION_SCHEMA: ObjectSchema<IntroductionValues> = object({
  displayName: createTextSchema(LIMITS.nameLength),
  diagnosis: createTextSchema(LIMITS.diagnosisLength),
});

export const createDetailsSchema = (today: LocalDate): ObjectSchema<DetailsValues> =>
  INTRODUCTION_SCHEMA.shape({
    phone: PHONE_SCHEMA,
    dateOfBirth: string()
      .nullable()
      .defined()
      .test({
        message: () => i18next.t('profile:details.dateOfBirthInvalid', { year: LIMITS.minYear }),
        test: date => date === null || (date >= `${LIMITS.minYear}-01-01` && date <= today),
      }),
  });

export const DEVICE_LABEL_SCHEMA = object({
  label: createCheckedTextSchema(label =>
    label === ''
      ? i18next.t('profile:deviceLabel.required')
      : findTextError(label, LIMITS.nameLength),
  ),
});

export const toDetailsValues = (profile: Profile): DetailsValues => ({
  displayName: profile.displayName,
  diagnosis: profile.diagnosis ?? '',
  dateOfBirth: profile.dateOfBirth,
  phone: profile.phone ?? '',
});
