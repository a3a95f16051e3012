import { StyleSheet, View } from 'react-native';

import { useEmergencyOptions } from '../../features/seizureTimer/timerQueries';
import { useToday } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { ListCard } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/QueryView';
import { EmergencyDoseRow } from './EmergencyDoseRow';
import { FirstAidSteps } from './FirstAidSteps';

type FirstAidCardProps = { eventId: string; isPastThreshold: boolean };

/** First aid and each emergency medication. Past the threshold the medications come first. */
export const FirstAidCard = ({ eventId, isPastThreshold }: FirstAidCardProps) => {
  const options = useEmergencyOptions(useToday());
  const steps = (
    <View style={styles.steps}>
      <FirstAidSteps />
    </View>
  );
  return (
    <ListCard>
      {!isPastThreshold && steps}
      {options.isError && <ErrorState onRetry={options.refetch} />}
      {options.data?.map(option => (
        <EmergencyDoseRow key={option.medication.id} {...option} eventId={eventId} />
      ))}
      {isPastThreshold && steps}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  steps: { paddingVertical: SPACING.md },
});
