import { addDays, countDaysBetween } from './dates';
import { isDoseOpen, listDoses } from './doses';
import type { DoseLog, LocalDate, Medication, Plan } from './records';
import { selectMedicationPlan } from './regimens';

export const REFILL_NOTICE_DAYS = 7;
export const EXPIRY_NOTICE_DAYS = 30;

const FORECAST_PAGE_DAYS = 30;
const FORECAST_DAYS = 360;

export type SupplyRecords = {
  plan: Plan;
  /** The logs of the days around today, which tell the open doses from the answered ones. */
  recentLogs: DoseLog[];
  /** The amount taken since the count, by medication id. */
  usedAmounts: Map<string, number>;
};

export type Supply = {
  medication: Medication;
  remainingAmount: number;
  /** The date of the first dose that is not covered. Null if there is none within 360 days. */
  runOutDate: LocalDate | null;
  daysLeft: number | null;
};

/** Rounds away the floating-point error of repeated subtraction. */
const subtractAmount = (amount: number, usedAmount: number): number =>
  Number((amount - usedAmount).toFixed(6));

const findRunOutDate = (
  plan: Plan,
  logs: DoseLog[],
  remainingAmount: number,
  now: number,
  today: LocalDate,
): LocalDate | null => {
  let amountLeft = remainingAmount;
  // Pages keep a short supply from expanding a whole year. Yesterday's dose can still be open.
  for (let offset = -1; offset < FORECAST_DAYS - 1; offset += FORECAST_PAGE_DAYS) {
    const from = addDays(today, offset);
    const range = { from, to: addDays(from, FORECAST_PAGE_DAYS - 1) };
    for (const dose of listDoses(plan, logs, range, now).filter(isDoseOpen)) {
      amountLeft = subtractAmount(amountLeft, dose.amount);
      if (amountLeft < 0) {
        return dose.localDate < today ? today : dose.localDate;
      }
    }
  }
  return null;
};

export const getRemainingAmount = (
  { id, supplyAmount }: Medication,
  usedAmounts: SupplyRecords['usedAmounts'],
): number | null =>
  supplyAmount === null
    ? null
    : Math.max(0, subtractAmount(supplyAmount, usedAmounts.get(id) ?? 0));

/** The supply of each active medication that has a count. The forecast follows planned steps. */
export const listSupplies = (
  { plan, recentLogs, usedAmounts }: SupplyRecords,
  now: number,
  today: LocalDate,
): Supply[] =>
  plan.medications.flatMap(medication => {
    const remainingAmount = getRemainingAmount(medication, usedAmounts);
    if (medication.archived || remainingAmount === null) {
      return [];
    }
    const ownPlan = selectMedicationPlan(plan, medication.id);
    const runOutDate = findRunOutDate(ownPlan, recentLogs, remainingAmount, now, today);
    const daysLeft = runOutDate === null ? null : countDaysBetween(today, runOutDate);
    return { medication, remainingAmount, runOutDate, daysLeft };
  });

/** A week or less of scheduled doses is left, or less than one unscheduled dose. */
export const isSupplyLow = ({ medication, remainingAmount, daysLeft }: Supply): boolean =>
  medication.category === 'scheduled'
    ? daysLeft !== null && daysLeft <= REFILL_NOTICE_DAYS
    : remainingAmount === 0 || remainingAmount < (medication.strength ?? 0);

/** True from 30 days before the expiry date onwards. */
export const isExpiryNear = ({ archived, expiryDate }: Medication, today: LocalDate): boolean =>
  !archived && expiryDate !== null && countDaysBetween(today, expiryDate) <= EXPIRY_NOTICE_DAYS;
