import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { expectText, fillField, openTab, pressButton, setOnline } from './support/phone';

const ARTICLE_TITLE = /^Types of seizure/;
const ARTICLE_TEXT = 'Doctors group seizures';

const openLearn = async (page: Page) => {
  await openTab(page, 'Learn');
  await expect(page.getByRole('button', { name: ARTICLE_TITLE })).toBeVisible();
  return page;
};

test('an article that was opened reads offline', async ({ account, openPhone }) => {
  const page = await openLearn(await openPhone({ account }));
  await pressButton(page, ARTICLE_TITLE);
  await expectText(page, ARTICLE_TEXT);
  await pressButton(page, 'Back');

  await setOnline(page, false);
  await pressButton(page, ARTICLE_TITLE);

  await expectText(page, ARTICLE_TEXT);
});

test('an article that was never opened waits for a connection', async ({ account, openPhone }) => {
  const page = await openLearn(await openPhone({ account }));
  await setOnline(page, false);

  await pressButton(page, ARTICLE_TITLE);
  await expect(page.getByRole('heading', { name: 'Connect to read' })).toBeVisible();
  await setOnline(page, true);

  await expectText(page, ARTICLE_TEXT);
});

test('a bookmark reaches another phone', async ({ account, openPhone }) => {
  const page = await openLearn(await openPhone({ account }));
  await pressButton(page, ARTICLE_TITLE);
  await pressButton(page, 'Bookmark this article');

  const otherPage = await openLearn(await openPhone({ account }));

  await expect(otherPage.getByRole('button', { name: ARTICLE_TITLE })).toContainText('Bookmarked');
});

test('search narrows the list', async ({ account, openPhone }) => {
  const page = await openLearn(await openPhone({ account }));

  await fillField(page, 'Search articles', 'DRIVING');

  await expect(page.getByRole('button', { name: /driving/i })).toBeVisible();
  await expect(page.getByRole('button', { name: ARTICLE_TITLE })).toBeHidden();
});
