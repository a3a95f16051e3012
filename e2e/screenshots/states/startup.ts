import { expect, type Page } from '@playwright/test';

import { expectText } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

/** Relaunches the app with a keychain that fails or never answers. */
const launchWithKeychainFault = async (page: Page, fault: 'error' | 'timeout') => {
  await page.addInitScript(keychainFault => {
    Object.defineProperty(window, 'preview', {
      set: ({ secretStore }) => {
        secretStore.getSecret = () =>
          new Promise(
            (_resolve, reject) => keychainFault === 'error' && reject(new Error('locked')),
          );
      },
    });
  }, fault);
  await page.reload();
};

export const STATES: ScreenState[] = [
  {
    name: 'splash',
    sample: null,
    open: async page => {
      await launchWithKeychainFault(page, 'timeout');
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'open-failed',
    sample: null,
    open: async page => {
      await launchWithKeychainFault(page, 'error');
      await expectText(page, 'Try again');
    },
  },
  {
    name: 'today-load-error',
    sample: 'typical',
    open: async page => {
      await expectText(page, 'Today');
      await page.evaluate(() =>
        window.preview.sqlDriver.failStatements(/from "(events|dose_logs)"/),
      );
      await page.evaluate(() => window.preview.clock.advanceTime(24 * 60 * 60 * 1000));
      await expectText(page, 'This didn’t load');
    },
  },
];
