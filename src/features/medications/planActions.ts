import { indexById } from '../../domain/collections';
import { applyStepEdit, type StepEdit } from '../../domain/planEdits/doseSteps';
import { type EditContext, hasFields } from '../../domain/planEdits/editContext';
import { applyMedicationEdit, type MedicationEdit } from '../../domain/planEdits/medicationEdits';
import { listActiveSlots, switchTimezone } from '../../domain/planEdits/travel';
import type { Plan, RecordByTable } from '../../domain/records';
import type { AccountDatabase, Transaction } from '../../shared/database/accountDatabase';
import type { PLAN_TABLES } from '../../shared/database/diaryQueries';
import { deleteRecords, saveRecords } from '../../shared/database/localWrites';
import { type Setting, writeSetting } from '../../shared/database/settings';
import type { Clock } from '../../shared/services/Clock';
import { type ClockReading, readClock } from '../../shared/services/useNow';
import { type PlanRecords, readHasLoggedDose, readPlanRecords } from './planQueries';

/** The phone's zone when it last matched the reminders, or when its user last chose. */
export const ACCEPTED_TIMEZONE: Setting<string | null> = {
  key: 'acceptedTimezone',
  defaultValue: null,
};

/** The plan to edit and its context. With no doses to come, both follow the phone's zone. */
export const prepareEdit = (
  { plan, logs }: PlanRecords,
  { now, timezone }: ClockReading,
): { plan: Plan; context: EditContext } => {
  const activeSlot = listActiveSlots(plan, now).at(0);
  const context = { now, logs, timezone: activeSlot?.timezone ?? timezone };
  return { plan: activeSlot ? plan : switchTimezone(plan, timezone, context), context };
};

/** Writes only the records that differ, so that an edit overwrites nothing else when it syncs. */
const saveDifference = async <Table extends (typeof PLAN_TABLES)[number]>(
  transaction: Transaction,
  table: Table,
  oldRecords: RecordByTable[Table][],
  newRecords: RecordByTable[Table][],
  now: number,
): Promise<void> => {
  const oldById = indexById(oldRecords);
  const newById = indexById(newRecords);
  const changedRecords = newRecords.filter(record => {
    const oldRecord = oldById.get(record.id);
    return !oldRecord || !hasFields(oldRecord, { ...record, updatedAt: oldRecord.updatedAt });
  });
  const removedIds = [...oldById.keys()].filter(id => !newById.has(id));
  await saveRecords(transaction, table, changedRecords, now);
  await deleteRecords(transaction, table, removedIds, now);
};

const savePlan = async (
  transaction: Transaction,
  { plan: oldPlan, profile }: PlanRecords,
  plan: Plan,
  { now, timezone }: Pick<EditContext, 'now' | 'timezone'>,
): Promise<void> => {
  await saveDifference(transaction, 'medications', oldPlan.medications, plan.medications, now);
  await saveDifference(transaction, 'schedule_slots', oldPlan.slots, plan.slots, now);
  await saveDifference(transaction, 'schedule_stops', oldPlan.stops, plan.stops, now);
  if (profile.timezone !== timezone && listActiveSlots(plan, now).length > 0) {
    await saveRecords(transaction, 'profiles', [{ ...profile, timezone }], now);
  }
};

const editPlan = async (
  transaction: Transaction,
  clock: Clock,
  applyEdit: (plan: Plan, context: EditContext) => Plan,
): Promise<void> => {
  const reading = readClock(clock);
  const records = await readPlanRecords(transaction, reading.today);
  const { plan, context } = prepareEdit(records, reading);
  await savePlan(transaction, records, applyEdit(plan, context), context);
};

/** Saves nothing and returns `unitFixed` if the edit changes the unit of a logged dose. */
export const saveMedication = (
  database: AccountDatabase,
  clock: Clock,
  edit: MedicationEdit,
): Promise<'saved' | 'unitFixed'> =>
  database.write(async transaction => {
    const changesUnit = ['unit', 'concentrationMgPerMl'].some(key => key in (edit.fields ?? {}));
    if (changesUnit && (await readHasLoggedDose(transaction, edit.medicationId))) {
      return 'unitFixed';
    }
    await editPlan(transaction, clock, (plan, context) => applyMedicationEdit(plan, edit, context));
    return 'saved';
  });

export const saveDoseStep = (
  database: AccountDatabase,
  clock: Clock,
  edit: StepEdit,
): Promise<void> =>
  database.write(transaction =>
    editPlan(transaction, clock, (plan, context) => applyStepEdit(plan, edit, context)),
  );

export const switchToPhoneTimezone = (database: AccountDatabase, clock: Clock): Promise<void> =>
  database.write(async transaction => {
    const { now, timezone, today } = readClock(clock);
    const records = await readPlanRecords(transaction, today);
    const context = { now, timezone, logs: records.logs };
    await savePlan(transaction, records, switchTimezone(records.plan, timezone, context), context);
    await writeSetting(transaction, ACCEPTED_TIMEZONE, timezone);
  });
