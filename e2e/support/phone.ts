import { expect, type Page } from '@playwright/test';

import type { SampleName } from '../../dev/demo/sampleDiaries';

/** The time at which a phone's clock starts unless a test gives another: Sunday, 20:00 in London. */
export const DEFAULT_TIME = Date.parse('2027-01-10T20:00:00Z');

export const waitForPreview = (page: Page) => page.waitForFunction(() => 'preview' in window);

/** Opens a generated diary against the in-memory server. Nothing survives a reload. */
export const openSample = async (page: Page, sample: SampleName | null, textScale = 1) => {
  const parameters = new URLSearchParams({
    now: new Date(DEFAULT_TIME).toISOString(),
    textScale: String(textScale),
    ...(sample && { sample }),
  });
  await page.goto(`/?${parameters}`);
  await waitForPreview(page);
};

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const fillField = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

/** Text on the screen in front, ignoring the screens beneath it. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const expectText = (page: Page, text: string | RegExp) =>
  expect(getVisibleText(page, text).first()).toBeVisible();

/** Opens the date or time field labelled `label`, and picks `YYYY-MM-DD` or `HH:mm`. */
export const pickValue = async (page: Page, label: string, value: string) => {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'OK');
};

export const setTime = (page: Page, time: number) =>
  page.evaluate(value => window.preview.clock.setTime(value), time);

export const advanceTime = (page: Page, durationMs: number) =>
  page.evaluate(value => window.preview.clock.advanceTime(value), durationMs);

export const setTimezone = (page: Page, timezone: string) =>
  page.evaluate(value => window.preview.clock.setTimezone(value), timezone);

export const setOnline = (page: Page, isOnline: boolean) =>
  page.evaluate(value => window.preview.networkMonitor.setOnline(value), isOnline);

/** Kills and relaunches the app. The database and the stand-ins keep their state. */
export const restartApp = async (page: Page) => {
  await page.evaluate(() => window.preview.sqlDriver.saveFiles());
  await page.goto('/');
  await waitForPreview(page);
};

/** Waits for the share sheet, and returns the file that it received last. */
export const readSharedFile = async (page: Page) => {
  await page.waitForFunction(() => window.preview.shareSheet.sharedFiles.getValue().length > 0);
  const { bytes, ...file } = await page.evaluate(
    () => window.preview.shareSheet.sharedFiles.getValue().slice(-1)[0],
  );
  return { ...file, bytes: new Uint8Array(bytes) };
};
