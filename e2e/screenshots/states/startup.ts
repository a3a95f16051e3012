import { expectText } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

export const STATES: ScreenState[] = [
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
