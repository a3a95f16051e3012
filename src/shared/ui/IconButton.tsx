import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', icon: 'text' },
  muted: { background: 'transparent', icon: 'textSecondary' },
  field: { background: 'field', icon: 'text' },
  tint: { background: 'accentTint', icon: 'accent' },
  accent: { background: 'accent', icon: 'onAccent' },
  overlay: { background: 'gradientOverlay', icon: 'onGradient' },
} satisfies Record<string, { background: ColorName; icon: ColorName }>;

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
};

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[VARIANTS[variant].background] }]}
    >
      <Icon name={icon} color={VARIANTS[variant].icon} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
