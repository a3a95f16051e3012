import type { Page } from '@playwright/test';

import {
  getHealthToggle,
  recordSleep,
  setHealthAccess,
  turnOnHealthSync,
} from '../../support/devices';
import { advanceTime, expectText, openTab, pressButton } from '../../support/phone';
import type { ScreenState } from '../ScreenState';
import { STATES as ACCOUNT_STATES } from './account';

const openHealthStep = async (page: Page) => {
  await ACCOUNT_STATES.find(({ name }) => name === 'onboarding-notifications')?.open(page);
  await pressButton(page, 'Skip for now');
  await expectText(page, 'Connect your health app');
};

const waitForSnapshot = (page: Page) =>
  page.waitForFunction(() => window.preview.deviceBridge.getMergedSnapshot());

export const STATES: ScreenState[] = [
  { name: 'onboarding-health', sample: 'typical', open: openHealthStep },
  {
    name: 'onboarding-health-denied',
    sample: 'typical',
    open: async page => {
      await setHealthAccess(page, 'denied');
      await openHealthStep(page);
      await pressButton(page, 'Connect health app');
      await expectText(page, 'Health access is off');
    },
  },
  {
    name: 'profile-health-denied',
    sample: 'empty',
    open: async page => {
      await setHealthAccess(page, 'denied');
      await openTab(page, 'Profile');
      await getHealthToggle(page).click();
      await expectText(page, 'Health access is off');
    },
  },
  {
    name: 'profile-health-unsupported',
    sample: 'empty',
    open: async page => {
      await page.evaluate(() =>
        window.preview.deviceBridge.updateState({ watchStatus: 'not_paired' }),
      );
      await setHealthAccess(page, 'unsupported');
      await openTab(page, 'Profile');
      await getHealthToggle(page).click();
      await expectText(page, 'No health app on this phone');
    },
  },
  {
    name: 'check-in-sleep-suggestion',
    sample: 'empty',
    open: async page => {
      await recordSleep(page);
      await turnOnHealthSync(page);
      await openTab(page, 'Today');
      await pressButton(page, /^How was your day/);
      await expectText(page, 'Use 7.5 hours');
    },
  },
  {
    name: 'today-watch-seizure',
    sample: 'typical',
    open: async page => {
      await waitForSnapshot(page);
      await page.evaluate(() => window.preview.deviceBridge.startWatchTimer());
      await advanceTime(page, 102_000);
      await page.evaluate(() => window.preview.deviceBridge.stopWatchTimer());
      await expectText(page, 'Seizure logged on the watch');
    },
  },
];
