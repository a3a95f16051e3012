import type { Page } from '@playwright/test';

import { expectText, pickValue, pressButton } from '../../support/phone';
import { openReportForm, openReportPreview } from '../../support/report';
import type { ScreenState } from '../ScreenState';

const createState = (name: string, act: ScreenState['open']): ScreenState => ({
  name: `report-${name}`,
  sample: 'typical',
  open: async (page: Page) => {
    await openReportForm(page);
    await act(page);
  },
});

export const STATES: ScreenState[] = [
  { name: 'report-form', sample: 'typical', open: openReportForm },
  createState('reversed-range', async page => {
    await page.getByRole('radio', { name: 'Custom' }).click();
    await pickValue(page, 'To', '2026-09-01');
    await expectText(page, 'The end date is before the start date');
  }),
  createState('progress', async page => {
    await page.evaluate(() => {
      window.preview.fileStore.sources.readAsset = () => new Promise(() => {});
    });
    await pressButton(page, 'Preview report');
    await expectText(page, '10%');
  }),
  createState('build-error', async page => {
    await page.evaluate(() => window.preview.sqlDriver.failStatements(/check_ins/));
    await pressButton(page, 'Preview report');
    await expectText(page, 'The report wasn’t made');
  }),
  createState('preview', openReportPreview),
];
