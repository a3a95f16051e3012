import { createFakeLinks } from '../../../dev/standIns/FakeLinks';
import { parseSignInLink } from './parseSignInLink';
import { subscribeToSignInLinks } from './signInLinks';

const LINK_URL = 'evenwave://sign-in?email=sam%2Bdiary%40example.com&code=01234567';
const LINK = { email: 'sam+diary@example.com', code: '01234567' };

test.each([LINK_URL, 'evenwave://sign-in/?code=01234567&email=Sam+diary@example.com#top'])(
  'parses %s',
  url => {
    expect(parseSignInLink(url)).toEqual(LINK);
  },
);

test.each([
  'evenwave://log-seizure',
  'https://example.com/sign-in?email=sam%40example.com&code=01234567',
  'evenwave://sign-in?email=sam%40example.com',
  'evenwave://sign-in?email=sam%40example.com&code=0123456x',
  'evenwave://sign-in?email=%E0%A4%A&code=01234567',
])('rejects %s', url => {
  expect(parseSignInLink(url)).toBeNull();
});

test('delivers the launch link only once', async () => {
  const links = createFakeLinks();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  links.receiveUrl(LINK_URL);

  subscribeToSignInLinks(links, firstListener);
  await links.getInitialUrl();
  subscribeToSignInLinks(links, secondListener);
  await links.getInitialUrl();

  expect(firstListener.mock.calls).toEqual([[LINK]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('delivers a link only to the newest remaining listener', () => {
  const links = createFakeLinks();
  const listeners = [jest.fn(), jest.fn(), jest.fn()];
  const subscriptions = listeners.map(listener => subscribeToSignInLinks(links, listener));
  subscriptions[2]();

  links.receiveUrl(LINK_URL);

  expect(listeners.map(listener => listener.mock.calls.length)).toEqual([0, 1, 0]);
});
