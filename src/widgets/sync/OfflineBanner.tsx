import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncFailure } from '../../features/sync/useSyncStatus';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

export const OfflineBanner = () => {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const failure = useSyncFailure();
  const isOffline = failure === 'unreachable' || failure === 'server';
  useAnnouncement(isOffline ? t('banner') : undefined);

  if (!isOffline) {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.toast }]}
    >
      <Icon name="cloud-off" size={16} color="onGradient" />
      <AppText variant="label" color="onGradient" maxFontSizeMultiplier={1.5} style={styles.text}>
        {t('banner')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
