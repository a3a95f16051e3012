import { isAllowedPage } from './webPages';

test.each([
  ['https://example.com/a', true],
  ['http://localhost:5173/api/privacy', true],
  ['http://example.com', false],
  ['file:///data/diary.sqlite', false],
  ['intent://scan', false],
])('allows %s: %s', (url, expectedIsAllowed) => {
  expect(isAllowedPage(url, 'http://localhost:5173/api')).toBe(expectedIsAllowed);
});
