export const MedicationsScreen = () => null;
