import type { Page } from '@playwright/test';

import { openProfileRow } from './account';
import { pressButton } from './phone';

export const chooseImportFile = async (page: Page, name: string, contents: string | Uint8Array) => {
  await openProfileRow(page, 'Import a diary');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(contents) });
};
