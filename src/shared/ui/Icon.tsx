import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { type IconName, ICONS } from './icons';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or the text beside it carries the label. */
export const Icon = memo(({ name, size = 22, color = 'textSecondary' }: IconProps) => {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
});
