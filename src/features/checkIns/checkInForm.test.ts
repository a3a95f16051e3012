import { EMPTY_ANSWERS } from './checkInActions';
import {
  createCheckInSchema,
  findDateError,
  getChangedAnswers,
  getCheckInFormValues,
  hasAnswer,
} from './checkInForm';

const validateValues = (fields: object) =>
  createCheckInSchema().validateSync({ ...getCheckInFormValues(EMPTY_ANSWERS), ...fields });

describe('the check-in form', () => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    [' 8 ', 8],
    ['0', 0],
    ['24', 24],
  ])('reads "%s" as %d hours of sleep', (text, sleepHours) => {
    const values = validateValues({ sleepHours: text });

    expect(getChangedAnswers(EMPTY_ANSWERS, values)).toEqual({ sleepHours });
  });

  test.each(['24.5', '-1', 'seven', '7:30', '1e1'])(
    'rejects "%s" as hours of sleep',
    sleepHours => {
      expect(() => validateValues({ sleepHours })).toThrow('Enter hours from 0 to 24');
    },
  );

  test.each([{ mood: 2.5 }, { stress: 0 }, { sleepQuality: 6 }])('rejects the scale %j', fields => {
    expect(() => validateValues(fields)).toThrow('Enter a whole number from 1 to 5.');
  });

  test('rejects diet notes over 2,000 characters', () => {
    expect(() => validateValues({ diet: 'a'.repeat(2001) })).toThrow('2000 characters or fewer');
  });

  test('reports a cleared answer as changed and omits an untouched one', () => {
    const answers = { ...EMPTY_ANSWERS, mood: 3, sleepHours: 7, tags: ['stress'] };
    const values = validateValues({ mood: 3, sleepHours: '', tags: ['stress'] });

    expect(getChangedAnswers(answers, values)).toEqual({ sleepHours: null });
  });

  test.each([
    [{}, false],
    [{ diet: '  ' }, false],
    [{ sleepHours: '0' }, true],
  ])('decides whether %j holds an answer: %s', (fields, expected) => {
    expect(hasAnswer(validateValues(fields))).toBe(expected);
  });

  test.each([
    ['2027-01-10', null],
    ['2019-03-02', null],
    ['2027-01-11', 'That day hasn’t come yet. Choose today or earlier.'],
    ['1899-12-31', 'Choose a date in 1900 or later.'],
  ])('checks the date %s on 10 January 2027', (date, expected) => {
    expect(findDateError(date, '2027-01-10')).toBe(expected);
  });
});
