import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/metrics';
import { Screen } from '../../shared/ui/Screen';
import { FactList } from '../../widgets/auth/FactList';
import { Introduction } from '../../widgets/auth/Introduction';
import { ExportActions } from '../../widgets/profile/ExportActions';

export const ExportScreen = () => {
  const { t } = useTranslation('profile', { keyPrefix: 'export' });
  return (
    <Screen title={t('title')} surface="card">
      <Introduction icon="download" title={t('heading')} message={t('message')} />
      <FactList
        facts={[
          { icon: 'file-spreadsheet', ...t('spreadsheets', { returnObjects: true }) },
          { icon: 'archive', ...t('backup', { returnObjects: true }) },
          { icon: 'shield', ...t('privacy', { returnObjects: true }) },
        ]}
      />
      <View style={styles.actions}>
        <ExportActions />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // Not the screen's footer, which a notice in large text would overflow.
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
