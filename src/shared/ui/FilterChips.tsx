import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Chip } from './Chip';
import type { Option } from './Option';

type FilterChipsProps<Value> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the chips sit on. */
  surface?: 'card' | 'page';
};

/** One line of chips that scrolls sideways, of which one is selected. */
export const FilterChips = <Value,>({
  accessibilityLabel,
  options,
  value,
  onChange,
  surface = 'page',
}: FilterChipsProps<Value>) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.scroller}
  >
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          surface={surface}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
