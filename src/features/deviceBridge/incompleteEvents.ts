import type { UseQueryResult } from '@tanstack/react-query';

import { addDays } from '../../domain/dates';
import type { DiaryEvent, LocalDate } from '../../domain/records';
import type { AccountDatabase, Reader } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import { readEvents } from '../../shared/database/diaryQueries';
import { readSetting, type Setting, writeSetting } from '../../shared/database/settings';
import type { Clock } from '../../shared/services/Clock';
import { readClock } from '../../shared/services/useNow';

const PAST_DAY_COUNT = 2;

const DISMISSED_EVENT_IDS: Setting<string[]> = { key: 'dismissedDeviceEventIds', defaultValue: [] };

/** True for a widget's or watch's seizure that holds only what that device recorded. */
const isIncomplete = (event: DiaryEvent): boolean =>
  event.kind === 'seizure' &&
  (event.source === 'watch' || (event.source === 'widget' && event.durationSec === null)) &&
  event.seizureType === null &&
  event.seizureCount === 1 &&
  event.emergencyMedId === null &&
  event.triggers.length === 0 &&
  event.notes === '' &&
  !event.deviceSwipe &&
  !event.isDuringSleep &&
  !event.hasInjury;

const readIncompleteEvents = async (reader: Reader, today: LocalDate): Promise<DiaryEvent[]> => {
  const range = { from: addDays(today, -PAST_DAY_COUNT), to: addDays(today, 1) };
  return (await readEvents(reader, range)).filter(isIncomplete);
};

/** The recent incomplete events that the user has not dismissed, newest first. */
export const readEventsToComplete = async (
  reader: Reader,
  today: LocalDate,
): Promise<DiaryEvent[]> => {
  const dismissedIds = await readSetting(reader, DISMISSED_EVENT_IDS);
  const events = await readIncompleteEvents(reader, today);
  return events.filter(event => !dismissedIds.includes(event.id)).reverse();
};

export const useEventsToComplete = (today: LocalDate): UseQueryResult<DiaryEvent[]> =>
  useDatabaseQuery({
    key: ['eventsToComplete', today],
    tables: ['events', 'settings'],
    read: reader => readEventsToComplete(reader, today),
  });

export const dismissIncompleteEvents = (database: AccountDatabase, clock: Clock): Promise<void> =>
  database.write(async transaction => {
    const events = await readIncompleteEvents(transaction, readClock(clock).today);
    const ids = events.map(event => event.id);
    await writeSetting(transaction, DISMISSED_EVENT_IDS, ids);
  });
