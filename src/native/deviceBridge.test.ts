import { deviceBridge } from './deviceBridge';

const mockListeners = new Set<() => void>();

jest.mock('./specs/NativeDeviceBridge', () => ({
  onQueueChange: (listener: () => void) => {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

const emitQueueChange = () => mockListeners.forEach(listener => listener());

test('reports queue changes until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = deviceBridge.onQueueChange(listener);

  emitQueueChange();
  unsubscribe();
  emitQueueChange();

  expect(listener).toHaveBeenCalledTimes(1);
});
