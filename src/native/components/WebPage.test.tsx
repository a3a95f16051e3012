import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { WebPage } from './WebPage';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

test.each([
  ['https://example.com/next', true],
  ['http://example.com/next', false],
  ['intent://scan', false],
])('follows a link to %s: %s', (url, expectedIsFollowed) => {
  render(<WebPage url="https://example.com" onLoad={jest.fn()} onError={jest.fn()} />);
  const [{ onShouldStartLoadWithRequest }] = jest.mocked(WebView).mock.lastCall;

  expect(onShouldStartLoadWithRequest({ url })).toBe(expectedIsFollowed);
});
