/** Input limits. The server enforces the same values. Lengths are in code points. */
export const LIMITS = {
  nameLength: 80,
  diagnosisLength: 200,
  phoneLength: 40,
  unitLength: 20,
  urlLength: 2000,
  notesLength: 2000,
  feedbackLength: 5000,
  tagCount: 30,
  tagLength: 40,
  timesPerMedication: 12,
  intervalDays: 365,
  amount: 1_000_000,
  durationSec: 86_400,
  seizureCount: 999,
  futureToleranceMs: 5 * 60_000,
  minAlertThresholdSec: 30,
  maxAlertThresholdSec: 3600,
  minPasswordLength: 8,
  maxPasswordLength: 128,
  minYear: 1900,
  maxYear: 2200,
} as const;

/** Counts Unicode code points, as Python's `len` does on the server. */
export const countCharacters = (text: string): number => [...text].length;
