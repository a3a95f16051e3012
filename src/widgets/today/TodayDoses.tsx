export const TodayDoses = () => null;
