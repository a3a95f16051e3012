import type { Page } from '@playwright/test';

import { expectText, fillField, openTab, pressButton, setOnline } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const openList = async (page: Page) => {
  await openTab(page, 'Learn');
  await expectText(page, 'New to epilepsy?');
};

const openArticle = async (page: Page) => {
  await fillField(page, 'Search articles', 'types of seizure');
  await pressButton(page, /^Types of seizure/);
};

const createState = (name: string, open: ScreenState['open']): ScreenState => ({
  name,
  sample: 'empty',
  open: async page => {
    await openList(page);
    await open(page);
  },
});

export const STATES: ScreenState[] = [
  createState('learn-list', page => expectText(page, 'Condition basics')),
  createState('learn-no-bookmarks', page =>
    page.getByRole('radio', { name: 'Bookmarked' }).click(),
  ),
  createState('learn-list-offline', page => setOnline(page, false)),
  createState('learn-article', async page => {
    await openArticle(page);
    await expectText(page, 'Read the source');
  }),
  createState('learn-article-offline', async page => {
    await setOnline(page, false);
    await openArticle(page);
    await expectText(page, 'isn’t on your phone yet');
  }),
  createState('learn-source-page', async page => {
    await openArticle(page);
    await pressButton(page, /^Read the source/);
    await expectText(page, 'the web view shows');
  }),
];
