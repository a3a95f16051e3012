export const MedicationEditScreen = () => null;
