import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatStopwatch } from '../../features/seizureTimer/seizureTimer';
import { formatDuration } from '../../shared/localization/formatValues';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';

const MIN_SIZE = 144;
const MAX_SIZE = 232;
const WINDOW_HEIGHT_FRACTION = 0.25;
const STROKE_WIDTH = 10;

type TimerDialProps = { elapsedSec: number; thresholdSec: number };

/** The elapsed time inside a ring that fills at the alert threshold. */
export const TimerDial = ({ elapsedSec, thresholdSec }: TimerDialProps) => {
  const { t } = useTranslation('timer');
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isPastThreshold = elapsedSec >= thresholdSec;
  // The alert takes space above the dial, and the emergency medication must stay in view.
  const size = isPastThreshold
    ? MIN_SIZE
    : Math.min(MAX_SIZE, Math.max(MIN_SIZE, height * WINDOW_HEIGHT_FRACTION));
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE_WIDTH) / 2 };
  const circumference = 2 * Math.PI * ring.r;
  const fraction = Math.min(1, Math.max(0, elapsedSec / thresholdSec));
  const time = formatStopwatch(elapsedSec);
  const fontSize = Math.min(size * 0.28, (size * 1.2) / time.length);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('dial.label', {
        elapsed: formatDuration(Math.max(0, elapsedSec)),
        threshold: formatDuration(thresholdSec),
      })}
      style={[styles.dial, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size} fill="none" strokeWidth={STROKE_WIDTH}>
          <Circle {...ring} stroke={colors.gradientOverlay} />
          <Circle
            {...ring}
            stroke={colors.onGradient}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        </Svg>
      </View>
      <AppText
        isTabular
        variant="display"
        color="onGradient"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {time}
      </AppText>
      <AppText variant="control" color="onGradient" maxFontSizeMultiplier={1.2}>
        {t(isPastThreshold ? 'dial.pastAlert' : 'dial.alertAt', {
          time: formatStopwatch(thresholdSec),
        })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
