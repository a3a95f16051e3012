import { useTranslation } from 'react-i18next';

import { Screen } from '../../shared/ui/Screen';
import { FactList } from '../../widgets/auth/FactList';
import { Introduction } from '../../widgets/auth/Introduction';
import { ExportActions } from '../../widgets/profile/ExportActions';

export const ExportScreen = () => {
  const { t } = useTranslation('profile', { keyPrefix: 'export' });
  return (
    <Screen title={t('title')} surface="card" footer={<ExportActions />}>
      <Introduction icon="download" title={t('heading')} message={t('message')} />
      <FactList
        facts={[
          { icon: 'file-spreadsheet', ...t('spreadsheets', { returnObjects: true }) },
          { icon: 'archive', ...t('backup', { returnObjects: true }) },
          { icon: 'shield', ...t('privacy', { returnObjects: true }) },
        ]}
      />
    </Screen>
  );
};
