import { useCallback } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { SyncProvider } from '../features/sync/SyncProvider';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { RecoveryScreen } from '../screens/startup/RecoveryScreen';
import { SplashScreen } from '../screens/startup/SplashScreen';
import { DatabaseProvider, useSetting } from '../shared/database/databaseHooks';
import { IS_ONBOARDING_PENDING, THEME_PREFERENCE } from '../shared/database/sharedSettings';
import { logError } from '../shared/lib/logError';
import { useServices } from '../shared/services/servicesContext';
import type { Session } from '../shared/session/sessionStore';
import { openLocalAccount } from './localAccount';
import { AppStack } from './navigation/AppStack';
import { AuthStack } from './navigation/AuthStack';
import { OpenGate } from './OpenGate';
import { QueryProvider } from './QueryProvider';
import { UiProviders } from './UiProviders';
import { useAccountReactions } from './useAccountReactions';

type AccountRootProps = { session: Session };

const Recovery = ({ resetErrorBoundary }: FallbackProps) => (
  <UiProviders themePreference={useSetting(THEME_PREFERENCE) ?? 'system'}>
    <RecoveryScreen onRestart={resetErrorBoundary} />
  </UiProviders>
);

const AccountScreens = ({ session }: AccountRootProps) => {
  const themePreference = useSetting(THEME_PREFERENCE);
  const isOnboardingPending = useSetting(IS_ONBOARDING_PENDING);
  useAccountReactions();

  if (themePreference === undefined || isOnboardingPending === undefined) {
    return <SplashScreen />;
  }
  const isSignedIn = session.token !== null;
  return (
    <ErrorBoundary
      key={String(isSignedIn)}
      onError={error => logError('rendering', error)}
      FallbackComponent={Recovery}
    >
      <UiProviders themePreference={themePreference}>
        {!isSignedIn && <AuthStack />}
        {isSignedIn && (isOnboardingPending ? <OnboardingScreen /> : <AppStack />)}
      </UiProviders>
    </ErrorBoundary>
  );
};

export const AccountRoot = ({ session }: AccountRootProps) => {
  const services = useServices();
  const { userId } = session;
  const openAccount = useCallback(() => openLocalAccount(services, userId), [services, userId]);

  return (
    <OpenGate open={openAccount}>
      {database => (
        <DatabaseProvider value={database}>
          <QueryProvider database={database}>
            <SyncProvider>
              <AccountScreens session={session} />
            </SyncProvider>
          </QueryProvider>
        </DatabaseProvider>
      )}
    </OpenGate>
  );
};
