import axios, { type AxiosAdapter, AxiosError, type AxiosInstance } from 'axios';

import type { Store } from '../../src/shared/lib/createStore';
import type { LiveUpdates } from '../../src/shared/services/LiveUpdates';
import type { NetworkMonitor } from '../../src/shared/services/NetworkMonitor';

export const SERVER_MODES = ['working', 'timing out', 'failing'] as const;

export type ServerMode = (typeof SERVER_MODES)[number];

/** Makes the requests of `httpClient` fail while the phone is offline or `serverMode` says so. */
export const simulateNetwork = (
  httpClient: AxiosInstance,
  networkMonitor: NetworkMonitor,
  serverMode: Store<ServerMode>,
): void => {
  const sendToServer: AxiosAdapter = axios.getAdapter(httpClient.defaults.adapter);

  httpClient.defaults.adapter = async config => {
    if (!networkMonitor.isOnline()) {
      throw new AxiosError('the phone is offline', AxiosError.ERR_NETWORK, config);
    }
    if (serverMode.getValue() === 'timing out') {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError('the request timed out', AxiosError.ECONNABORTED, config);
    }
    if (serverMode.getValue() === 'failing') {
      const data = { code: 'service_unavailable', message: 'Simulated failure.' };
      const response = { status: 503, statusText: '', headers: {}, data, config };
      throw new AxiosError(
        'the server failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return sendToServer(config);
  };
};

/** Drops the connection of `liveUpdates` while the phone is offline. */
export const disconnectWhileOffline = (
  liveUpdates: LiveUpdates,
  networkMonitor: NetworkMonitor,
): LiveUpdates => ({
  connect: (token, listener) => {
    let disconnect: (() => void) | null = null;
    const followNetwork = (): void => {
      disconnect?.();
      disconnect = networkMonitor.isOnline() ? liveUpdates.connect(token, listener) : null;
    };
    followNetwork();
    const unsubscribe = networkMonitor.onChange(followNetwork);
    return () => {
      unsubscribe();
      disconnect?.();
    };
  },
});
