import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { getTimeOfDay } from '../domain/timezones';
import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T08:00:45Z') }));
afterEach(() => jest.useRealTimers());

test('reports the system zone', () => {
  jest.mocked(getTimeZone).mockReturnValue('Asia/Kathmandu');

  expect(clock.getTimezone()).toBe('Asia/Kathmandu');
});

test('replaces an unknown system zone with one that shows the same time', () => {
  jest.mocked(getTimeZone).mockReturnValue('GMT+05:30');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);

  expect(getTimeOfDay(Date.now(), clock.getTimezone())).toBe('13:30');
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
