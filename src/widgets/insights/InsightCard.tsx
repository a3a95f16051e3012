import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';

type InsightCardProps = { title: string; summary: string; children?: ReactNode };

export const InsightCard = ({ title, summary, children }: InsightCardProps) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <AppText variant="row" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{summary}</AppText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingBottom: SPACING.xl },
  header: { gap: 2 },
});
