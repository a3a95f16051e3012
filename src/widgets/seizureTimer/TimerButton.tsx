import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatStopwatch, RUNNING_TIMER } from '../../features/seizureTimer/seizureTimer';
import { useReopenTimer } from '../../features/seizureTimer/timerHooks';
import { useElapsedSec } from '../../features/seizureTimer/useElapsedSec';
import { useSetting } from '../../shared/database/databaseHooks';
import { Button } from '../../shared/ui/Button';

type TimerButtonProps = { style?: StyleProp<ViewStyle> };

type OpenTimerButtonProps = TimerButtonProps & { label: string; accessibilityLabel?: string };

const OpenTimerButton = (props: OpenTimerButtonProps) => {
  const navigation = useNavigation();
  return (
    <Button
      {...props}
      variant="overlay"
      icon="timer"
      onPress={() => navigation.navigate('SeizureTimer')}
    />
  );
};

const RunningTimerButton = ({ startTime, style }: TimerButtonProps & { startTime: number }) => {
  const { t } = useTranslation('timer');
  const time = formatStopwatch(useElapsedSec(startTime));
  return <OpenTimerButton label={time} accessibilityLabel={t('running', { time })} style={style} />;
};

/** Starts the seizure timer, or shows the running one and returns to it. */
export const TimerButton = ({ style }: TimerButtonProps) => {
  const { t } = useTranslation('timer');
  const timer = useSetting(RUNNING_TIMER);
  useReopenTimer();
  return timer ? (
    <RunningTimerButton startTime={timer.startTime} style={style} />
  ) : (
    <OpenTimerButton label={t('start')} style={style} />
  );
};
