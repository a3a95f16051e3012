import { getOrigin, resolveApiUrl } from './apiUrl';

test('uses the configured address in a release build', () => {
  expect(resolveApiUrl('https://api.example.com', false)).toBe('https://api.example.com');
});

test.each([undefined, 'http://api.example.com'])('refuses %s in a release build', url => {
  expect(() => resolveApiUrl(url, false)).toThrow('API_URL must start with https://');
});

test('defaults to the local server in development', () => {
  expect(resolveApiUrl(undefined, true)).toBe('http://localhost:5173/api');
});

test('drops the path to give the origin', () => {
  expect(getOrigin('http://localhost:5173/api')).toBe('http://localhost:5173');
});
