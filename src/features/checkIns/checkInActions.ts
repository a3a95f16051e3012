import { deriveCheckInId } from '../../domain/recordIds';
import type { CheckIn, LocalDate } from '../../domain/records';
import { getLocalDate } from '../../domain/timezones';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { deleteRecords, saveRecords } from '../../shared/database/localWrites';
import type { Clock } from '../../shared/services/Clock';
import { readCheckIn } from './checkInQueries';

export type CheckInAnswers = Omit<CheckIn, 'id' | 'updatedAt' | 'date'>;

export const EMPTY_ANSWERS: CheckInAnswers = {
  mood: null,
  sleepHours: null,
  sleepQuality: null,
  stress: null,
  diet: '',
  tags: [],
};

export type CheckInChange = Partial<CheckInAnswers> & { date: LocalDate };

/**
 * Creates or edits the one check-in of `change.date`. Omitted answers keep their stored values.
 * A stored check-in stays editable when travel puts its date ahead of the phone's.
 */
export const saveCheckIn = (
  database: AccountDatabase,
  clock: Clock,
  change: CheckInChange,
): Promise<void> =>
  database.write(async transaction => {
    const now = clock.getTime();
    const today = getLocalDate(now, clock.getTimezone());
    const storedCheckIn = await readCheckIn(transaction, change.date);
    if (!storedCheckIn && change.date > today) {
      throw new RangeError(`date ${change.date} is after the current date ${today}`);
    }
    const id = deriveCheckInId(database.userId, change.date);
    const checkIn = { id, ...EMPTY_ANSWERS, ...storedCheckIn, ...change };
    await saveRecords(transaction, 'check_ins', [checkIn], now);
  });

/** Resolves to the deleted record, which `restoreCheckIn` takes, or to null when there was none. */
export const deleteCheckIn = (
  database: AccountDatabase,
  clock: Clock,
  date: LocalDate,
): Promise<CheckIn | null> =>
  database.write(async transaction => {
    const checkIn = await readCheckIn(transaction, date);
    if (checkIn) {
      await deleteRecords(transaction, 'check_ins', [checkIn.id], clock.getTime());
    }
    return checkIn;
  });

export const restoreCheckIn = (
  database: AccountDatabase,
  clock: Clock,
  checkIn: CheckIn,
): Promise<void> =>
  database.write(transaction => saveRecords(transaction, 'check_ins', [checkIn], clock.getTime()));
