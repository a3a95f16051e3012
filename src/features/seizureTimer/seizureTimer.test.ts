import { formatStopwatch, isElapsedTimeReliable } from './seizureTimer';

test.each([
  [-3, '0:00'],
  [9, '0:09'],
  [102, '1:42'],
  [7302, '2:01:42'],
])('formats %i seconds as %s', (elapsedSec, expectedText) => {
  expect(formatStopwatch(elapsedSec)).toBe(expectedText);
});

test.each([
  [0, 300, true],
  [899, 300, true],
  [900, 300, false],
  [900, 1800, true],
  [-1, 300, false],
])('%i s with a threshold of %i s is reliable: %s', (elapsedSec, thresholdSec, expected) => {
  expect(isElapsedTimeReliable(elapsedSec, thresholdSec)).toBe(expected);
});
