export const ReminderNotices = () => null;
