import { useTranslation } from 'react-i18next';

import { DAY_MS, MINUTE_MS, toTime } from '../../domain/dates';
import type { DoseLog } from '../../domain/records';
import type { UnscheduledDoseRecords } from '../../features/doses/doseQueries';
import { describeLogDevice } from '../../features/doses/doseText';
import { formatDateTime } from '../../shared/localization/formatDates';
import { formatAmount, formatDuration, joinDetails } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { MedicationBadge } from '../../shared/ui/Badge';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

type UnscheduledDoseSummaryProps = { records: UnscheduledDoseRecords };

/** The medication, with the log that is being edited or else its last dose. */
export const UnscheduledDoseSummary = ({ records }: UnscheduledDoseSummaryProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const { now, today } = useNow();
  const { medication, log, lastTakenLog } = records;
  const shownLog = log ?? lastTakenLog;

  const describeLastDose = (): string => {
    if (!lastTakenLog) {
      return t('unscheduled.noEarlierDose');
    }
    const wording = medication.category === 'emergency' ? 'lastGiven' : 'lastTaken';
    const elapsedMs = now - toTime(lastTakenLog.actedAt);
    if (elapsedMs >= DAY_MS) {
      return t(`unscheduled.${wording}.earlier`);
    }
    return elapsedMs < MINUTE_MS
      ? t(`unscheduled.${wording}.now`)
      : t(`unscheduled.${wording}.ago`, {
          duration: formatDuration(Math.floor(elapsedMs / MINUTE_MS) * 60),
        });
  };

  const describeDetails = (takenLog: DoseLog): string =>
    joinDetails([
      formatDateTime(toTime(takenLog.actedAt), takenLog.timezone, today),
      formatAmount(takenLog.amount, medication),
      describeLogDevice(takenLog),
    ]);

  return (
    <ListCard>
      <ListRow
        title={medication.name}
        subtitle={t(`common:medicationCategories.${medication.category}`)}
        leading={<MedicationBadge medication={medication} />}
      />
      <ListRow
        icon={log ? 'check' : 'rotate-ccw-clock'}
        title={log ? t('common:doseStatuses.taken') : describeLastDose()}
        subtitle={shownLog ? describeDetails(shownLog) : undefined}
      />
    </ListCard>
  );
};
