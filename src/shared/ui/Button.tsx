import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

type ButtonColors = { background: ColorName; label: ColorName; icon?: ColorName };

const VARIANTS = {
  primary: { background: 'onGradientIcon', label: 'onGradient' },
  secondary: { background: 'field', label: 'text' },
  tint: { background: 'accentTint', label: 'accent' },
  danger: { background: 'errorTint', label: 'error' },
  plain: { background: 'transparent', label: 'accent' },
  onGradient: { background: 'onGradient', label: 'onGradientText', icon: 'onGradientIcon' },
  overlay: { background: 'gradientOverlay', label: 'onGradient' },
} satisfies Record<string, ButtonColors>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** Replaces `label` for a screen reader when the visible text needs its context. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const buttonColors: ButtonColors = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[buttonColors.background] },
        style,
      ]}
    >
      {variant === 'primary' && <Gradient variant="button" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[buttonColors.label]} />}
      {icon && !isBusy && (
        <Icon
          name={icon}
          size={size === 'large' ? 24 : 18}
          color={buttonColors.icon ?? buttonColors.label}
        />
      )}
      <AppText
        variant={size === 'large' ? 'header' : 'strong'}
        color={buttonColors.label}
        isCentered
        style={size === 'small' && styles.smallLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  medium: { minHeight: CONTROL_HEIGHT },
  large: { minHeight: 64, borderRadius: 32 },
  smallLabel: { fontSize: 14 },
});
