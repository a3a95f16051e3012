export const ActionPlanScreen = () => null;
