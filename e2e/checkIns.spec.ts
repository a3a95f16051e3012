import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { expectText, fillField, pickValue, pressButton } from './support/phone';

const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

test('one tap on a face saves the mood and opens the check-in', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await chooseOption(page, 'Mood: Good');

  await expect(page.getByRole('radio', { name: 'Mood: Good', checked: true })).toBeVisible();
  await expect
    .poll(() => account.pullRecords('check_ins'))
    .toMatchObject([{ date: '2027-01-10', mood: 4 }]);
});

test('every answer reaches Today and the server', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await chooseOption(page, 'Mood: Good');

  await chooseOption(page, 'Stress: High');
  await fillField(page, 'Hours of sleep', '5.5');
  await chooseOption(page, 'Sleep quality: Poor');
  await page.getByRole('checkbox', { name: 'Tiredness' }).click();
  await fillField(page, 'Diet notes', 'No lunch');
  await pressButton(page, 'Save');

  await expectText(page, 'Good mood · 5.5 h of sleep · High stress · Tiredness');
  await expect
    .poll(() => account.pullRecords('check_ins'))
    .toMatchObject([
      {
        mood: 4,
        stress: 4,
        sleepHours: 5.5,
        sleepQuality: 2,
        tags: ['tiredness'],
        diet: 'No lunch',
      },
    ]);
});

test('a check-in without an answer is not saved', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await pressButton(page, /^How was your day/);

  await pressButton(page, 'Save');

  await expectText(page, 'Answer at least one question.');
});

test('a future day is refused', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await pressButton(page, /^How was your day/);

  await pickValue(page, 'Day', '2027-01-11');

  await expectText(page, 'That day hasn’t come yet.');
  await expect(page.getByRole('button', { name: 'Day: Today' })).toBeVisible();
});

test('another day opens its own check-in', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await chooseOption(page, 'Mood: Good');

  await pickValue(page, 'Day', '2027-01-09');
  await expect(page.getByRole('button', { name: 'Day: Yesterday' })).toBeVisible();
  await chooseOption(page, 'Mood: Bad');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('check_ins'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ date: '2027-01-09', mood: 2 }),
        expect.objectContaining({ date: '2027-01-10', mood: 4 }),
      ]),
    );
});

test('Undo restores a deleted check-in', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await chooseOption(page, 'Mood: Good');
  await pressButton(page, 'Delete check-in');
  await expectText(page, 'How was your day?');

  await pressButton(page, 'Undo');

  await expectText(page, 'Good mood');
});
