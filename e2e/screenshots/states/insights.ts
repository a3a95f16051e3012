import type { Page } from '@playwright/test';

import { DAY_MS } from '../../../src/domain/dates';
import { advanceTime, expectText, getVisibleText, openTab } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const openRange = async (page: Page, dayCount: number) => {
  await openTab(page, 'Insights');
  await page.getByRole('radio', { name: `${dayCount} days` }).click();
  await getVisibleText(page, `of these ${dayCount} days`).waitFor();
};

const createCardState = (name: string, title: string): ScreenState => ({
  name: `insights-${name}`,
  sample: 'typical',
  open: async page => {
    await openRange(page, 90);
    await page.getByRole('heading', { name: title }).evaluate(heading => heading.scrollIntoView());
  },
});

export const STATES: ScreenState[] = [
  {
    name: 'insights-locked',
    sample: 'empty',
    open: async page => {
      await openTab(page, 'Insights');
      await expectText(page, '7 days to go');
    },
  },
  { name: 'insights-typical', sample: 'typical', open: page => openRange(page, 90) },
  { name: 'insights-year', sample: 'heavy', open: page => openRange(page, 365) },
  { name: 'insights-long', sample: 'long', open: page => openRange(page, 90) },
  {
    name: 'insights-no-entries',
    sample: 'typical',
    open: async page => {
      await advanceTime(page, 60 * DAY_MS);
      await openRange(page, 30);
    },
  },
  createCardState('triggers', 'Top triggers'),
  createCardState('dose-change', 'Before and after a dose change'),
  createCardState('side-effects', 'Side effects'),
  createCardState('time-of-day', 'Time of day'),
  {
    name: 'insights-load-error',
    sample: 'typical',
    open: async page => {
      await page.evaluate(() => window.preview.sqlDriver.failStatements(/min\(startedAt\)/));
      await openTab(page, 'Insights');
      await expectText(page, 'This didn’t load');
    },
  },
];
