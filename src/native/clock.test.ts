import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T08:00:45Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['Asia/Kathmandu', 'Asia/Kathmandu'],
  ['GMT+05:30', 'UTC'],
])('reports the system zone %s as %s', (systemZone, expectedZone) => {
  jest.mocked(getTimeZone).mockReturnValue(systemZone);

  expect(clock.getTimezone()).toBe(expectedZone);
});

test('ticks at the start of each minute', () => {
  const tickTimes: string[] = [];
  clock.onTick(() => tickTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-10T08:01:00.000Z', '2027-01-10T08:02:00.000Z']);
});

test('ticks when the app resumes', () => {
  const listener = jest.fn();
  clock.onTick(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops ticking after unsubscribing', () => {
  const listener = jest.fn();
  clock.onTick(listener)();

  jest.advanceTimersByTime(90_000);

  expect(listener).not.toHaveBeenCalled();
});
