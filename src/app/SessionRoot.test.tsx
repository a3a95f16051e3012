import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEvent, USER_ID } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { createTestDevice } from '../../test/testDevice';
import { openAccountDatabase } from '../shared/database/openAccountDatabase';
import { readRecord } from '../shared/database/recordRows';
import { openSessionStore } from '../shared/session/sessionStore';

const event = buildEvent();

const endSession = async (isAccountDeleted: boolean) => {
  const { services } = await createTestDevice({ events: [event] });
  const sessionStore = await openSessionStore(services.secretStore);
  renderApp(services);
  await screen.findByRole('button', { name: 'Today' });
  await act(() =>
    sessionStore.saveSession({ userId: USER_ID, email: '', token: null, isAccountDeleted }),
  );
  const readEvent = async () =>
    (await openAccountDatabase(services, USER_ID)).read(reader =>
      readRecord(reader, 'events', event.id),
    );
  return { sessionStore, readEvent };
};

test('leaves the diary screens when the session expires', async () => {
  await endSession(false);

  expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
});

test('keeps the diary when the session expires', async () => {
  const { readEvent } = await endSession(false);

  expect(await readEvent()).toEqual(event);
});

test('erases the diary when the account is deleted', async () => {
  const { sessionStore, readEvent } = await endSession(true);

  await waitFor(() => expect(sessionStore.getValue()).toBeNull());
  expect(await readEvent()).toBeNull();
});
