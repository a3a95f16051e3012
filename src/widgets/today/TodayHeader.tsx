export const TodayHeader = () => null;
