import { io } from 'socket.io-client';

import type { SyncedTable } from '../../domain/records';
import type { LiveUpdates } from '../services/LiveUpdates';

const REFUSAL_RETRY_MS = 30_000;

/** `url` is the origin that serves `/socket.io`. */
export const createLiveUpdates = (url: string): LiveUpdates => ({
  connect: (token, listener) => {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: REFUSAL_RETRY_MS,
    });
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    socket.on('connect', () => listener.onConnect());
    socket.on('table_changed', ({ table }: { table: SyncedTable }) =>
      listener.onTableChange(table),
    );
    socket.on('connect_error', () => {
      // Socket.IO reconnects by itself unless the server refused, as it does in a database outage.
      if (!socket.active) {
        retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_MS);
      }
    });

    return () => {
      clearTimeout(retryTimer);
      socket.disconnect();
    };
  },
});
