import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Introduction, type IntroductionProps } from './Introduction';

type OnboardingStepProps = IntroductionProps & {
  actionLabel: string;
  onAction: () => void;
  isBusy?: boolean;
  /** Without it the step has no Skip button. */
  onSkip?: () => void;
  children?: ReactNode;
};

/** The layout of one step, below the progress bar that `OnboardingScreen` draws. */
export const OnboardingStep = ({
  actionLabel,
  onAction,
  isBusy,
  onSkip,
  children,
  ...introduction
}: OnboardingStepProps) => {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      <Introduction {...introduction} />
      {children}
      <View style={styles.actions}>
        <Button label={actionLabel} isBusy={isBusy} onPress={onAction} />
        {onSkip && <Button variant="plain" label={t('onboarding.skip')} onPress={onSkip} />}
      </View>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs },
});
