import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';
import { Gradient } from '../../shared/ui/Gradient';
import { LightStatusBar } from '../../shared/ui/LightStatusBar';
import { Logo } from '../../shared/ui/Logo';

type WelcomeLayoutProps = {
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
};

export const WelcomeLayout = ({ title, message, children }: WelcomeLayoutProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Gradient variant="page" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.brand, { marginTop: insets.top }]}>
          <Logo size={100} color="onGradient" />
          <AppText variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
            {t('appName')}
          </AppText>
        </View>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <AppText
            variant="title"
            role="heading"
            isCentered
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
          {children}
          <AppText variant="caption" isCentered style={styles.disclaimer}>
            {t('disclaimer')}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  panel: {
    gap: 10,
    paddingTop: 28,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  title: { fontSize: 24, lineHeight: 31 },
  message: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  disclaimer: { paddingTop: SPACING.xs },
});
