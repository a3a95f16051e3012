import { getTodayRange } from '../../domain/todayDoses';
import { useDoseRecords } from '../../features/doses/doseQueries';
import { useReminderAccess } from '../../features/reminders/reminderAccess';
import { useToday } from '../../shared/services/useNow';
import { ReminderAccessNotice } from '../doses/ReminderAccessNotice';

/** A denial always shows. The other notices wait until there is a dose to be reminded of. */
export const ReminderNotices = () => {
  const { data: access, refetch } = useReminderAccess();
  const { data: records } = useDoseRecords(getTodayRange(useToday()));
  const hasSchedule = records?.plan.medications.some(
    medication => medication.category === 'scheduled' && !medication.archived,
  );

  if (access === undefined || access === 'granted' || (access !== 'denied' && !hasSchedule)) {
    return null;
  }
  return <ReminderAccessNotice access={access} onRequested={refetch} />;
};
