export const DoseHistoryScreen = () => null;
