import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { IconName } from './icons';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, which suits a shaky hand. */
export const SwitchRow = ({ value, onChange, isDisabled, ...row }: SwitchRowProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.label}>
        <ListRow {...row} />
      </View>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          { backgroundColor: value ? colors.accent : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.card }]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 14 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
