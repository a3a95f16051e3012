import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type DoseAnswer, hasFeeling } from '../../domain/doseAnswers';
import { type Dose, isDoseOpen } from '../../domain/doses';
import type { DoseLog } from '../../domain/records';
import { applyLogChange } from '../../features/doses/doseLogActions';
import { describeLog, describeLogAndDevice } from '../../features/doses/doseText';
import { useTouchGuard } from '../../features/doses/useTouchGuard';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { recordDoseAnswer } from '../../shared/database/doseAnswerWrites';
import type { ClockReading } from '../../shared/services/useNow';
import { CONTROL_HEIGHT, SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useFontScale } from '../../shared/ui/useFontScale';
import { WrapRow } from '../../shared/ui/WrapRow';

const MIN_LOG_WIDTH = 56;

type DoseButtonProps = ComponentProps<typeof Button> & { doseName: string };

const DoseButton = ({ doseName, ...button }: DoseButtonProps) => {
  const { t } = useTranslation('doses');
  return (
    <Button
      accessibilityLabel={t('today.buttonLabel', { label: button.label, doseName })}
      variant="secondary"
      size="small"
      style={styles.button}
      {...button}
    />
  );
};

type DoseButtonsProps = {
  dose: Dose;
  /** Names the dose to a screen reader, such as "Lamotrigine, 20:00". */
  doseName: string;
  clock: ClockReading;
  onOpenDetails: () => void;
  onOpenFeeling: () => void;
};

/**
 * Taken, Skipped and Snooze. After an answer, its Undo takes their place: a toast would cover the
 * buttons of the next dose.
 */
export const DoseButtons = ({
  dose,
  doseName,
  clock,
  onOpenDetails,
  onOpenFeeling,
}: DoseButtonsProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const fontScale = useFontScale();
  const answerAction = useDatabaseAction(recordDoseAnswer);
  const undoAction = useDatabaseAction(applyLogChange);
  const [ownLogIds, setOwnLogIds] = useState<string[]>([]);
  const guardStyle = useTouchGuard(dose.status);

  const { status, decidingLog } = dose;
  const ownLog = dose.logs.find(log => log.status === status && ownLogIds.includes(log.id));
  const activeSnooze = status === 'snoozed' ? dose.logs.at(-1) : undefined;
  useAnnouncement(
    ownLog && t('today.buttonLabel', { label: t(`common:doseStatuses.${status}`), doseName }),
  );

  const answerDose = async (answer: DoseAnswer): Promise<void> => {
    // The action has already shown its error.
    const logs = await answerAction.mutateAsync({ doses: [dose], answer }).catch(() => []);
    setOwnLogIds(ids => [...ids, ...logs.map(log => log.id)]);
  };

  const undoLog = (log: DoseLog): void =>
    undoAction.mutate({ savedLogs: [], deletedIds: [log.id] });

  if (isDoseOpen(dose)) {
    return (
      <WrapRow style={[styles.row, guardStyle]}>
        <DoseButton
          doseName={doseName}
          label={t('today.taken')}
          variant={status === 'due' && dose.scheduledTime <= clock.now ? 'primary' : 'tint'}
          size="medium"
          style={styles.mainButton}
          onPress={() => answerDose('taken')}
        />
        <DoseButton
          doseName={doseName}
          label={t('today.skipped')}
          onPress={() => answerDose('skipped')}
        />
        <DoseButton
          doseName={doseName}
          label={t(activeSnooze ? 'today.undoSnooze' : 'today.snooze')}
          onPress={() => (activeSnooze ? undoLog(activeSnooze) : answerDose('snoozed'))}
        />
      </WrapRow>
    );
  }

  const describeAnswer = ownLog ? describeLog : describeLogAndDevice;
  const feelingLabel = t(decidingLog && hasFeeling(decidingLog) ? 'feeling.edit' : 'feeling.title');
  return (
    <WrapRow style={[styles.row, guardStyle]}>
      <AppText variant="caption" style={[styles.log, { flexBasis: MIN_LOG_WIDTH * fontScale }]}>
        {decidingLog ? describeAnswer(decidingLog, clock) : t('today.notLogged')}
      </AppText>
      <DoseButton
        doseName={doseName}
        label={status === 'taken' ? feelingLabel : t('today.update')}
        variant="tint"
        onPress={status === 'taken' ? onOpenFeeling : onOpenDetails}
      />
      {ownLog && (
        <DoseButton
          doseName={doseName}
          label={t('common:actions.undo')}
          onPress={() => undoLog(ownLog)}
        />
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  mainButton: { flexGrow: 100, paddingHorizontal: SPACING.md },
  button: { flexGrow: 1, minHeight: CONTROL_HEIGHT, paddingHorizontal: 14 },
  log: { flexGrow: 100 },
});
