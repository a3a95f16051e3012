import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

/** A row whose children move to the next line on a narrow phone or with large text. */
export const WrapRow = ({ style, ...viewProps }: ViewProps) => (
  <View {...viewProps} style={[styles.row, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
