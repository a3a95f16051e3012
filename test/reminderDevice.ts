import type { DiaryRecords } from '../dev/demo/storeDiary';
import type { Plan } from '../src/domain/records';
import { reconcileReminders } from '../src/features/reminders/reconcileReminders';
import { readDoses } from '../src/shared/database/diaryQueries';
import { parseLocalTime } from './builders';
import { createTestDevice } from './testDevice';

/** A phone with `plan` whose reminders were reconciled at 07:00 on 10 January 2027. */
export const createReminderDevice = async (plan: Plan, records: Partial<DiaryRecords> = {}) => {
  const { services, database, clock } = await createTestDevice(
    { medications: plan.medications, schedule_slots: plan.slots, ...records },
    { now: parseLocalTime('2027-01-10 07:00') },
  );
  const { notifier } = services;
  const reconcile = () => reconcileReminders(services, database);
  await reconcile();

  return {
    services,
    database,
    clock,
    notifier,
    reconcile,
    setTime: (localTime: string) => clock.setTime(parseLocalTime(localTime)),
    getDisplayed: () => notifier.state.getValue().displayed,
    getDisplayedTitles: () =>
      notifier.state.getValue().displayed.map(({ content }) => content.title),
    getScheduled: () => notifier.state.getValue().scheduled,
    readDosesOn: (date: string) =>
      database.read(reader => readDoses(reader, { from: date, to: date }, clock.getTime())),
  };
};
