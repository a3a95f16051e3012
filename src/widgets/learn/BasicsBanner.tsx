import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Gradient } from '../../shared/ui/Gradient';

export const BasicsBanner = ({ onPress }: { onPress: () => void }) => {
  const { t } = useTranslation('articles');
  return (
    <Card style={styles.card}>
      <Gradient variant="page" />
      <View style={styles.text}>
        <AppText variant="header" role="heading" color="onGradient">
          {t('basics.title')}
        </AppText>
        <AppText color="onGradient">{t('basics.message')}</AppText>
      </View>
      <Button
        variant="onGradient"
        size="small"
        icon="book-open"
        label={t('basics.action')}
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', paddingVertical: SPACING.xl, overflow: 'hidden' },
  text: { gap: SPACING.xs, maxWidth: '100%' },
});
