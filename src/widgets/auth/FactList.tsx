import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { Badge } from '../../shared/ui/Badge';
import type { IconName } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';

type Fact = { icon: IconName; title: string; message?: string };
type FactListProps = { facts: readonly Fact[]; tone?: Tone };

/** What an action will do, read before the user starts it. */
export const FactList = ({ facts, tone = 'accent' }: FactListProps) => (
  <View style={styles.list}>
    {facts.map(({ icon, title, message }) => (
      <ListRow
        key={title}
        leading={<Badge tone={tone} icon={icon} />}
        title={title}
        subtitle={message}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.xs },
});
