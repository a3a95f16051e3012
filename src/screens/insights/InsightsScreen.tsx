import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { InsightsContent } from '../../widgets/insights/InsightsContent';

export const InsightsScreen = () => {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const isRestoring = useSetting(IS_RESTORING);

  return (
    <Screen
      kind="tab"
      title={t('title')}
      action={
        <Button
          variant="tint"
          size="small"
          icon="share"
          label={t('shareReport')}
          onPress={() => navigation.navigate('ShareReport')}
        />
      }
    >
      {isRestoring === true && (
        <Card>
          <EmptyState
            icon="download"
            title={t('restoring.title')}
            message={t('restoring.message')}
          />
        </Card>
      )}
      {isRestoring === false && <InsightsContent />}
    </Screen>
  );
};
