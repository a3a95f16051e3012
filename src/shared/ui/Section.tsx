import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { WrapRow } from './WrapRow';

type SectionHeaderProps = { title: string; detail?: string };

export const SectionHeader = ({ title, detail }: SectionHeaderProps) => (
  <WrapRow style={styles.header}>
    <AppText variant="strong" role="heading">
      {title}
    </AppText>
    {detail ? <AppText variant="caption">{detail}</AppText> : null}
  </WrapRow>
);

/** A heading on the page with its card below it. */
export const Section = ({ children, ...header }: SectionHeaderProps & { children: ReactNode }) => (
  <View style={styles.section}>
    <SectionHeader {...header} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
  },
});
