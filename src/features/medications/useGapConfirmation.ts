import { useTranslation } from 'react-i18next';

import { getDoseTime, listUnusualGaps } from '../../domain/planEdits/doseGaps';
import type { EditContext } from '../../domain/planEdits/editContext';
import type { LocalDate, Plan } from '../../domain/records';
import { formatDateTime } from '../../shared/localization/formatDates';
import { useServices } from '../../shared/services/servicesContext';
import { readClock } from '../../shared/services/useNow';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { formatGap } from './formatSchedule';
import { prepareEdit } from './planActions';
import type { PlanRecords } from './planQueries';

type ConfirmGaps = (
  applyEdit: (plan: Plan, context: EditContext) => Plan,
  /** When the edit takes effect. The default is today. */
  date?: LocalDate,
) => Promise<boolean>;

/** Resolves to true if an edit leaves every gap between doses near the usual, or the user agrees. */
export const useGapConfirmation = (records: PlanRecords): ConfirmGaps => {
  const { t } = useTranslation('medications');
  const { clock } = useServices();
  const confirm = useConfirm();

  return async (applyEdit, date) => {
    const reading = readClock(clock);
    const { timezone, today } = reading;
    const { plan, context } = prepareEdit(records, reading);
    const gaps = listUnusualGaps(plan, applyEdit(plan, context), date ?? today, context);
    const descriptions = gaps.map(({ medication, earlierDose, laterDose, gapMs, usualGapMs }) =>
      t('gap.description', {
        name: medication.name,
        gap: formatGap(gapMs),
        usualGap: formatGap(usualGapMs),
        from: formatDateTime(getDoseTime(earlierDose), timezone, today),
        to: formatDateTime(laterDose.scheduledTime, timezone, today),
      }),
    );
    return (
      gaps.length === 0 ||
      confirm({
        title: t('gap.title'),
        message: [...descriptions, t('gap.advice')].join('\n\n'),
        confirmLabel: t('gap.confirm'),
        cancelLabel: t('gap.cancel'),
      })
    );
  };
};
