import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isElapsedTimeReliable, type SeizureTimer } from '../../features/seizureTimer/seizureTimer';
import { useAlertVibration } from '../../features/seizureTimer/timerHooks';
import { useElapsedSec } from '../../features/seizureTimer/useElapsedSec';
import { formatDuration } from '../../shared/localization/formatValues';
import { SPACING } from '../../shared/theme/metrics';
import { Notice } from '../../shared/ui/Notice';
import { FirstAidCard } from './FirstAidCard';
import { HelpButtons } from './HelpButtons';
import { StopButton } from './StopButton';
import { TimerDial } from './TimerDial';
import { TimerHeader } from './TimerHeader';

type TimerViewProps = { timer: SeizureTimer; isStored: boolean; thresholdSec: number };

export const TimerView = ({ timer, isStored, thresholdSec }: TimerViewProps) => {
  const { t } = useTranslation('timer');
  const scrollRef = useRef<ScrollView>(null);
  const elapsedSec = useElapsedSec(timer.startTime);
  const isPastThreshold = elapsedSec >= thresholdSec;
  const isReliable = isElapsedTimeReliable(elapsedSec, thresholdSec);
  useAlertVibration(isPastThreshold && isReliable);

  useEffect(() => {
    if (isPastThreshold) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isPastThreshold]);

  return (
    <>
      <TimerHeader timer={timer} />
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
        {isPastThreshold && (
          <Notice
            isAlert
            tone="error"
            icon="triangle-alert"
            title={t('alert.title', { duration: formatDuration(thresholdSec) })}
            message={t(isReliable ? 'alert.message' : 'alert.leftRunning')}
          />
        )}
        <TimerDial elapsedSec={elapsedSec} thresholdSec={thresholdSec} />
        {!isStored && (
          <Notice isAlert tone="warning" icon="circle-alert" message={t('notStored')} />
        )}
        <FirstAidCard eventId={timer.eventId} isPastThreshold={isPastThreshold} />
      </ScrollView>
      <View style={styles.footer}>
        <HelpButtons />
        <StopButton timer={timer} thresholdSec={thresholdSec} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
});
