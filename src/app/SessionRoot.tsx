import { useCallback, useEffect } from 'react';

import { AccountRoot } from './AccountRoot';
import { clearAccountTraces, eraseLocalAccount } from './localAccount';
import { AuthStack } from './navigation/AuthStack';
import { OpenGate } from './OpenGate';
import { QueryProvider } from './QueryProvider';
import { UiProviders } from './UiProviders';
import { logError } from '../shared/lib/logError';
import { useServices } from '../shared/services/servicesContext';
import { SessionStoreProvider, useSession } from '../shared/session/sessionContext';
import { openSessionStore, type Session } from '../shared/session/sessionStore';

const SignedOutRoot = () => {
  const services = useServices();
  useEffect(() => {
    clearAccountTraces(services).catch(error => logError('clearing account traces', error));
  }, [services]);

  return (
    <QueryProvider>
      <UiProviders themePreference="system">
        <AuthStack />
      </UiProviders>
    </QueryProvider>
  );
};

const DeletedAccountRoot = ({ session }: { session: Session }) => {
  const services = useServices();
  const eraseAccount = useCallback(() => eraseLocalAccount(services, session), [services, session]);
  return <OpenGate open={eraseAccount}>{() => null}</OpenGate>;
};

const SessionSwitch = () => {
  const session = useSession();
  if (!session) {
    return <SignedOutRoot />;
  }
  return session.isAccountDeleted ? (
    <DeletedAccountRoot session={session} />
  ) : (
    <AccountRoot key={session.userId} session={session} />
  );
};

export const SessionRoot = () => {
  const { secretStore } = useServices();
  const openStore = useCallback(() => openSessionStore(secretStore), [secretStore]);
  return (
    <OpenGate open={openStore}>
      {sessionStore => (
        <SessionStoreProvider value={sessionStore}>
          <SessionSwitch />
        </SessionStoreProvider>
      )}
    </OpenGate>
  );
};
