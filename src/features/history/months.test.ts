import { addMonths, getMonthRange, getPageRange } from './months';

describe('months', () => {
  test('steps back across a year boundary', () => {
    expect(addMonths('2027-01-01', -1)).toBe('2026-12-01');
  });

  test('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02-01')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  test('extends a calendar page by six dates on each side', () => {
    expect(getPageRange('2026-11-01')).toEqual({ from: '2026-10-26', to: '2026-12-06' });
  });
});
