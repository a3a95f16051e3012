import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '../src/domain/dates';
import { MIDAZOLAM } from '../test/emergencyDiary';
import { expect, test } from './support/fixtures';
import {
  advanceTime,
  expectText,
  fillField,
  openTab,
  pressButton,
  restartApp,
} from './support/phone';

const startTimer = async (page: Page) => {
  await pressButton(page, 'Timer');
  await expect(page.getByRole('timer')).toBeVisible();
};

test('the timer and its dose survive a restart', async ({ account, openPhone }) => {
  await account.pushRecords({ medications: [MIDAZOLAM] });
  const page = await openPhone({ account });
  await startTimer(page);
  await page.getByRole('button', { name: 'Given now, Midazolam' }).dblclick();
  await expectText(page, 'Recorded');
  await advanceTime(page, 2 * MINUTE_MS);

  await restartApp(page);
  await pressButton(page, 'Seizure stopped');
  await page.getByRole('combobox', { name: 'Seizure type' }).selectOption('tonic_clonic');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('events'))
    .toMatchObject([{ seizureType: 'tonic_clonic', emergencyDose: 2 }]);
  const [event] = await account.pullRecords('events');
  expect(event.durationSec).toBeGreaterThanOrEqual(120);
  expect(await account.pullRecords('dose_logs')).toMatchObject([{ eventId: event.id }]);
});

test('the threshold alerts on screen and by notification', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await startTimer(page);

  await advanceTime(page, 5 * MINUTE_MS);

  await expectText(page, 'Timer has reached 5 min');
  await expect
    .poll(() => page.evaluate(() => window.preview.notifier.getDisplayedNotifications()))
    .toMatchObject([{ id: 'seizure-timer' }]);
});

test('Given now needs no scrolling on a small phone at the threshold', async ({
  account,
  openPhone,
}) => {
  await account.pushRecords({ medications: [MIDAZOLAM] });
  const page = await openPhone({ account });
  await page.setViewportSize({ width: 375, height: 740 });
  await startTimer(page);

  await advanceTime(page, 5 * MINUTE_MS);

  await expectText(page, 'Timer has reached 5 min');
  await expect(page.getByRole('button', { name: /^Given now/ })).toBeInViewport({ ratio: 1 });
});

test('the screen stays awake only while the timer shows', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  const isKeptAwake = () => page.evaluate(() => window.preview.deviceInfo.isKeptAwake.getValue());

  await startTimer(page);
  await expect.poll(isKeptAwake).toBe(true);
  await pressButton(page, 'Hide the timer and keep it running');

  await expect(page.getByRole('button', { name: /^Timer running/ })).toBeVisible();
  await expect.poll(isKeptAwake).toBe(false);
});

test('discarding keeps a dose whose amount was typed', async ({ account, openPhone }) => {
  await account.pushRecords({ medications: [{ ...MIDAZOLAM, strength: null }] });
  const page = await openPhone({ account });
  await startTimer(page);
  await pressButton(page, 'Given now, Midazolam');
  await fillField(page, 'Amount given', '1,5');
  await pressButton(page, 'Save');

  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard timer');

  await expectText(page, 'No seizures logged yet');
  await expect
    .poll(() => account.pullRecords('dose_logs'))
    .toMatchObject([{ amount: 1.5, eventId: null }]);
});

test('a timer left running asks for the real duration', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await startTimer(page);
  await advanceTime(page, 3 * HOUR_MS);

  await pressButton(page, 'Seizure stopped');
  await fillField(page, 'Duration, seconds', '90');
  await pressButton(page, 'Save seizure');

  await expect.poll(() => account.pullRecords('events')).toMatchObject([{ durationSec: 90 }]);
});

test('the timer still runs when the disk is full', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await page.evaluate(() => window.preview.sqlDriver.failStatements(/insert/i));

  await startTimer(page);
  await expectText(page, 'Keep this screen open');
  await page.evaluate(() => window.preview.sqlDriver.failStatements(null));
  await pressButton(page, 'Seizure stopped');

  await expect.poll(() => account.pullRecords('events')).toHaveLength(1);
});

test('the timer offers the saved plan and contact', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await openTab(page, 'Profile');
  await pressButton(page, /^Seizure action plan/);
  await fillField(page, 'What to do during a seizure', 'Talk to me calmly.');
  await fillField(page, 'Emergency contact’s name', 'Alex');
  await fillField(page, 'Emergency contact’s phone', '+44 7700 900123');
  await pressButton(page, 'Save');
  await openTab(page, 'Today');

  await startTimer(page);
  await pressButton(page, 'Action plan');
  await expectText(page, 'Talk to me calmly.');
  await pressButton(page, 'Close');
  await pressButton(page, 'Call for help');
  await pressButton(page, /^Call Alex/);

  expect(await page.evaluate(() => window.preview.links.openedUrls.getValue())).toEqual([
    'tel:+447700900123',
  ]);
});

test('a render error in the timer does not keep the user from Today', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await page.evaluate(() => {
    window.preview.deviceInfo.setKeepAwake = () => {
      throw new Error('setKeepAwake failed');
    };
  });

  await pressButton(page, 'Timer');
  await pressButton(page, 'Back to Today');

  await expect(page.getByRole('button', { name: /^Timer running/ })).toBeVisible();
});
