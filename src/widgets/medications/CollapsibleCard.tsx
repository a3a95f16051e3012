import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import type { IconName } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';

type CollapsibleCardProps = {
  icon: IconName;
  title: string;
  /** Shown while the card is collapsed. */
  summary: string;
  isInitiallyExpanded?: boolean;
  /** Expands the card, so that no error is hidden. */
  hasError: boolean;
  children: ReactNode;
};

export const CollapsibleCard = ({
  icon,
  title,
  summary,
  isInitiallyExpanded = false,
  hasError,
  children,
}: CollapsibleCardProps) => {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={isExpanded ? undefined : summary}
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
