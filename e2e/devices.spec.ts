import type { Page } from '@playwright/test';

import { HOUR_MS, SECOND_MS } from '../src/domain/dates';
import { buildMedication, buildSlot } from '../test/builders';
import { getHealthToggle, recordSleep, setHealthAccess, turnOnHealthSync } from './support/devices';
import { expect, test } from './support/fixtures';
import { advanceTime, expectText, getVisibleText, openTab, pressButton } from './support/phone';

// The panel that holds the widget and the watch shows only in a wide viewport.
const pressDeviceButton = async (page: Page, device: 'Widget' | 'Watch', name: string) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.getByRole('group', { name: device }).getByRole('button', { name }).click();
};

const logSeizureInApp = async (page: Page) => {
  await openTab(page, 'Today');
  await pressButton(page, 'Log a seizure');
  await pressButton(page, 'Save');
};

const readSamples = (page: Page) =>
  page.evaluate(() => window.preview.healthStore.state.getValue().samples);

test('"Log seizure now" on the widget puts an event in History', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await pressDeviceButton(page, 'Widget', 'Log seizure now');
  await expectText(page, 'Seizure logged with the widget');
  await pressButton(page, 'History');

  await expectText(page, 'January 2027');
  await expectText(page, /From widget/);
  await expect
    .poll(() => account.pullRecords('events'))
    .toMatchObject([{ kind: 'seizure', source: 'widget' }]);
});

test('a seizure timed on the watch arrives with its duration and takes details', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });

  await pressDeviceButton(page, 'Watch', 'Seizure started');
  await advanceTime(page, 120 * SECOND_MS);
  await pressDeviceButton(page, 'Watch', 'Seizure stopped');
  await expectText(page, /2 min.* · From watch/);
  await pressButton(page, 'Add details');
  await page.getByRole('textbox', { name: /^Notes/ }).fill('At the table');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('events'))
    .toMatchObject([{ source: 'watch', notes: 'At the table', durationSec: expect.any(Number) }]);
  await expect(getVisibleText(page, 'Seizure logged on the watch')).toHaveCount(0);
});

test('a dose marked on the widget is taken and does not ring', async ({ account, openPhone }) => {
  const medication = buildMedication();
  const slot = buildSlot(medication, { timeOfDay: '21:00', startDate: '2027-01-10' });
  await account.pushRecords({ medications: [medication], schedule_slots: [slot] });
  const page = await openPhone({ account });

  await pressDeviceButton(page, 'Widget', 'Mark dose taken');
  await advanceTime(page, 2 * HOUR_MS);

  await expect
    .poll(() => account.pullRecords('dose_logs'))
    .toMatchObject([{ status: 'taken', localDate: '2027-01-10' }]);
  expect(await page.evaluate(() => window.preview.notifier.state.getValue().displayed)).toEqual([]);
});

test('a denied health permission turns the toggle off, explains, and logging still works', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await setHealthAccess(page, 'denied');
  await openTab(page, 'Profile');

  await getHealthToggle(page).click();
  await expectText(page, 'Health access is off');
  await expect(getHealthToggle(page)).not.toBeChecked();
  await logSeizureInApp(page);

  await expect.poll(() => account.pullRecords('events')).toMatchObject([{ kind: 'seizure' }]);
  expect(await readSamples(page)).toEqual([]);
});

test('with health sync on, a seizure reaches the health store', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await turnOnHealthSync(page);

  await logSeizureInApp(page);

  await expect.poll(() => readSamples(page)).toMatchObject([{ description: 'Seizure' }]);
});

test('the check-in takes last night’s sleep only when it is accepted', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await recordSleep(page);
  await turnOnHealthSync(page);
  await openTab(page, 'Today');
  await pressButton(page, /^How was your day/);
  const sleepField = page.getByRole('textbox', { name: 'Hours of sleep' });
  await expectText(page, 'Use 7.5 hours from your health app');
  await expect(sleepField).toHaveValue('');

  await pressButton(page, 'Use 7.5 hours from your health app');

  await expect(sleepField).toHaveValue('7.5');
});
