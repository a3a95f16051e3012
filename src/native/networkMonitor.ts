import NetInfo from '@react-native-community/netinfo';

import { createStore } from '../shared/lib/createStore';
import type { NetworkMonitor } from '../shared/services/NetworkMonitor';

export const createNetworkMonitor = (): NetworkMonitor => {
  const isOnline = createStore(true);
  // The library's reachability probe would call a third party. Sync's own requests tell instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline.getValue()) {
      isOnline.setValue(isConnected);
    }
  });
  return { isOnline: isOnline.getValue, onChange: isOnline.subscribe };
};
