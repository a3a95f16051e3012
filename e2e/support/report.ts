import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './phone';

export const openReportForm = async (page: Page) => {
  await openTab(page, 'Insights');
  await pressButton(page, 'Share report');
  await expect(page.getByRole('button', { name: 'Preview report' })).toBeEnabled();
};

/** Builds the report and waits until its first page is drawn. */
export const openReportPreview = async (page: Page) => {
  await pressButton(page, 'Preview report');
  await page.locator('canvas[aria-label="Page 1"][aria-busy="false"]').waitFor();
};
