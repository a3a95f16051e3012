import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../shared/ui/Gradient';
import { Logo } from '../../shared/ui/Logo';

export const SplashScreen = () => {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.screen}>
      <Gradient variant="page" />
      <Logo size={104} color="onGradient" />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
