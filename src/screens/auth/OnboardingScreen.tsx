import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProfile, useWriteSetting } from '../../shared/database/databaseHooks';
import { IS_ONBOARDING_PENDING } from '../../shared/database/sharedSettings';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { QueryView } from '../../shared/ui/QueryView';
import { DetailsOnboardingStep } from '../../widgets/auth/DetailsOnboardingStep';
import { NotificationsOnboardingStep } from '../../widgets/auth/NotificationsOnboardingStep';
import { HealthOnboardingStep } from '../../widgets/devices/HealthOnboardingStep';

const STEP_COUNT = 3;

export const OnboardingScreen = () => {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const profileQuery = useProfile();
  const { mutate: setIsPending } = useWriteSetting(IS_ONBOARDING_PENDING);
  // Stable, so that a step can call it from an effect.
  const finishOnboarding = useCallback(() => setIsPending(false), [setIsPending]);
  const [stepNumber, setStepNumber] = useState(1);

  return (
    <View style={[styles.screen, { backgroundColor: colors.card, paddingTop: insets.top }]}>
      <View style={styles.progress}>
        <AppText variant="label" aria-live="polite">
          {t('onboarding.progress', { stepNumber, stepCount: STEP_COUNT })}
        </AppText>
        <ProgressBar fraction={stepNumber / STEP_COUNT} />
      </View>
      {stepNumber === 1 && (
        <QueryView query={profileQuery}>
          {profile => <DetailsOnboardingStep profile={profile} onDone={() => setStepNumber(2)} />}
        </QueryView>
      )}
      {stepNumber === 2 && <NotificationsOnboardingStep onDone={() => setStepNumber(3)} />}
      {stepNumber === 3 && <HealthOnboardingStep onDone={finishOnboarding} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  progress: { gap: SPACING.sm, padding: SPACING.xl + SPACING.xs, paddingBottom: SPACING.md },
});
