import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HOUR_MS } from '../../domain/dates';
import { listTakenLogs } from '../../domain/doseAnswers';
import type { LocalDate } from '../../domain/records';
import { getLocalDate } from '../../domain/timezones';
import type { DoseEntry } from '../../features/history/historyEntries';
import { formatDateTime, formatTime } from '../../shared/localization/formatDates';
import { formatAmount, getTagLabel, joinDetails } from '../../shared/localization/formatValues';
import { AppText } from '../../shared/ui/AppText';
import { MedicationBadge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { DoseStatusPill } from '../../shared/ui/StatusPill';

/** A dose taken at least this far from its time shows both times. */
const OFF_SCHEDULE_MS = HOUR_MS;

type DoseEntryRowProps = { entry: DoseEntry; today: LocalDate };

export const DoseEntryRow = ({ entry, today }: DoseEntryRowProps) => {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useNavigation();
  const { date, time, timezone, medication, scheduledDose, takenLog } = entry;
  const takenCount = scheduledDose ? listTakenLogs(scheduledDose).length : 1;
  const isOffSchedule =
    scheduledDose !== null && Math.abs(time - scheduledDose.scheduledTime) >= OFF_SCHEDULE_MS;

  const openDose = (): void =>
    scheduledDose
      ? navigation.navigate('ScheduledDose', { seriesId: scheduledDose.seriesId, localDate: date })
      : navigation.navigate('UnscheduledDose', {
          medicationId: medication.id,
          logId: takenLog?.id,
        });

  return (
    <ListRow
      leading={<MedicationBadge medication={medication} />}
      title={medication.name}
      subtitle={joinDetails([
        getLocalDate(time, timezone) === date
          ? formatTime(time, timezone)
          : formatDateTime(time, timezone, today),
        formatAmount(entry.amount, medication),
        isOffSchedule &&
          t('entry.dueAt', { time: formatTime(scheduledDose.scheduledTime, timezone) }),
        !scheduledDose &&
          medication.category !== 'scheduled' &&
          t(`common:medicationCategories.${medication.category}`),
        takenLog?.sideEffects.map(getTagLabel).join(', '),
      ])}
      trailing={<DoseStatusPill status={entry.status} />}
      endIcon={null}
      onPress={openDose}
    >
      {takenCount > 1 && (
        <AppText variant="label" color="warning">
          {joinDetails([
            t('entry.markedTaken', { takenCount }),
            takenLog?.deviceLabel && t('entry.onDevice', { deviceLabel: takenLog.deviceLabel }),
          ])}
        </AppText>
      )}
    </ListRow>
  );
};
