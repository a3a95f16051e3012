import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverviewRecords } from '../../features/medications/planQueries';
import { IconButton } from '../../shared/ui/IconButton';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { HomeTimeNotice } from '../../widgets/medications/HomeTimeNotice';
import { MedicationList } from '../../widgets/medications/MedicationList';

export const MedicationsScreen = () => {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation();
  const query = useOverviewRecords();
  return (
    <Screen
      kind="tab"
      title={t('common:tabs.Medications')}
      action={
        <IconButton
          variant="accent"
          icon="plus"
          accessibilityLabel={t('form.addTitle')}
          onPress={() => navigation.navigate('MedicationEdit')}
        />
      }
    >
      <HomeTimeNotice />
      <QueryView query={query}>{records => <MedicationList records={records} />}</QueryView>
    </Screen>
  );
};
