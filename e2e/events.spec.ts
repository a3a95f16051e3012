import { HOUR_MS } from '../src/domain/dates';
import { buildEvent } from '../test/builders';
import { MIDAZOLAM } from '../test/emergencyDiary';
import { expect, test } from './support/fixtures';
import { DEFAULT_TIME, expectText, fillField, pickValue, pressButton } from './support/phone';

test('a new account sees the empty prompt for events', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await expect(page.getByRole('button', { name: 'Log an event' })).toBeVisible();
  await expectText(page, 'No seizures logged yet');
});

test('two taps log a seizure', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await pressButton(page, 'Log a seizure');
  await pressButton(page, 'Save');

  await expectText(page, 'Last seizure logged today at 20:00');
  await expect
    .poll(() => account.pullRecords('events'))
    .toMatchObject([{ kind: 'seizure', seizureType: null }]);
});

test('a seizure with emergency medication also records the dose', async ({
  account,
  openPhone,
}) => {
  await account.pushRecords({ medications: [MIDAZOLAM] });
  const page = await openPhone({ account });

  await pressButton(page, 'Log a seizure');
  await page.getByRole('combobox', { name: 'Seizure type' }).selectOption('tonic_clonic');
  await page.getByRole('switch', { name: 'Device swipe used' }).click();
  await pressButton(page, /^Emergency medication/);
  await page.getByRole('radio', { name: 'Midazolam' }).click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('events'))
    .toMatchObject([
      {
        seizureType: 'tonic_clonic',
        deviceSwipe: true,
        emergencyMedId: MIDAZOLAM.id,
        emergencyDose: 2,
      },
    ]);
  expect(await account.pullRecords('dose_logs')).toMatchObject([
    { medicationId: MIDAZOLAM.id, status: 'taken', amount: 2 },
  ]);
});

test('a start one hour ahead cannot be saved', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: DEFAULT_TIME - HOUR_MS });

  await pressButton(page, 'Log a seizure');
  await pickValue(page, 'Started, time', '20:00');
  await expectText(page, 'That time is in the future');
  await pressButton(page, 'Save');
  await expectText(page, 'Not saved yet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expectText(page, 'No seizures logged yet');
});

test('a full disk shows an error and keeps the form', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await pressButton(page, 'Log a seizure');
  await fillField(page, 'Notes', 'At dinner');
  await page.evaluate(() => window.preview.sqlDriver.failStatements(/INSERT/));

  await pressButton(page, 'Save');
  await expectText(page, 'That wasn’t saved');
  await page.evaluate(() => window.preview.sqlDriver.failStatements(null));
  await pressButton(page, 'Save');

  await expect.poll(() => account.pullRecords('events')).toMatchObject([{ notes: 'At dinner' }]);
});

test('an edit saves the count, sleep and injury', async ({ account, openPhone }) => {
  await account.pushRecords({ events: [buildEvent({ source: 'watch' })] });
  const page = await openPhone({ account });

  await pressButton(page, /From watch/);
  await pressButton(page, /^More details/);
  await fillField(page, 'Number of seizures', '4');
  await page.getByRole('switch', { name: 'Happened during sleep' }).click();
  await page.getByRole('switch', { name: 'Caused an injury' }).click();
  await pressButton(page, 'Save');

  await expectText(page, '4 seizures');
  await expect
    .poll(() => account.pullRecords('events'))
    .toMatchObject([{ seizureCount: 4, isDuringSleep: true, hasInjury: true, source: 'watch' }]);
});

test('Undo restores a deleted event', async ({ account, openPhone }) => {
  const event = buildEvent({ kind: 'aura' });
  await account.pushRecords({ events: [event] });
  const page = await openPhone({ account });

  await pressButton(page, /^Aura/);
  await pressButton(page, 'Delete event');
  await expect.poll(() => account.pullRecords('events')).toEqual([]);
  await pressButton(page, 'Undo');

  await expect.poll(() => account.pullRecords('events')).toMatchObject([{ id: event.id }]);
});

test('Log another repeats the last type, and Undo removes it', async ({ account, openPhone }) => {
  await account.pushRecords({ events: [buildEvent({ seizureType: 'absence' })] });
  const page = await openPhone({ account });
  const rows = page.getByRole('button', { name: /^Absence seizure/ });

  await pressButton(page, /^Log another/);
  await expect(rows).toHaveCount(2);
  await pressButton(page, 'Undo');

  await expect(rows).toHaveCount(1);
});

test('an edit keeps the emergency dose that another phone added meanwhile', async ({
  account,
  openPhone,
}) => {
  await account.pushRecords({
    medications: [MIDAZOLAM],
    events: [buildEvent({ seizureType: 'absence' })],
  });
  const page = await openPhone({ account });
  const otherPage = await openPhone({ account });
  await pressButton(page, /^Absence seizure/);
  await fillField(page, 'Notes', 'At dinner');
  await pressButton(otherPage, /^Absence seizure/);
  await pressButton(otherPage, /^Emergency medication/);
  await otherPage.getByRole('radio', { name: 'Midazolam' }).click();
  await pressButton(otherPage, 'Save');
  await expectText(page, /^Emergency dose at/);

  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('events'))
    .toMatchObject([{ notes: 'At dinner', emergencyDose: 2 }]);
});
