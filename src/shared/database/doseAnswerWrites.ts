import { canAnswerDose, type DoseAnswer, type DoseReference } from '../../domain/doseAnswers';
import { createScheduledLogDraft } from '../../domain/doseLogDrafts';
import type { Dose } from '../../domain/doses';
import { createRandomId } from '../../domain/recordIds';
import type { DoseLog, Draft } from '../../domain/records';
import type { Clock } from '../services/Clock';
import type { AccountDatabase, Reader } from './accountDatabase';
import { readDoses } from './diaryQueries';
import { saveRecords } from './localWrites';
import { readSetting } from './settings';
import { DEVICE_LABEL } from './sharedSettings';

/** Null when neither the plan nor a log holds the dose. */
export const readDose = async (
  reader: Reader,
  { seriesId, localDate }: DoseReference,
  now: number,
): Promise<Dose | null> => {
  const doses = await readDoses(reader, { from: localDate, to: localDate }, now);
  return doses.find(dose => dose.seriesId === seriesId) ?? null;
};

export type DoseAnswerInput = { doses: DoseReference[]; answer: DoseAnswer };

/** Records `answer` for those of `doses` that can still take it, and returns the new logs. */
export const recordDoseAnswer = (
  database: AccountDatabase,
  clock: Clock,
  { doses, answer }: DoseAnswerInput,
): Promise<Draft<DoseLog>[]> =>
  database.write(async transaction => {
    const now = clock.getTime();
    const deviceLabel = await readSetting(transaction, DEVICE_LABEL);
    const logs: Draft<DoseLog>[] = [];
    for (const reference of doses) {
      const dose = await readDose(transaction, reference, now);
      if (dose && canAnswerDose(dose, answer, now)) {
        const fields = { id: createRandomId(), status: answer, actedTime: now, deviceLabel };
        logs.push(createScheduledLogDraft(dose, fields));
      }
    }
    await saveRecords(transaction, 'dose_logs', logs, now);
    return logs;
  });
