import { StyleSheet, View } from 'react-native';

import { EmergencyDoseRow } from './EmergencyDoseRow';
import { FirstAidSteps } from './FirstAidSteps';
import { useEmergencyOptions } from '../../features/seizureTimer/timerQueries';
import { useToday } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { ListCard } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/QueryView';

/** First aid, then each emergency medication. */
export const FirstAidCard = ({ eventId }: { eventId: string }) => {
  const options = useEmergencyOptions(useToday());
  return (
    <ListCard>
      <View style={styles.steps}>
        <FirstAidSteps />
      </View>
      {options.isError && <ErrorState onRetry={options.refetch} />}
      {options.data?.map(option => (
        <EmergencyDoseRow key={option.medication.id} {...option} eventId={eventId} />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  steps: { paddingVertical: SPACING.md },
});
