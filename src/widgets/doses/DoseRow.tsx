import { useTranslation } from 'react-i18next';

import { listTakenLogs } from '../../domain/doseAnswers';
import type { Dose } from '../../domain/doses';
import {
  describeDose,
  describeLogAndDevice,
  describeTimeUntil,
  formatDayTime,
} from '../../features/doses/doseText';
import type { ClockReading } from '../../shared/services/useNow';
import { AppText } from '../../shared/ui/AppText';
import { MedicationBadge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { DOSE_STATUS_APPEARANCE, DoseStatusPill, StatusPill } from '../../shared/ui/StatusPill';
import { useIsBadgeVisible } from '../medications/useIsBadgeVisible';

type DoseStateProps = { dose: Dose; clock: ClockReading };

export const DoseState = ({ dose, clock }: DoseStateProps) => {
  const { t } = useTranslation('doses');
  if (listTakenLogs(dose).length > 1) {
    return <StatusPill tone="warning" icon="triangle-alert" label={t('double.label')} />;
  }
  if (dose.status === 'snoozed' && dose.snoozeEndTime !== null) {
    const label = t('today.snoozedUntil', { time: formatDayTime(dose.snoozeEndTime, clock) });
    return <StatusPill {...DOSE_STATUS_APPEARANCE.snoozed} label={label} />;
  }
  if (dose.status !== 'due') {
    return <DoseStatusPill status={dose.status} />;
  }
  return dose.scheduledTime > clock.now ? (
    <AppText variant="caption">{describeTimeUntil(dose.scheduledTime, clock.now)}</AppText>
  ) : (
    <StatusPill {...DOSE_STATUS_APPEARANCE.due} label={t('today.dueNow')} />
  );
};

type DoseRowProps = DoseStateProps & {
  onPress: () => void;
  /** An active row has buttons below it, and leaves its log to them. */
  isActive?: boolean;
};

export const DoseRow = ({ dose, clock, onPress, isActive = false }: DoseRowProps) => {
  const { t } = useTranslation('doses');
  const isBadgeVisible = useIsBadgeVisible();
  const log = dose.decidingLog;
  const isPlainlyFinished = !isActive && log !== null && listTakenLogs(dose).length < 2;
  return (
    <ListRow
      title={dose.medication.name}
      subtitle={describeDose(dose, clock)}
      leading={isBadgeVisible && <MedicationBadge medication={dose.medication} />}
      trailing={!isPlainlyFinished && <DoseState dose={dose} clock={clock} />}
      endIcon={isActive ? null : 'chevron-right'}
      onPress={onPress}
    >
      {isPlainlyFinished && (
        <AppText variant="label" color={log.status === 'taken' ? 'success' : 'textSecondary'}>
          {describeLogAndDevice(log, clock)}
        </AppText>
      )}
      {!isActive && !log && <AppText variant="caption">{t('today.missedHint')}</AppText>}
    </ListRow>
  );
};
