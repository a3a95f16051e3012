export const UnscheduledDoseScreen = () => null;
