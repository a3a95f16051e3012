import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';
import { writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';

test('offers no report while the diary is being restored', async () => {
  const { services, database } = await createTestDevice();
  services.networkMonitor.setOnline(false);
  await database.write(transaction => writeSetting(transaction, IS_RESTORING, true));
  renderApp(services);

  fireEvent.press(await screen.findByRole('button', { name: 'Insights' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Share report' }));

  expect(await screen.findByText(/A report made now could miss entries/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Preview report' })).toBeNull();
});
