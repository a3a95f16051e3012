import { type ReactNode, useEffect, useState } from 'react';

import { OpenFailedScreen } from '../screens/startup/OpenFailedScreen';
import { SplashScreen } from '../screens/startup/SplashScreen';
import { logError } from '../shared/lib/logError';

type OpenState<Resource> =
  { status: 'opening' | 'failed' } | { status: 'open'; resource: Resource };

type OpenGateProps<Resource> = {
  /** Must keep its identity between renders. */
  open: () => Promise<Resource>;
  children: (resource: Resource) => ReactNode;
};

/** Shows the splash screen until `open` resolves, and offers a retry when it rejects. */
export const OpenGate = <Resource,>({ open, children }: OpenGateProps<Resource>) => {
  const [state, setState] = useState<OpenState<Resource>>({ status: 'opening' });

  useEffect(() => {
    if (state.status === 'opening') {
      open().then(
        resource => setState({ status: 'open', resource }),
        error => {
          logError('opening storage', error);
          setState({ status: 'failed' });
        },
      );
    }
  }, [open, state.status]);

  switch (state.status) {
    case 'open':
      return children(state.resource);
    case 'failed':
      return <OpenFailedScreen onRetry={() => setState({ status: 'opening' })} />;
    default:
      return <SplashScreen />;
  }
};
