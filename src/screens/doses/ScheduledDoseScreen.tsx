export const ScheduledDoseScreen = () => null;
