import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { ProgressBar } from '../../shared/ui/ProgressBar';

type ValueRowProps = {
  label: string;
  value: string;
  detail?: string;
  /** `fraction` is from 0 to 1. */
  bar?: { fraction: number; color: ColorName };
};

/** A label and its value, which a screen reader reads as one item. */
export const ValueRow = ({ label, value, detail, bar }: ValueRowProps) => (
  <View accessible style={styles.row}>
    <View style={styles.line}>
      <View style={styles.label}>
        <AppText>{label}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </View>
    {bar && <ProgressBar {...bar} />}
  </View>
);

const styles = StyleSheet.create({
  row: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  label: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
