export const DoseStepsScreen = () => null;
