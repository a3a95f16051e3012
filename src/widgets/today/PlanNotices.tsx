export const PlanNotices = () => null;
