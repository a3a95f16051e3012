export const RecentEvents = () => null;
