import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { LOGO } from '../theme/logo';
import { useTheme } from '../theme/ThemeProvider';

type LogoProps = { size: number; color: ColorName };

export const Logo = ({ size, color }: LogoProps) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <G fill="none" stroke={colors[color]} strokeWidth={LOGO.strokeWidth} strokeLinecap="round">
          <Circle cx={LOGO.size / 2} cy={LOGO.size / 2} r={LOGO.circleRadius} />
          <Path d={LOGO.wavePath} />
        </G>
      </Svg>
    </View>
  );
};
