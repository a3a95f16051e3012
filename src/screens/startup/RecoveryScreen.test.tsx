import { fireEvent, screen } from '@testing-library/react-native';

import { readAllEvents } from '../../../test/emergencyDiary';
import { renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';

jest.mock('../today/TodayScreen', () => ({
  TodayScreen: () => {
    throw new Error('TodayScreen failed to render');
  },
}));

test('logs a seizure after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const { services, database } = await createTestDevice();
  renderApp(services);

  fireEvent.press(await screen.findByRole('button', { name: 'Log a seizure now' }));

  await screen.findByText(/Seizure logged at 12:00/);
  expect(await readAllEvents(database)).toMatchObject([{ kind: 'seizure' }]);
});
