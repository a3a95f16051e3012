import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsFeedbackDelivered } from '../../features/profile/feedback';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type FeedbackReceiptProps = { feedbackId: string };

export const FeedbackReceipt = ({ feedbackId }: FeedbackReceiptProps) => {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { data: isDelivered } = useIsFeedbackDelivered(feedbackId);
  useAnnouncement(t('feedback.thanks'));

  return (
    <Screen
      title={t('feedback.title')}
      surface="card"
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <View role="status" aria-live="polite" style={styles.receipt}>
        <EmptyState
          icon="circle-check"
          tone="success"
          title={t('feedback.thanks')}
          message={t(isDelivered ? 'feedback.delivered' : 'feedback.queued')}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  receipt: { flexGrow: 1, justifyContent: 'center' },
});
