import { buildCheckIn, parseLocalTime, USER_ID } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { deriveCheckInId } from '../../domain/recordIds';
import { DEFAULT_TRIGGERS } from '../../domain/tags';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { checkIns } from '../../shared/database/schema';
import { readClock } from '../../shared/services/useNow';
import { deleteCheckIn, restoreCheckIn, saveCheckIn } from './checkInActions';
import { readCheckIn, readTagSuggestions } from './checkInQueries';

const readAll = (database: AccountDatabase) =>
  database.read(async ({ orm }) => orm.select().from(checkIns));

describe('saveCheckIn', () => {
  test('stores a mood alone under the id derived from the date', async () => {
    const { database, clock } = await createTestDevice();

    await saveCheckIn(database, clock, { date: '2027-01-10', mood: 4 });

    expect(await readAll(database)).toMatchObject([
      { id: deriveCheckInId(USER_ID, '2027-01-10'), mood: 4, sleepHours: null, tags: [] },
    ]);
  });

  test('keeps the stored answers that a change omits', async () => {
    const check_ins = [buildCheckIn('2027-01-09', { mood: 2, diet: 'Soup' })];
    const { database, clock } = await createTestDevice({ check_ins });

    await saveCheckIn(database, clock, { date: '2027-01-09', stress: 5 });

    expect(await readAll(database)).toMatchObject([{ mood: 2, diet: 'Soup', stress: 5 }]);
  });

  test('rejects a new check-in for a future date', async () => {
    const { database, clock } = await createTestDevice();

    const saving = saveCheckIn(database, clock, { date: '2027-01-11', mood: 3 });

    await expect(saving).rejects.toThrow('2027-01-11');
    expect(await readAll(database)).toEqual([]);
  });

  test('edits a stored check-in whose date is ahead of the phone after travel', async () => {
    const { database, clock } = await createTestDevice({ check_ins: [buildCheckIn('2027-01-11')] });

    await saveCheckIn(database, clock, { date: '2027-01-11', mood: 5 });

    expect(await readAll(database)).toMatchObject([{ mood: 5 }]);
  });

  test('keeps one check-in for 11 June in Singapore and 11 June in Los Angeles', async () => {
    const { database, clock } = await createTestDevice(
      {},
      { now: parseLocalTime('2027-06-11 08:00', 'Asia/Singapore'), timezone: 'Asia/Singapore' },
    );
    await saveCheckIn(database, clock, { date: readClock(clock).today, mood: 4 });
    clock.setTimezone('America/Los_Angeles');
    clock.setTime(parseLocalTime('2027-06-11 20:00', 'America/Los_Angeles'));

    await saveCheckIn(database, clock, { date: readClock(clock).today, stress: 2 });

    expect(await readAll(database)).toMatchObject([{ date: '2027-06-11', mood: 4, stress: 2 }]);
  });
});

describe('deleteCheckIn', () => {
  const checkIn = buildCheckIn('2027-01-09', { sleepHours: 7.5, tags: ['alcohol'] });

  test('removes only the check-in of the date', async () => {
    const check_ins = [checkIn, buildCheckIn('2027-01-10')];
    const { database, clock } = await createTestDevice({ check_ins });

    await deleteCheckIn(database, clock, checkIn.date);

    expect(await readAll(database)).toMatchObject([{ date: '2027-01-10' }]);
  });

  test('returns the record that restores every answer', async () => {
    const { database, clock } = await createTestDevice({ check_ins: [checkIn] });
    const deletedCheckIn = await deleteCheckIn(database, clock, checkIn.date);

    await restoreCheckIn(database, clock, deletedCheckIn!);

    expect(await database.read(reader => readCheckIn(reader, checkIn.date))).toEqual({
      ...checkIn,
      updatedAt: expect.any(String),
    });
  });
});

describe('readTagSuggestions', () => {
  test('lists recent tags before the default triggers, each once', async () => {
    const { database } = await createTestDevice({
      check_ins: [
        buildCheckIn('2027-01-08', { tags: ['night shift', 'caffeine'] }),
        buildCheckIn('2027-01-09', { tags: ['Night shift'] }),
      ],
    });

    expect(await database.read(readTagSuggestions)).toEqual([
      'Night shift',
      'caffeine',
      ...DEFAULT_TRIGGERS.filter(tag => tag !== 'caffeine'),
    ]);
  });
});
