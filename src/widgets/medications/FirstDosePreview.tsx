import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Dose, isDoseOpen } from '../../domain/doses';
import { listDosesAround } from '../../domain/planEdits/doseGaps';
import { applyMedicationEdit } from '../../domain/planEdits/medicationEdits';
import { getCurrentDate } from '../../domain/planEdits/runningSeries';
import { areZonesEquivalent } from '../../domain/planEdits/travel';
import { formatInlineDate, formatZoneName } from '../../features/medications/formatSchedule';
import type { MedicationValues } from '../../features/medications/medicationForm';
import { isScheduleComplete } from '../../features/medications/medicationSchema';
import type { MedicationForm } from '../../features/medications/useMedicationForm';
import { formatTime } from '../../shared/localization/formatDates';
import { formatAmount, formatList, joinDetails } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { Notice } from '../../shared/ui/Notice';
import { SwitchRow } from '../../shared/ui/SwitchRow';

type FirstDosePreviewProps = Omit<MedicationForm, 'form' | 'medication'>;

/** Shows the first dose that the form's values would remind about. */
export const FirstDosePreview = ({ plan, context, hasSchedule, toEdit }: FirstDosePreviewProps) => {
  const { t } = useTranslation('medications');
  const { now, timezone, today } = useNow();
  const { watch, setValue } = useFormContext<MedicationValues>();
  const values = watch();
  if (!isScheduleComplete(values)) {
    return null;
  }

  const listEditedDoses = (includesEarlierDoses: boolean): Dose[] => {
    const edit = toEdit({ ...values, includesEarlierDoses });
    const editedPlan = applyMedicationEdit(plan, edit, context);
    const date = getCurrentDate(editedPlan, edit.medicationId, now);
    return listDosesAround(editedPlan, edit.medicationId, date, context);
  };
  const dose = listEditedDoses(false).find(isDoseOpen);
  if (!dose) {
    return <Notice tone="warning" icon="bell-off" title={t('preview.none')} />;
  }
  const earlierDoses = hasSchedule ? [] : listEditedDoses(true).filter(other => !isDoseOpen(other));

  return (
    <>
      {earlierDoses.length > 0 && (
        <SwitchRow
          title={t('preview.includeEarlier')}
          subtitle={t('preview.includeEarlierHint', {
            times: formatList(
              earlierDoses.map(other => formatTime(other.scheduledTime, other.timezone)),
            ),
          })}
          value={values.includesEarlierDoses}
          onChange={value => setValue('includesEarlierDoses', value, { shouldDirty: true })}
        />
      )}
      <Notice
        tone="accent"
        icon="bell"
        title={t(hasSchedule ? 'preview.next' : 'preview.first', {
          date: formatInlineDate(dose.localDate, today),
          time: formatTime(dose.scheduledTime, dose.timezone),
        })}
        message={joinDetails([
          formatAmount(dose.amount, dose.medication),
          !areZonesEquivalent(dose.timezone, timezone, now) &&
            t('travel.zoneTime', { zone: formatZoneName(dose.timezone) }),
        ])}
      />
    </>
  );
};
