import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoseAnswer } from '../../domain/doseAnswers';
import { type Dose, isDoseOpen } from '../../domain/doses';
import { applyLogChange } from '../../features/doses/doseLogActions';
import { describeLog, describeLogAndDevice } from '../../features/doses/doseText';
import { useLogChange } from '../../features/doses/useLogChange';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { recordDoseAnswer } from '../../shared/database/doseAnswerWrites';
import type { ClockReading } from '../../shared/services/useNow';
import { CONTROL_HEIGHT, SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { WrapRow } from '../../shared/ui/WrapRow';

/** How long new buttons ignore touches, so that the second tap of a double tap hits nothing. */
const TOUCH_GUARD_MS = 700;

/** True for `TOUCH_GUARD_MS` after each change of `isOpen`. */
const useTouchGuard = (isOpen: boolean): boolean => {
  const [settledIsOpen, setSettledIsOpen] = useState(isOpen);
  useEffect(() => {
    const timer = setTimeout(() => setSettledIsOpen(isOpen), TOUCH_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);
  return settledIsOpen !== isOpen;
};

type DoseButtonsProps = {
  dose: Dose;
  /** Names the dose to a screen reader, such as "Lamotrigine, 20:00". */
  doseName: string;
  clock: ClockReading;
  onOpenDetails: () => void;
  onOpenFeeling: () => void;
};

/** Taken, Skipped and Snooze. Once the dose is answered, the next steps take their place. */
export const DoseButtons = ({
  dose,
  doseName,
  clock,
  onOpenDetails,
  onOpenFeeling,
}: DoseButtonsProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const answerAction = useDatabaseAction(recordDoseAnswer);
  const undoAction = useDatabaseAction(applyLogChange);
  const { offerUndo } = useLogChange();
  const [ownLogId, setOwnLogId] = useState<string | null>(null);
  const isOpen = isDoseOpen(dose);
  const isDueNow = dose.status === 'due' && dose.scheduledTime <= clock.now;
  const isGuarded = useTouchGuard(isOpen);
  const ownLog = dose.logs.find(log => log.id === ownLogId);

  const getLabels = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: t('today.buttonLabel', { label, doseName }),
  });
  const status = t(`common:doseStatuses.${dose.status}`);
  useAnnouncement(ownLog && getLabels(status).accessibilityLabel);

  const answerDose = async (answer: DoseAnswer): Promise<void> => {
    // The action has already shown its error.
    const [log] = await answerAction.mutateAsync({ doses: [dose], answer }).catch(() => []);
    if (log?.status === 'snoozed') {
      const message = t('today.snoozed', { name: dose.medication.name });
      offerUndo(message, { savedLogs: [], deletedIds: [log.id] });
    } else if (log) {
      setOwnLogId(log.id);
    }
  };

  const hasFeeling = Boolean(dose.decidingLog?.feeling || dose.decidingLog?.sideEffects.length);
  const feelingLabel = t(hasFeeling ? 'feeling.edit' : 'feeling.title');
  const isTaken = dose.status === 'taken';
  const describeAnswer = ownLog ? describeLog : describeLogAndDevice;
  const logDescription = dose.decidingLog
    ? describeAnswer(dose.decidingLog, clock)
    : t('today.notLogged');

  return (
    <WrapRow style={[styles.row, isGuarded && styles.guarded]}>
      {isOpen && (
        <>
          <Button
            {...getLabels(t('today.taken'))}
            variant={isDueNow ? 'primary' : 'tint'}
            style={styles.mainButton}
            onPress={() => answerDose('taken')}
          />
          <Button
            {...getLabels(t('today.skipped'))}
            variant="secondary"
            size="small"
            style={styles.button}
            onPress={() => answerDose('skipped')}
          />
          <Button
            {...getLabels(t('today.snooze'))}
            variant="secondary"
            size="small"
            style={styles.button}
            onPress={() => answerDose('snoozed')}
          />
        </>
      )}
      {!isOpen && (
        <AppText variant="caption" numberOfLines={2} style={styles.log}>
          {logDescription}
        </AppText>
      )}
      {!isOpen && (
        <Button
          {...getLabels(isTaken ? feelingLabel : t('today.update'))}
          variant="tint"
          size="small"
          style={styles.button}
          onPress={isTaken ? onOpenFeeling : onOpenDetails}
        />
      )}
      {!isOpen && ownLog && (
        <Button
          {...getLabels(t('common:actions.undo'))}
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => undoAction.mutate({ savedLogs: [], deletedIds: [ownLog.id] })}
        />
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  guarded: { pointerEvents: 'none' },
  mainButton: { flexGrow: 100, paddingHorizontal: SPACING.md },
  log: { flexGrow: 100, flexBasis: 40 },
  button: { flexGrow: 1, minHeight: CONTROL_HEIGHT, paddingHorizontal: 14 },
});
