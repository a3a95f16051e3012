import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { createLiveUpdates } from './createLiveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

const failConnection = ({ isActive }) => {
  const methods = { active: isActive, connect: jest.fn(), disconnect: jest.fn() };
  const socket = Object.assign(new EventEmitter(), methods);
  jest.mocked(io).mockReturnValue(socket);
  const listener = { onConnect: jest.fn(), onTableChange: jest.fn() };
  const disconnect = createLiveUpdates('http://127.0.0.1').connect('token', listener);
  socket.emit('connect_error');
  return { socket, disconnect };
};

test.each([
  ['connects again after the server refused', false, 1],
  ['leaves reconnection after a network error to Socket.IO', true, 0],
])('%s', (_name, isActive, expectedCount) => {
  const { socket } = failConnection({ isActive });

  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(expectedCount);
});

test('stays disconnected once unsubscribed', () => {
  const { socket, disconnect } = failConnection({ isActive: false });

  disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
