import { useTranslation } from 'react-i18next';

import { useProfile } from '../../shared/database/databaseHooks';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { DetailsForm } from '../../widgets/profile/DetailsForm';

export const PersonalDetailsScreen = () => {
  const { t } = useTranslation('profile');
  const profileQuery = useProfile();

  return profileQuery.data ? (
    <DetailsForm profile={profileQuery.data} />
  ) : (
    <Screen title={t('details.title')} surface="card">
      <QueryView query={profileQuery}>{() => null}</QueryView>
    </Screen>
  );
};
