import { parseAmount, readAmount, writeAmount } from './amounts';

test.each([
  ['0,5', 0.5],
  ['0.5', 0.5],
  ['.5', 0.5],
  [' 250 ', 250],
  ['0.125', 0.125],
  ['1000,5', 1000.5],
])('reads "%s" as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ status: 'valid', value });
});

test.each(['', '.', '5.', '-1', '1e3', '1 000', '1.000,5', '½', '10 mg'])('rejects "%s"', text => {
  expect(parseAmount(text).status).toBe('invalid');
});

test.each(['1,000', '1.000', '12.500'])('does not guess what "%s" means', text => {
  expect(parseAmount(text).status).toBe('ambiguous');
});

test.each([2.75, 1000.5, 1.125, 0.125, 1_000_000])('reads back %d as it was written', value => {
  expect(readAmount(writeAmount(value))).toBe(value);
});

test('writes a sum without floating-point noise', () => {
  expect(writeAmount(0.1 + 0.2)).toBe('0.3');
});
