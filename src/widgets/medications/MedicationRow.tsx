import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Medication } from '../../domain/records';
import { SPACING } from '../../shared/theme/metrics';
import { MedicationBadge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { useFontScale } from '../../shared/ui/useFontScale';
import { WrapRow } from '../../shared/ui/WrapRow';
import { useIsBadgeVisible } from './useIsBadgeVisible';

const MIN_ROW_WIDTH = 200;

type MedicationRowProps = {
  medication: Medication;
  subtitle: string;
  onPress: () => void;
  /** A second control. It moves below the row when both do not fit. */
  button?: ReactNode;
  children?: ReactNode;
};

export const MedicationRow = ({ medication, button, ...row }: MedicationRowProps) => {
  const fontScale = useFontScale();
  const isBadgeVisible = useIsBadgeVisible();
  return (
    <WrapRow style={styles.container}>
      <View style={[styles.row, { flexBasis: MIN_ROW_WIDTH * fontScale }]}>
        <ListRow
          {...row}
          title={medication.name}
          leading={isBadgeVisible && <MedicationBadge medication={medication} />}
          endIcon={button ? null : 'chevron-right'}
        />
      </View>
      {button ? <View style={styles.button}>{button}</View> : null}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', rowGap: 0 },
  row: { flexGrow: 1, flexShrink: 1 },
  button: { paddingVertical: SPACING.sm },
});
