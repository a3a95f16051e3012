import { useCallback, useEffect, useRef, useState } from 'react';

import { logError } from '../shared/lib/logError';
import { useServices } from '../shared/services/servicesContext';
import { SessionStoreProvider, useSession } from '../shared/session/sessionContext';
import { openSessionStore, type Session } from '../shared/session/sessionStore';
import { AccountRoot } from './AccountRoot';
import { clearAccountTraces, eraseLocalAccount } from './localAccount';
import { AuthStack } from './navigation/AuthStack';
import { OpenGate } from './OpenGate';
import { QueryProvider } from './QueryProvider';
import { UiProviders } from './UiProviders';

const SignedOutRoot = ({ isAccountDeleted }: { isAccountDeleted: boolean }) => (
  <QueryProvider>
    <UiProviders themePreference="system">
      <AuthStack isAccountDeleted={isAccountDeleted} />
    </UiProviders>
  </QueryProvider>
);

const DeletedAccountRoot = ({ session }: { session: Session }) => {
  const services = useServices();
  const eraseAccount = useCallback(() => eraseLocalAccount(services, session), [services, session]);
  return <OpenGate open={eraseAccount}>{() => null}</OpenGate>;
};

/**
 * Clears when no account is signed in, and when one replaces another after a 401. Never on
 * unmount, because Android destroys the activity while the reminders must stay.
 */
const useAccountTraceCleanup = (userId: string | null): void => {
  const services = useServices();
  const previousUserId = useRef(userId);
  useEffect(() => {
    const isReplaced = previousUserId.current !== null && previousUserId.current !== userId;
    previousUserId.current = userId;
    if (userId === null || isReplaced) {
      clearAccountTraces(services).catch(error => logError('clearing account traces', error));
    }
  }, [services, userId]);
};

const SessionSwitch = () => {
  const session = useSession();
  useAccountTraceCleanup(session?.userId ?? null);
  // Outlives the session, so that Welcome can confirm the deletion.
  const [isAccountDeleted, setIsAccountDeleted] = useState(false);
  if (session && session.isAccountDeleted !== isAccountDeleted) {
    setIsAccountDeleted(session.isAccountDeleted);
  }

  if (!session) {
    return <SignedOutRoot isAccountDeleted={isAccountDeleted} />;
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
