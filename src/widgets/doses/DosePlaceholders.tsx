import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../shared/services/useIsOnline';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';

/** Stands in for every dose, since any of them may have a log that has not arrived yet. */
export const RestoringDoses = () => {
  const { t } = useTranslation('doses');
  const isOnline = useIsOnline();
  return (
    <Card>
      <EmptyState
        icon={isOnline ? 'refresh-cw' : 'cloud-off'}
        title={t('restoring.title')}
        message={t(isOnline ? 'restoring.message' : 'restoring.offline')}
      />
    </Card>
  );
};

export const DoseNotFound = () => {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState icon="pill" title={t('notFound.title')} message={t('notFound.message')}>
        <Button variant="tint" label={t('notFound.action')} onPress={navigation.goBack} />
      </EmptyState>
    </Card>
  );
};
