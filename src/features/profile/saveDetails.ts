import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { readProfile } from '../../shared/database/diaryQueries';
import { saveRecords } from '../../shared/database/localWrites';
import type { Clock } from '../../shared/services/Clock';
import { type DetailsValues, toDetailsValues } from './profileForms';

/** Fields that `changes` leaves out keep their stored value. */
export const saveDetails = (
  database: AccountDatabase,
  clock: Clock,
  changes: Partial<DetailsValues>,
): Promise<void> =>
  database.write(async transaction => {
    const profile = await readProfile(transaction);
    const values = { ...toDetailsValues(profile), ...changes };
    const draft = {
      ...profile,
      ...values,
      diagnosis: values.diagnosis || null,
      phone: values.phone || null,
    };
    await saveRecords(transaction, 'profiles', [draft], clock.getTime());
  });
