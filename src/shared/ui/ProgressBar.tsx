import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Without a label the bar is decorative, and the text beside it carries the value. */
  accessibilityLabel?: string;
};

export const ProgressBar = ({
  fraction,
  color = 'accent',
  accessibilityLabel,
}: ProgressBarProps) => {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      role="progressbar"
      aria-hidden={!accessibilityLabel}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: 8, borderRadius: 4 },
});
