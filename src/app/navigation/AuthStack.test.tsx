import { act, screen, waitFor } from '@testing-library/react-native';

import { storeDiary } from '../../../dev/demo/storeDiary';
import { buildProfile, USER_ID } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { createTestDevice, createTestServices } from '../../../test/testDevice';
import { createRandomId } from '../../domain/recordIds';
import { openSessionStore } from '../../shared/session/sessionStore';

const LINK_URL = 'evenwave://sign-in?email=alex%40example.com&code=01234567';

test('names the account of the link that launched the app', async () => {
  const services = await createTestServices();
  services.links.receiveUrl(LINK_URL);

  renderApp(services);

  expect(await screen.findByText('alex@example.com')).toBeOnTheScreen();
});

test('says that a link was not used on a signed-in phone', async () => {
  const { services } = await createTestDevice();
  services.links.receiveUrl(LINK_URL);

  renderApp(services);

  expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
});

test('clears an expired account’s files when another account signs in', async () => {
  const { services } = await createTestDevice();
  const sessionStore = await openSessionStore(services.secretStore);
  await sessionStore.saveSession({
    userId: USER_ID,
    email: '',
    token: null,
    isAccountDeleted: false,
  });
  renderApp(services);
  await screen.findByText('Please sign in again');
  await services.fileStore.writeCacheFile('report.pdf', new Uint8Array([1]));

  await act(() => storeDiary(services, { profiles: [buildProfile({ id: createRandomId() })] }));

  await waitFor(() => expect(services.fileStore.files.size).toBe(0));
});
