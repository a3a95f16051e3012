import { object, type ObjectSchema } from 'yup';

import { LIMITS } from '../../domain/limits';
import type { Profile } from '../../domain/records';
import type { AccountDatabase, Reader } from '../../shared/database/accountDatabase';
import { readProfile } from '../../shared/database/diaryQueries';
import { saveRecords } from '../../shared/database/localWrites';
import { readSetting, type Setting, writeSetting } from '../../shared/database/settings';
import {
  createDurationSchema,
  type DurationText,
  readDuration,
  writeDuration,
} from '../../shared/forms/durationSchema';
import { createTextSchema } from '../../shared/forms/fieldSchemas';
import { PHONE_SCHEMA } from '../../shared/forms/phoneSchema';
import type { Clock } from '../../shared/services/Clock';

/** The emergency services' number depends on where the phone is, so it does not sync. */
export const EMERGENCY_NUMBER: Setting<string> = { key: 'emergencyNumber', defaultValue: '' };

/** Drops the trunk prefix of "+44 (0)20 …", which is not dialled after a country code. */
export const toPhoneUrl = (phone: string): string =>
  `tel:${phone.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;

export type ActionPlanValues = {
  actionPlan: string;
  emergencyContactName: string;
  emergencyContactPhone: string;
  emergencyNumber: string;
  threshold: DurationText;
};

export const actionPlanSchema: ObjectSchema<ActionPlanValues> = object({
  actionPlan: createTextSchema(LIMITS.notesLength),
  emergencyContactName: createTextSchema(LIMITS.nameLength),
  emergencyContactPhone: PHONE_SCHEMA,
  emergencyNumber: PHONE_SCHEMA,
  threshold: createDurationSchema({
    minSec: LIMITS.minAlertThresholdSec,
    maxSec: LIMITS.maxAlertThresholdSec,
  }),
});

export const readActionPlan = async (reader: Reader): Promise<ActionPlanValues> => {
  const profile = await readProfile(reader);
  return {
    actionPlan: profile.actionPlan ?? '',
    emergencyContactName: profile.emergencyContactName ?? '',
    emergencyContactPhone: profile.emergencyContactPhone ?? '',
    emergencyNumber: await readSetting(reader, EMERGENCY_NUMBER),
    threshold: writeDuration(profile.seizureAlertThresholdSec),
  };
};

/** Fields that `changes` leaves out keep their stored value. */
export const saveActionPlan = (
  database: AccountDatabase,
  clock: Clock,
  changes: Partial<ActionPlanValues>,
): Promise<void> =>
  database.write(async transaction => {
    const storedProfile = await readProfile(transaction);
    const values = { ...(await readActionPlan(transaction)), ...changes };
    const profile: Profile = {
      ...storedProfile,
      actionPlan: values.actionPlan || null,
      emergencyContactName: values.emergencyContactName || null,
      emergencyContactPhone: values.emergencyContactPhone || null,
      seizureAlertThresholdSec:
        readDuration(values.threshold) ?? storedProfile.seizureAlertThresholdSec,
    };
    await saveRecords(transaction, 'profiles', [profile], clock.getTime());
    await writeSetting(transaction, EMERGENCY_NUMBER, values.emergencyNumber);
  });
