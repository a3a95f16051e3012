import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toTime } from '../../domain/dates';
import type { DoseLog, Medication } from '../../domain/records';
import {
  deleteTimerDose,
  recordTimerDose,
  REPEAT_TAP_INTERVAL_SEC,
} from '../../features/seizureTimer/timerActions';
import type { EmergencyOption } from '../../features/seizureTimer/timerQueries';
import { useElapsedSec } from '../../features/seizureTimer/useElapsedSec';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { formatTime } from '../../shared/localization/formatDates';
import { formatAmount } from '../../shared/localization/formatValues';
import { useServices } from '../../shared/services/servicesContext';
import { MIN_TOUCH_SIZE } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { ListRow } from '../../shared/ui/ListRow';
import { StatusPill } from '../../shared/ui/StatusPill';
import { Touchable } from '../../shared/ui/Touchable';
import { AmountSheet } from './AmountSheet';
import { LastDoseText } from './LastDoseText';

type GivenDoseProps = { medication: Medication; log: DoseLog };

/** After a dose, the button is withheld for as long as a press would count as a repeated tap. */
const RepeatDoseButton = ({
  medication,
  log,
  onPress,
}: GivenDoseProps & { onPress: () => void }) => {
  const { t } = useTranslation('timer');
  return Math.abs(useElapsedSec(toTime(log.actedAt))) < REPEAT_TAP_INTERVAL_SEC ? (
    <StatusPill tone="success" icon="check" label={t('doses.recorded')} />
  ) : (
    <Button
      variant="tint"
      label={t('doses.givenAgain')}
      accessibilityLabel={t('doses.givenAgainLabel', { name: medication.name })}
      onPress={onPress}
    />
  );
};

const RemoveDoseLink = ({ medication, log }: GivenDoseProps) => {
  const { t } = useTranslation('timer');
  const confirm = useConfirm();
  const deletion = useDatabaseAction(deleteTimerDose);

  const removeDose = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('doses.removeTitle'),
      message: t('doses.removeMessage', {
        name: medication.name,
        time: formatTime(toTime(log.actedAt), log.timezone),
      }),
      confirmLabel: t('doses.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(log.id);
    }
  };

  return (
    <Touchable onPress={removeDose} style={styles.link}>
      <AppText variant="control" color="accent">
        {t('doses.remove')}
      </AppText>
    </Touchable>
  );
};

type EmergencyDoseRowProps = EmergencyOption & { eventId: string };

export const EmergencyDoseRow = ({ medication, lastLog, eventId }: EmergencyDoseRowProps) => {
  const { t } = useTranslation('timer');
  const { clock } = useServices();
  const recording = useDatabaseAction(recordTimerDose);
  // The time of the press, kept while the sheet asks for the amount.
  const [pendingTime, setPendingTime] = useState<number | null>(null);
  const timerLog = lastLog?.eventId === eventId ? lastLog : null;
  const { name, strength } = medication;

  const recordDose = (amount: number, actedTime: number): void =>
    recording.mutate(
      { eventId, medicationId: medication.id, amount, actedTime },
      { onSuccess: () => setPendingTime(null) },
    );
  const giveDose = (): void =>
    strength === null ? setPendingTime(clock.getTime()) : recordDose(strength, clock.getTime());

  return (
    <>
      <ListRow
        title={name}
        trailing={
          timerLog ? (
            <RepeatDoseButton medication={medication} log={timerLog} onPress={giveDose} />
          ) : (
            <Button
              variant="tint"
              label={t('doses.givenNow')}
              accessibilityLabel={t('doses.givenNowLabel', { name })}
              onPress={giveDose}
            />
          )
        }
      >
        {strength !== null && <AppText>{formatAmount(strength, medication)}</AppText>}
        <LastDoseText lastLog={lastLog} />
        {timerLog && <RemoveDoseLink medication={medication} log={timerLog} />}
      </ListRow>
      {pendingTime !== null && (
        <AmountSheet
          medication={medication}
          onSubmit={amount => recordDose(amount, pendingTime)}
          onClose={() => setPendingTime(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
