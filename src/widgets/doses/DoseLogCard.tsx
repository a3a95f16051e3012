import { useTranslation } from 'react-i18next';

import { listTakenLogs } from '../../domain/doseAnswers';
import type { Dose } from '../../domain/doses';
import { describeLog, describeLogDevice } from '../../features/doses/doseText';
import { useLogChange } from '../../features/doses/useLogChange';
import { formatDateTime } from '../../shared/localization/formatDates';
import { formatAmount, joinDetails } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { MedicationBadge } from '../../shared/ui/Badge';
import { ListCard } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { DOSE_STATUS_APPEARANCE } from '../../shared/ui/StatusPill';
import { DoseState } from './DoseRow';

type DoseLogCardProps = { dose: Dose };

/** The dose's state and each of its logs, in the dose's own zone. */
export const DoseLogCard = ({ dose }: DoseLogCardProps) => {
  const { t } = useTranslation('doses');
  const clock = { ...useNow(), timezone: dose.timezone };
  const { deleteLogs } = useLogChange();
  const isTakenTwice = listTakenLogs(dose).length > 1;

  return (
    <>
      <ListCard>
        <ListRow
          title={dose.medication.name}
          subtitle={joinDetails([
            formatAmount(dose.amount, dose.medication),
            formatDateTime(dose.scheduledTime, dose.timezone, clock.today),
          ])}
          leading={<MedicationBadge medication={dose.medication} />}
          trailing={<DoseState dose={dose} clock={clock} />}
        />
        {dose.logs.map(log => (
          <ListRow
            key={log.id}
            icon={DOSE_STATUS_APPEARANCE[log.status].icon}
            title={describeLog(log, clock)}
            subtitle={describeLogDevice(log)}
            trailing={
              isTakenTwice && (
                <IconButton
                  icon="trash"
                  variant="muted"
                  accessibilityLabel={t('log.delete', { log: describeLog(log, clock) })}
                  onPress={() => deleteLogs([log.id])}
                />
              )
            }
          />
        ))}
      </ListCard>
      {isTakenTwice && (
        <Notice
          tone="warning"
          icon="triangle-alert"
          title={t('double.title')}
          message={t('double.message')}
        />
      )}
    </>
  );
};
