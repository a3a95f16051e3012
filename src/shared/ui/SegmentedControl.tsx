import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { Option } from './Option';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export const SegmentedControl = <Value,>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.card }]}
          >
            <AppText
              variant="control"
              color={isSelected ? 'accent' : 'textSecondary'}
              isCentered
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADIUS.control + 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selectedLabel: { fontWeight: '600' },
});
