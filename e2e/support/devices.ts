import { expect, type Page } from '@playwright/test';

import type { HealthAccess } from '../../src/shared/services/HealthStore';
import { parseLocalTime } from '../../test/builders';
import { openTab } from './phone';

export const getHealthToggle = (page: Page) =>
  page.getByRole('switch', { name: 'Sync with health app' });

export const setHealthAccess = (page: Page, access: HealthAccess) =>
  page.evaluate(value => window.preview.healthStore.updateState({ access: value }), access);

export const turnOnHealthSync = async (page: Page) => {
  await openTab(page, 'Profile');
  await getHealthToggle(page).click();
  await expect(getHealthToggle(page)).toBeEnabled();
  await expect(getHealthToggle(page)).toBeChecked();
};

/** Records 7.5 hours in the night before the default date. */
export const recordSleep = (page: Page) =>
  page.evaluate(
    interval => window.preview.healthStore.updateState({ sleepIntervals: [interval] }),
    {
      startTime: parseLocalTime('2027-01-09 23:15'),
      endTime: parseLocalTime('2027-01-10 06:45'),
    },
  );
