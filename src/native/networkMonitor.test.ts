import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const emitState = (isConnected: boolean | null) =>
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, expectedIsOnline) => {
  const monitor = createNetworkMonitor();

  emitState(isConnected);

  expect(monitor.isOnline()).toBe(expectedIsOnline);
});

test('notifies only when the state changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().onChange(listener);

  [true, false, false].forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('turns off the third-party reachability probe', () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
