import { expect, type Page } from '@playwright/test';

/**
 * Waits out the touch guard first. Playwright would otherwise scroll between its attempts, and a
 * scroll cancels a press.
 */
export const pressDoseButton = async (page: Page, name: string | RegExp) => {
  const button = page.getByRole('button', { name, exact: true });
  await expect(button).toHaveCSS('pointer-events', 'auto');
  await button.click();
};
