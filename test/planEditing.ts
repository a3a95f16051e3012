import { type Dose, listDoses } from '../src/domain/doses';
import type { EditContext } from '../src/domain/planEdits/editContext';
import { applyMedicationEdit, type MedicationEdit } from '../src/domain/planEdits/medicationEdits';
import { createRandomId } from '../src/domain/recordIds';
import type { DoseLog, Plan } from '../src/domain/records';
import { getTimeOfDay } from '../src/domain/timezones';
import { buildDoseLog, parseLocalTime, TIMEZONE } from './builders';

// A `day` is a day of January 2027, and a `moment` is such a day with a London time: '10 08:30'.

export const toDate = (day: number | string) => `2027-01-${String(day).padStart(2, '0')}`;

export const createContext = (moment: string, logs: DoseLog[] = []): EditContext => ({
  now: parseLocalTime(`2027-01-${moment}`),
  timezone: TIMEZONE,
  logs,
});

export const createTime = (timeOfDay: string, doseAmount = 100) => ({
  seriesId: createRandomId(),
  timeOfDay,
  doseAmount,
});

export const takeDose = (plan: Plan, slotIndex: number, day: number) => [
  buildDoseLog(plan.slots[slotIndex], toDate(day)),
];

export const editMedication = (
  plan: Plan,
  context: EditContext,
  edit: Omit<MedicationEdit, 'medicationId'>,
) =>
  applyMedicationEdit(
    plan,
    { medicationId: plan.medications[0]?.id ?? createRandomId(), ...edit },
    context,
  );

const describeDose = ({ localDate, scheduledTime, timezone, amount, status }: Dose) =>
  `${localDate.slice(8)} ${getTimeOfDay(scheduledTime, timezone)} ${amount} ${status}`;

/** Each dose as its day, time, amount and status: '10 08:00 100 due'. */
export const describeDoses = (
  plan: Plan,
  context: EditContext,
  firstDay: number,
  lastDay = firstDay,
) =>
  listDoses(plan, context.logs, { from: toDate(firstDay), to: toDate(lastDay) }, context.now).map(
    describeDose,
  );
