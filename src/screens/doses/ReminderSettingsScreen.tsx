export const ReminderSettingsScreen = () => null;
