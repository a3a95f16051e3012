import { groupBy, sortBy } from '../collections';
import type { Dose, DoseStatus } from '../doses';
import type { Medication } from '../records';

export type Adherence = {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** The sum of the three counts. Open doses are left out. */
  doseCount: number;
  /** A whole percent that is 100 only when every dose was taken. Null when `doseCount` is 0. */
  percent: number | null;
};

export type MedicationAdherence = Adherence & { medication: Medication };

export const measureAdherence = (doses: Dose[]): Adherence => {
  const countDoses = (status: DoseStatus): number =>
    doses.filter(dose => dose.status === status).length;
  const takenCount = countDoses('taken');
  const skippedCount = countDoses('skipped');
  const missedCount = countDoses('missed');
  const doseCount = takenCount + skippedCount + missedCount;
  const maxPercent = takenCount === doseCount ? 100 : 99;
  const percent =
    doseCount === 0 ? null : Math.min(maxPercent, Math.round((takenCount * 100) / doseCount));
  return { takenCount, skippedCount, missedCount, doseCount, percent };
};

/** One item for each medication that has a dose in `doses`, in order of name. */
export const measureAdherenceByMedication = (doses: Dose[]): MedicationAdherence[] =>
  sortBy(
    [...groupBy(doses, dose => dose.medication.id).values()].map(medicationDoses => ({
      ...measureAdherence(medicationDoses),
      medication: medicationDoses[0].medication,
    })),
    ({ medication }) => medication.name.toLowerCase(),
  );
