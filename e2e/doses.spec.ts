import type { Page } from '@playwright/test';

import type { ServerAccount } from '../dev/scripts/serverClient';
import { HOUR_MS, MINUTE_MS } from '../src/domain/dates';
import { buildDoseLog, buildMedication, buildPlan, buildSlot } from '../test/builders';
import { pressDoseButton } from './support/doses';
import { expect, test } from './support/fixtures';
import {
  advanceTime,
  expectText,
  fillField,
  openTab,
  pickValue,
  pressButton,
  setOnline,
} from './support/phone';

const addMedications = (account: ServerAccount, timeOfDay: string, names = ['Lamotrigine']) => {
  const medications = names.map(name => buildMedication({ name }));
  const slots = medications.map(medication =>
    buildSlot(medication, { timeOfDay, startDate: '2027-01-10' }),
  );
  return account.pushRecords({ medications, schedule_slots: slots });
};

const readDisplayedTitles = (page: Page) =>
  page.evaluate(() =>
    window.preview.notifier.state.getValue().displayed.map(({ content }) => content.title),
  );

const waitForReminders = (page: Page) =>
  page.waitForFunction(() => window.preview.notifier.state.getValue().scheduled.length > 0);

const pressReminder = (page: Page, actionId: 'taken' | 'open') =>
  page.evaluate(id => {
    const { notifier } = window.preview;
    return notifier.pressAction(notifier.state.getValue().displayed[0].id, id);
  }, actionId);

const openDose = (page: Page) => page.getByRole('button', { name: 'Lamotrigine 100 mg' }).click();

test('a new account is asked to add its first medication', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await expect(page.getByRole('button', { name: 'Add your first medication' })).toBeVisible();
});

test('a reminder fires, and its Taken button records the dose', async ({ account, openPhone }) => {
  await addMedications(account, '20:02');
  const page = await openPhone({ account });
  await waitForReminders(page);

  await advanceTime(page, 2 * MINUTE_MS);
  await expect.poll(() => readDisplayedTitles(page)).toEqual(['Time for your 20:02 dose']);
  await pressReminder(page, 'taken');

  await expectText(page, '1 of 1 taken');
  await expectText(await openPhone({ account }), 'Taken at 20:02 on Preview phone');
});

test.describe('a tap on a reminder', () => {
  const tapNextReminder = async (page: Page) => {
    await waitForReminders(page);
    await advanceTime(page, HOUR_MS);
    await pressReminder(page, 'open');
  };

  test.beforeEach(({ account }) => addMedications(account, '21:00'));

  test('brings Today forward', async ({ account, openPhone }) => {
    const page = await openPhone({ account });
    await openTab(page, 'Insights');

    await tapNextReminder(page);

    await expectText(page, 'Due now');
  });

  test('leaves an open form in front', async ({ account, openPhone }) => {
    const page = await openPhone({ account });
    await openTab(page, 'Medications');
    await pressButton(page, 'Add medication');

    await tapNextReminder(page);

    await expectText(page, 'Add a time');
  });
});

test('taking doses in a row moves no other button', async ({ account, openPhone }) => {
  await addMedications(account, '20:00', ['Clobazam', 'Lamotrigine', 'Topiramate']);
  const page = await openPhone({ account });
  // Measured from the first dose, because Playwright scrolls while it waits for a button.
  const measureLastButtonOffset = () =>
    page.getByRole('button', { name: 'Taken: Topiramate' }).evaluate(button => {
      const firstDose = document.querySelector('[aria-label="Clobazam, 20:00"]') as Element;
      return button.getBoundingClientRect().top - firstDose.getBoundingClientRect().top;
    });
  const initialOffset = await measureLastButtonOffset();

  await page.getByRole('button', { name: 'Taken: Clobazam' }).dblclick();
  await page.getByRole('button', { name: 'Skipped: Lamotrigine' }).dblclick();

  await expectText(page, 'Skipped at');
  await expectText(page, '1 of 3 taken');
  expect(await measureLastButtonOffset()).toBe(initialOffset);
});

for (const [label, undoLabel] of [
  ['Taken', 'Undo'],
  ['Snooze 15 min', 'Undo snooze'],
]) {
  test(`${label} can be undone`, async ({ account, openPhone }) => {
    await addMedications(account, '20:00');
    const page = await openPhone({ account });
    await pressDoseButton(page, `${label}: Lamotrigine, 20:00`);

    await pressDoseButton(page, `${undoLabel}: Lamotrigine, 20:00`);

    await expectText(page, 'Due now');
  });
}

test('a feeling is kept with its dose', async ({ account, openPhone }) => {
  await addMedications(account, '20:00');
  const page = await openPhone({ account });
  await pressDoseButton(page, /^Taken: /);

  await pressDoseButton(page, /^How do you feel/);
  await page.getByRole('radio', { name: 'Feeling: Good' }).click();
  await pressButton(page, 'Done');
  await openDose(page);

  await expectText(page, 'Feeling: Good');
});

test('a missed dose is corrected with its real time', async ({ account, openPhone }) => {
  await addMedications(account, '08:00');
  const page = await openPhone({ account });
  await openDose(page);

  await page.getByRole('radio', { name: 'Taken' }).click();
  await pickValue(page, 'Taken at, time', '08:40');
  await pressButton(page, 'Save');

  await expectText(page, 'Taken at 08:40');
});

test('a missed dose is marked as taken just now', async ({ account, openPhone }) => {
  await addMedications(account, '08:00');
  const page = await openPhone({ account });
  await openDose(page);

  await page.getByRole('radio', { name: 'Taken' }).click();
  await pressButton(page, 'I took it just now');
  await pressButton(page, 'Save');

  await expectText(page, /Taken at 20:0\d/);
});

test('a dose that was just marked elsewhere offers the feeling prompt', async ({
  account,
  openPhone,
}) => {
  const { medications, slots } = buildPlan({ timeOfDay: '19:30', startDate: '2027-01-10' });
  await account.pushRecords({
    medications,
    schedule_slots: slots,
    dose_logs: [buildDoseLog(slots[0], '2027-01-10')],
  });

  const page = await openPhone({ account });

  await expect(page.getByRole('button', { name: /^How do you feel/ })).toBeVisible();
});

test('a deleted entry is restored by Undo', async ({ account, openPhone }) => {
  await addMedications(account, '20:00');
  const page = await openPhone({ account });
  await pressDoseButton(page, /^Taken: /);
  await openDose(page);
  await pressButton(page, 'Delete entry');
  await expectText(page, '0 of 1 taken');

  await pressButton(page, 'Undo');

  await expectText(page, '1 of 1 taken');
});

test('a dose taken on one phone clears the reminder on the other', async ({
  account,
  openPhone,
}) => {
  await addMedications(account, '21:00');
  const [first, second] = [await openPhone({ account }), await openPhone({ account })];
  await waitForReminders(second);
  await advanceTime(second, HOUR_MS);
  await expect.poll(() => readDisplayedTitles(second)).toHaveLength(1);

  await pressButton(first, /^Taken: /);

  await expectText(second, '1 of 1 taken');
  await expect.poll(() => readDisplayedTitles(second)).toEqual([]);
});

for (const [secondAnswer, expectedText] of [
  ['Skipped', '1 of 1 taken'],
  ['Taken', 'Marked twice'],
]) {
  test(`Taken offline and ${secondAnswer} elsewhere shows "${expectedText}" on both`, async ({
    account,
    openPhone,
  }) => {
    await addMedications(account, '20:00');
    const [first, second] = [await openPhone({ account }), await openPhone({ account })];
    await expectText(first, 'Due now');
    await setOnline(first, false);
    await pressButton(first, /^Taken: /);
    await pressButton(second, `${secondAnswer}: Lamotrigine, 20:00`);

    await setOnline(first, true);

    await expectText(first, expectedText);
    await expectText(second, expectedText);
  });
}

test('an as-needed dose shows as last taken', async ({ account, openPhone }) => {
  await account.pushRecords({ medications: [buildMedication({ category: 'as_needed' })] });
  const page = await openPhone({ account });
  await pressButton(page, /^Log another dose/);

  await fillField(page, 'Amount', '0,5');
  await pressButton(page, 'Save');
  await expectText(page, 'Dose saved');
  await pressButton(page, /^Log another dose/);

  await expectText(page, /^Last taken/);
  await expectText(page, /Today, 20:0\d · 0\.5 mg/);
});

test('denied notifications show a card until they are allowed', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await page.evaluate(() => window.preview.notifier.setPermission('denied'));

  await pressButton(page, 'Open settings');

  await expect(page.getByText('Reminders are off')).toBeHidden();
});

test('the settings send a test reminder', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await openTab(page, 'Profile');
  await pressButton(page, /^Reminders/);

  await pressButton(page, 'Send a test reminder');

  await expect.poll(() => readDisplayedTitles(page)).toEqual(['This is a test reminder']);
});
