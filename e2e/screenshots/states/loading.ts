import { expect, type Page } from '@playwright/test';

import { expectText, openTab, pressButton } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const createLoadingState = (
  name: string,
  openScreen: (page: Page) => Promise<void>,
): ScreenState => ({
  name: `${name}-loading`,
  sample: 'typical',
  open: async page => {
    await expectText(page, 'Recent events');
    await page.evaluate(() => window.preview.sqlDriver.stallStatements(/select/i));
    await openScreen(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  },
});

export const STATES: ScreenState[] = [
  createLoadingState('insights', page => openTab(page, 'Insights')),
  createLoadingState('learn', page => openTab(page, 'Learn')),
  createLoadingState('history', page => pressButton(page, /history/i)),
];
