import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

const STEPS = [
  { key: 'stay', icon: 'user-check' },
  { key: 'protect', icon: 'shield' },
  { key: 'turn', icon: 'repeat' },
  { key: 'avoid', icon: 'ban' },
] as const;

export const FirstAidSteps = () => {
  const { t } = useTranslation('timer');
  return (
    <View role="list" aria-label={t('firstAid.title')} style={styles.list}>
      {STEPS.map(({ key, icon }) => (
        <View key={key} role="listitem" style={styles.step}>
          <Icon name={icon} color="seizure" />
          <AppText>{t(`firstAid.${key}`)}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
