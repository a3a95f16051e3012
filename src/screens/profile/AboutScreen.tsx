import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPrivacyUrl } from '../../features/auth/getPrivacyUrl';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/servicesContext';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card, ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Logo } from '../../shared/ui/Logo';
import { Screen } from '../../shared/ui/Screen';

export const AboutScreen = ({ navigation }: AppScreenProps<'About'>) => {
  const { t } = useTranslation(['profile', 'common']);
  const { deviceInfo, httpClient } = useServices();
  const privacyPage = { url: getPrivacyUrl(httpClient), title: t('about.privacy') };

  return (
    <Screen title={t('about.title')}>
      <Card style={styles.brand}>
        <Logo size={72} color="seizure" />
        <AppText variant="title" style={styles.name}>
          {t('common:appName')}
        </AppText>
        <AppText variant="caption">
          {t('about.version', { version: deviceInfo.getAppVersion() })}
        </AppText>
      </Card>
      <Card>
        <AppText variant="strong" role="heading">
          {t('common:disclaimer')}
        </AppText>
        <AppText color="textSecondary">{t('about.disclaimer')}</AppText>
        <AppText color="textSecondary">{t('about.emergency')}</AppText>
      </Card>
      <ListCard>
        <ListRow
          icon="shield-check"
          title={privacyPage.title}
          subtitle={t('about.privacyHint')}
          onPress={() => navigation.navigate('WebPage', privacyPage)}
        />
      </ListCard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  name: { paddingTop: SPACING.sm },
});
