export const ArchivedMedicationsScreen = () => null;
