import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '../../domain/doses';
import type { DoseGroup } from '../../domain/todayDoses';
import { summarizeLogs } from '../../features/doses/doseText';
import type { ClockReading } from '../../shared/services/useNow';
import { RADIUS, SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { DoseRow } from './DoseRow';

type FinishedDoseGroupProps = {
  group: DoseGroup;
  clock: ClockReading;
  onOpenDose: (dose: Dose) => void;
};

export const FinishedDoseGroup = ({ group, clock, onOpenDose }: FinishedDoseGroupProps) => {
  const { t } = useTranslation('doses');
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const logs = group.doses.flatMap(dose => dose.decidingLog ?? []);
  const isAllTaken = logs.every(log => log.status === 'taken');
  const rows = group.doses.map(dose => (
    <DoseRow key={dose.key} dose={dose} clock={clock} onPress={() => onOpenDose(dose)} />
  ));

  if (rows.length === 1) {
    return rows[0];
  }
  return (
    <View>
      <ListRow
        title={t(`groups.${group.partOfDay}`)}
        subtitle={summarizeLogs(logs, clock)}
        leading={
          isAllTaken ? <Badge tone="success" icon="check" /> : <Badge tone="neutral" icon="pill" />
        }
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[styles.rows, { backgroundColor: colors.background }]}>{rows}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { marginBottom: SPACING.md, paddingHorizontal: SPACING.md, borderRadius: RADIUS.badge },
});
