import { screen } from '@testing-library/react-native';

import { buildPlan } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';
import { writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';

test('calls no dose missed while the diary is being restored', async () => {
  const { medications, slots } = buildPlan({ timeOfDay: '08:00' });
  const { services, database } = await createTestDevice({ medications, schedule_slots: slots });
  await database.write(transaction => writeSetting(transaction, IS_RESTORING, true));
  services.networkMonitor.setOnline(false);

  renderApp(services);

  expect(await screen.findByText('Restoring your diary')).toBeVisible();
  expect(screen.queryByText('Missed')).toBeNull();
});
