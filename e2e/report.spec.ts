import type { Page } from '@playwright/test';

import { buildSeizure } from '../test/buildPeriod';
import { extractPdfPages } from '../test/reportDiary';
import { expect, test } from './support/fixtures';
import { expectText, openSample, pickValue, pressButton, readSharedFile } from './support/phone';
import { openReportForm, openReportPreview } from './support/report';

const shareReport = async (page: Page) => {
  await openReportPreview(page);
  await pressButton(page, 'Share PDF');
  return readSharedFile(page);
};

const countCachedFiles = (page: Page) => page.evaluate(() => window.preview.fileStore.files.size);

test('shares a 30-day PDF with the counts by type', async ({ account, openPhone }) => {
  await account.pushRecords({
    events: [
      buildSeizure('2026-12-11 09:00', { seizureType: 'tonic_clonic' }),
      buildSeizure('2026-12-12 09:00', { seizureType: 'tonic_clonic' }),
      buildSeizure('2026-12-24 09:00', { seizureType: 'focal_aware' }),
      buildSeizure('2027-01-09 09:00', { seizureType: 'focal_aware', seizureCount: 2 }),
    ],
  });
  const page = await openPhone({ account });
  await openReportForm(page);
  await page.getByRole('radio', { name: '30 days' }).click();

  const { mimeType, bytes } = await shareReport(page);

  const [firstPage] = extractPdfPages(bytes);
  expect(mimeType).toBe('application/pdf');
  expect(firstPage).toContain('Focal aware 3 ');
  expect(firstPage).toContain('Tonic-clonic 1 ');
});

test('leaves a section that is turned off out of the shared PDF', async ({ page }) => {
  await openSample(page, 'typical');
  await openReportForm(page);
  await page.getByRole('switch', { name: 'Medication plan and adherence' }).click();

  const { bytes } = await shareReport(page);

  const text = extractPdfPages(bytes).join(' ');
  expect(text).toContain('Seizures by type');
  expect(text).not.toMatch(/lamotrigine|adherence|missed dose/i);
});

test('deletes the cached PDF when the preview closes', async ({ page }) => {
  await openSample(page, 'empty');
  await openReportForm(page);
  await openReportPreview(page);
  expect(await countCachedFiles(page)).toBe(1);

  await pressButton(page, 'Back');

  await expect.poll(() => countCachedFiles(page)).toBe(0);
});

test('clears the message about a reversed range when the other date is fixed', async ({ page }) => {
  await openSample(page, 'empty');
  await openReportForm(page);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickValue(page, 'To', '2026-09-01');
  await expectText(page, 'The end date is before the start date');

  await pickValue(page, 'From', '2026-08-01');

  await expect(page.getByText('The end date is before the start date')).toBeHidden();
});
