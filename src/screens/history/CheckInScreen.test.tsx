import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';
import { writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';

test('opens no form while a restore may still deliver the day’s check-in', async () => {
  const { services, database } = await createTestDevice();
  await database.write(transaction => writeSetting(transaction, IS_RESTORING, true));
  services.networkMonitor.setOnline(false);
  renderApp(services);

  fireEvent.press(await screen.findByRole('button', { name: 'History' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Monday 4 January/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add a check-in' }));

  expect(await screen.findByText('Your check-ins are still arriving')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
