import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DEFAULT_ALERT_THRESHOLD_SEC } from '../../features/seizureTimer/seizureTimer';
import { useKeepAwake, useStartedTimer } from '../../features/seizureTimer/timerHooks';
import { useProfile } from '../../shared/database/databaseHooks';
import { Gradient } from '../../shared/ui/Gradient';
import { LightStatusBar } from '../../shared/ui/LightStatusBar';
import { TimerView } from '../../widgets/seizureTimer/TimerView';

/** Opening this screen starts the timer, unless one is already running. */
export const SeizureTimerScreen = () => {
  const insets = useSafeAreaInsets();
  const { timer, isStored } = useStartedTimer();
  const profile = useProfile();
  const thresholdSec = profile.data?.seizureAlertThresholdSec ?? DEFAULT_ALERT_THRESHOLD_SEC;
  useKeepAwake();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Gradient variant="page" />
      <LightStatusBar />
      {timer && !profile.isPending && (
        <TimerView timer={timer} isStored={isStored} thresholdSec={thresholdSec} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
