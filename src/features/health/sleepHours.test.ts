import { parseLocalTime, TIMEZONE } from '../../../test/builders';
import { createFakeHealthStore } from '../../../test/FakeHealthStore';
import { readSleepHours } from './sleepHours';

/** `periods` are `[start, end]` pairs of "DD HH:mm" in March 2027. */
const readHours = (date: string, periods: string[][]) => {
  const healthStore = createFakeHealthStore();
  healthStore.updateState({
    sleepIntervals: periods.map(([start, end]) => ({
      startTime: parseLocalTime(`2027-03-${start}`),
      endTime: parseLocalTime(`2027-03-${end}`),
    })),
  });
  return readSleepHours(healthStore, date, TIMEZONE);
};

test.each([
  [
    'counts an overlap once',
    [
      ['10 00:00', '10 07:00'],
      ['09 23:00', '10 06:00'],
      ['10 01:00', '10 02:00'],
    ],
    8,
  ],
  [
    'leaves out the time awake',
    [
      ['09 23:00', '10 02:00'],
      ['10 03:00', '10 07:20'],
    ],
    7.3,
  ],
  [
    'leaves out naps',
    [
      ['09 14:00', '09 15:00'],
      ['09 23:00', '10 06:00'],
      ['10 13:00', '10 14:00'],
    ],
    7,
  ],
  [
    'counts sleep that continues past noon',
    [
      ['10 04:00', '10 12:00'],
      ['10 12:00', '10 13:00'],
    ],
    9,
  ],
  ['offers nothing without sleep in that night', [['08 23:00', '09 07:00']], null],
])('%s', async (_name, periods, expectedHours) => {
  expect(await readHours('2027-03-10', periods)).toBe(expectedHours);
});

test('counts the real hours in the night of a clock change', async () => {
  expect(await readHours('2027-03-28', [['27 23:00', '28 07:00']])).toBe(7);
});
