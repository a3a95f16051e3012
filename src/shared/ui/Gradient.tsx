import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { BUTTON_GRADIENT } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

const RECTANGLE = 'M0 0H100V100H0Z';
const CURVED_RECTANGLE = 'M0 0H100V93C96 97.5 76 100 50 100S4 97.5 0 93Z';

type GradientProps = {
  /** `header` has the curved lower edge; `page` fills a screen. */
  variant: 'header' | 'page' | 'button';
};

/** Fills its parent, behind the siblings that follow it. */
export const Gradient = memo(({ variant }: GradientProps) => {
  const { headerGradient } = useTheme();
  const id = useId().replace(/\W/g, '');
  const isButton = variant === 'button';
  const [startColor, middleColor, endColor] = isButton ? BUTTON_GRADIENT : headerGradient;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2={isButton ? '0' : '1'}>
            <Stop offset="0" stopColor={startColor} />
            <Stop offset={isButton ? '0.5' : '0.75'} stopColor={middleColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Path d={variant === 'header' ? CURVED_RECTANGLE : RECTANGLE} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
