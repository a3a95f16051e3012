import { StyleSheet, View } from 'react-native';

import { useEventSummary } from '../../features/events/eventQueries';
import { describeLastSeizure, isRepeatable } from '../../features/events/lastSeizure';
import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { useToday } from '../../shared/services/useNow';
import { SPACING, TYPOGRAPHY } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { LogAnotherButton } from './LogAnotherButton';

/** When the last seizure was, with a button that repeats a recent one. It sits on the gradient. */
export const LastSeizureSummary = () => {
  const today = useToday();
  const summary = useEventSummary().data;
  const isRestoring = useSetting(IS_RESTORING);

  return (
    <View style={styles.summary}>
      {summary && !isRestoring && (
        <AppText variant="control" color="onGradient" isCentered>
          {describeLastSeizure(summary, today)}
        </AppText>
      )}
      {summary?.lastSeizure && isRepeatable(summary.lastSeizure, today) && (
        <LogAnotherButton seizureType={summary.lastSeizure.seizureType} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, minHeight: TYPOGRAPHY.control.lineHeight },
});
