import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDoseLog, buildPlan, parseLocalTime } from '../../../test/builders';
import { buildSeizure } from '../../../test/buildPeriod';
import { renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';
import * as insightsRules from '../../domain/statistics/insights';
import { saveRecords } from '../../shared/database/localWrites';
import { writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';

const { medications, slots } = buildPlan({ startDate: '2027-01-09', timeOfDay: '10:00' });

const openTab = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** At 12:00 on 10 January, with yesterday's dose taken and today's 10:00 dose open. */
const openInsights = async () => {
  const device = await createTestDevice({
    medications,
    schedule_slots: slots,
    dose_logs: [buildDoseLog(slots[0], '2027-01-09')],
    events: [buildSeizure('2027-01-01 10:00')],
  });
  renderApp(device.services);
  await openTab('Insights');
  await screen.findByLabelText('Adherence: 100%');
  const logSeizure = () =>
    act(() =>
      device.database.write(transaction =>
        saveRecords(
          transaction,
          'events',
          [buildSeizure('2027-01-10 11:00')],
          device.clock.getTime(),
        ),
      ),
    );
  return { ...device, logSeizure };
};

afterEach(() => jest.restoreAllMocks());

test('lowers adherence when an open dose becomes missed', async () => {
  const { clock } = await openInsights();

  act(() => clock.setTime(parseLocalTime('2027-01-10 13:00')));

  expect(await screen.findByLabelText('Adherence: 50%')).toBeTruthy();
});

test('computes nothing while another tab is focused', async () => {
  const { clock, database, logSeizure } = await openInsights();
  await openTab('Medications');
  const computeInsights = jest.spyOn(insightsRules, 'computeInsights');

  await logSeizure();
  act(() => clock.setTime(parseLocalTime('2027-01-10 13:00')));
  // The lock queues this behind any read that the changes started.
  await act(() => database.read(async () => {}));

  expect(computeInsights).not.toHaveBeenCalled();
});

test('shows an entry that was logged while another tab was focused', async () => {
  const { logSeizure } = await openInsights();
  await openTab('Medications');
  await logSeizure();

  await openTab('Insights');

  expect(await screen.findByText('2 in 10 days')).toBeTruthy();
});

test('shows no figures while the diary is being restored', async () => {
  const { database } = await openInsights();

  await act(() => database.write(transaction => writeSetting(transaction, IS_RESTORING, true)));

  await screen.findByText('Your diary is still arriving');
  expect(screen.queryByText('Seizures per week')).toBeNull();
});
