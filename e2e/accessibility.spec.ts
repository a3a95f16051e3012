import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { listStates } from './screenshots/listStates';
import { openSample } from './support/phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({ reducedMotion: 'reduce' });

for (const state of listStates()) {
  test(`${state.name} has no axe violation in light or dark`, async ({ page }) => {
    await openSample(page, state.sample);
    await state.open(page);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
      );
      expect(findings).toEqual([]);
    }
  });
}
