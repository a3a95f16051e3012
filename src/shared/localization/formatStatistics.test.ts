import { formatChangePercent, formatPercent, formatRate } from './formatStatistics';

test.each([
  [2.1, '2.1'],
  [14, '14.0'],
  [0.35, '0.4'],
  [0.02, '<0.1'],
  [0, '0'],
  [null, '–'],
])('writes the rate %s as %s', (rate, expectedText) => {
  expect(formatRate(rate)).toBe(expectedText);
});

test('writes a dash for a missing percent', () => {
  expect(formatPercent(null)).toBe('–');
});

test.each([
  [-34, '−34%'],
  [12, '+12%'],
  [0, '0%'],
])('writes the change %i as %s', (percent, expectedText) => {
  expect(formatChangePercent(percent)).toBe(expectedText);
});
