import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { saveCheckIn } from '../../features/checkIns/checkInActions';
import { useCheckIn } from '../../features/checkIns/checkInQueries';
import { useDatabaseAction, useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { useToday } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { Card, ListCard } from '../../shared/ui/Card';
import { ScaleField } from '../../shared/ui/fields/ScaleField';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryView } from '../../shared/ui/QueryView';
import { CheckInRow } from '../checkIns/CheckInRow';

type CheckInPromptProps = { onOpen: () => void; onSelectMood: (mood: number | null) => void };

const CheckInPrompt = ({ onOpen, onSelectMood }: CheckInPromptProps) => {
  const { t } = useTranslation('checkIns');
  return (
    <Card style={styles.prompt}>
      <ListRow title={t('card.prompt')} subtitle={t('card.promptHint')} onPress={onOpen} />
      <ScaleField isLabelHidden label={t('form.mood')} value={null} onChange={onSelectMood} />
    </Card>
  );
};

export const CheckInCard = () => {
  const { t } = useTranslation('checkIns');
  const today = useToday();
  const query = useCheckIn(today);
  const isRestoring = useSetting(IS_RESTORING);
  const navigation = useNavigation();
  const saving = useDatabaseAction(saveCheckIn);

  const openCheckIn = (): void => navigation.navigate('CheckIn', { date: today });
  const saveMood = (mood: number | null): void =>
    saving.mutate({ date: today, mood }, { onSuccess: openCheckIn });

  return (
    <QueryView query={query}>
      {checkIn =>
        checkIn ? (
          <ListCard>
            <CheckInRow checkIn={checkIn} title={t('card.done')} />
          </ListCard>
        ) : (
          // A new check-in would replace one of the same date that the restore has not delivered.
          !isRestoring && <CheckInPrompt onOpen={openCheckIn} onSelectMood={saveMood} />
        )
      }
    </QueryView>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: 0, paddingTop: SPACING.xs },
});
