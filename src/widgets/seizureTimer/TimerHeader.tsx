import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SeizureTimer } from '../../features/seizureTimer/seizureTimer';
import { discardTimer } from '../../features/seizureTimer/timerActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { IconButton } from '../../shared/ui/IconButton';
import { Touchable } from '../../shared/ui/Touchable';

export const TimerHeader = ({ timer }: { timer: SeizureTimer }) => {
  const { t } = useTranslation('timer');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const discarding = useDatabaseAction(discardTimer);

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discarding.mutate(timer, { onSuccess: navigation.goBack });
    }
  };

  return (
    <View style={styles.header}>
      <IconButton
        variant="overlay"
        icon="chevron-down"
        accessibilityLabel={t('hide')}
        onPress={navigation.goBack}
      />
      <AppText
        variant="header"
        role="heading"
        color="onGradient"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {t('title')}
      </AppText>
      <Touchable onPress={confirmDiscard} style={styles.discard}>
        <AppText variant="row" color="onGradient" maxFontSizeMultiplier={1.3}>
          {t('discard.button')}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  discard: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
});
