import { sortBy } from '../collections';
import { type Dose, isDoseOpen } from '../doses';
import type { Medication, Plan } from '../records';
import { getLocalDate } from '../timezones';
import { getDoseTime, listDosesAround } from './doseGaps';
import type { EditContext } from './editContext';
import { listOmittedDoses } from './omittedDoses';

/** The change of zone falls before the first or the second dose. */
const NEXT_DOSE_COUNT = 2;

export type NextDose = {
  dose: Dose;
  /** From the dose before it. Null for the first when none was taken lately. */
  gapMs: number | null;
};

export type NextDoses = { medication: Medication; doses: NextDose[]; omittedDoses: Dose[] };

/** The next open doses of each medication, soonest first. An overdue dose is measured to now. */
export const listNextDoses = (plan: Plan, context: EditContext): NextDoses[] => {
  const today = getLocalDate(context.now, context.timezone);
  const omittedDoses = listOmittedDoses(plan, context).filter(isDoseOpen);

  const items = plan.medications.flatMap(medication => {
    const doses = listDosesAround(plan, medication.id, today, context);
    const openDoses = doses.filter(isDoseOpen).slice(0, NEXT_DOSE_COUNT);
    if (openDoses.length === 0) {
      return [];
    }
    const takenTimes = doses.filter(({ status }) => status === 'taken').map(getDoseTime);
    const lastTakenTime = takenTimes.length === 0 ? null : Math.max(...takenTimes);
    const times = openDoses.map(dose => Math.max(context.now, dose.scheduledTime));
    return {
      medication,
      doses: openDoses.map((dose, index) => {
        const previousTime = index === 0 ? lastTakenTime : times[index - 1];
        return { dose, gapMs: previousTime === null ? null : times[index] - previousTime };
      }),
      omittedDoses: omittedDoses.filter(dose => dose.medication.id === medication.id),
    };
  });
  return sortBy(items, ({ doses }) => doses[0].dose.scheduledTime);
};
