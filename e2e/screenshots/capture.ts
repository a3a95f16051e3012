import { type Page, test } from '@playwright/test';

import { openSample } from '../support/phone';
import { listStates } from './listStates';

const MAX_IMAGE_HEIGHT = 4000;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, textScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, textScale: 1 },
  { name: 'large-text', colorScheme: 'light', width: 320, textScale: 2 },
] as const;

/** The most that any scroll view on screen holds beyond its height. */
const measureOverflow = (page: Page) =>
  page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('#phone div:not([aria-hidden="true"] *)')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );

for (const { name: variantName, colorScheme, width, textScale } of VARIANTS) {
  test.describe(variantName, () => {
    const height = 844;
    test.use({ colorScheme, viewport: { width, height }, reducedMotion: 'reduce' });

    for (const state of listStates()) {
      test(state.name, async ({ page }) => {
        await openSample(page, state.sample, textScale);
        await state.open(page);
        await page.evaluate(() => document.fonts.ready);
        const fullHeight = Math.min(height + (await measureOverflow(page)), MAX_IMAGE_HEIGHT);
        await page.setViewportSize({ width, height: fullHeight });
        await page.evaluate(
          () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 })),
        );
        await page.screenshot({ path: `screenshots/${variantName}/${state.name}.png` });
      });
    }
  });
}
