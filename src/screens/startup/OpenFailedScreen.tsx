import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../shared/ui/QueryView';
import { CenteredPage } from '../../widgets/startup/CenteredPage';

export const OpenFailedScreen = ({ onRetry }: { onRetry: () => void }) => {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <ErrorState
        title={t('recovery.openFailedTitle')}
        message={t('recovery.openFailed')}
        onRetry={onRetry}
      />
    </CenteredPage>
  );
};
