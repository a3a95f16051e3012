import {
  createNewEmailSchema,
  EMAIL_SCHEMA,
  extractCode,
  NEW_PASSWORD_SCHEMA,
} from './authSchemas';

test.each([
  ['1234', '1234'],
  ['1234 5678', '12345678'],
  ['123456789', '12345678'],
  ['10:42 Your Evenwave code is 01234567', '01234567'],
  ['abc', ''],
])('extracts the code from "%s"', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test('trims an email address and lowers its case', () => {
  expect(EMAIL_SCHEMA.validateSync({ email: ' Sam@Example.com ' })).toEqual({
    email: 'sam@example.com',
  });
});

test.each(['', 'sam', 'sam@example', 'sam @example.com', 'a@b@example.com'])(
  'rejects the email address "%s"',
  email => {
    expect(() => EMAIL_SCHEMA.validateSync({ email })).toThrow('Enter an email address');
  },
);

test('rejects the current address as the new one', () => {
  const schema = createNewEmailSchema('sam@example.com');

  expect(() => schema.validateSync({ email: 'SAM@example.com' })).toThrow('already your address');
});

test('keeps the spaces around a password', () => {
  expect(NEW_PASSWORD_SCHEMA.validateSync({ password: ' 123456 ' })).toEqual({
    password: ' 123456 ',
  });
});

test.each([
  ['7 characters', '1234567', 'at least 8'],
  ['4 astral characters', '😀😀😀😀', 'at least 8'],
  ['129 characters', 'x'.repeat(129), '128 characters or fewer'],
])('rejects a new password of %s', (_name, password, expectedMessage) => {
  expect(() => NEW_PASSWORD_SCHEMA.validateSync({ password })).toThrow(expectedMessage);
});
