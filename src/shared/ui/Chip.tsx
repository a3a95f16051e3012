import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  /** What the chip sits on. */
  surface?: 'card' | 'page';
};

export const Chip = ({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  icon,
  accessibilityLabel = label,
  surface = 'card',
}: ChipProps) => {
  const { colors } = useTheme();
  const restingBackground = surface === 'card' ? colors.field : colors.card;
  const restingColor = role === 'button' ? 'accent' : 'text';
  const color = isSelected ? 'onAccent' : restingColor;
  const shownIcon = isSelected ? 'check' : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : restingBackground }]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <AppText variant="control" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
});
