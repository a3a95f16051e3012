import type { Page } from '@playwright/test';

import { generateDiary } from '../../../dev/demo/generateDiary';
import { TIMEZONE, USER_ID } from '../../../test/builders';
import { openProfileRow } from '../../support/account';
import { chooseImportFile } from '../../support/importing';
import { DEFAULT_TIME, expectText, pressButton } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const UNTIDY_FILE = `My seizure diary
Date;Time;Type;Length;Notes
01/11/2026;7:05 am;Absence;10;
04/11/2026;;Grand mal;1:30;At home
05/11/2026;19:30;Funny turn;45;
06/11/2026;08:00;Took tablets;;
07/11/2026;teatime;Absence;5;`;

const EXPORT_FILE = JSON.stringify({
  format: 'evenwave-export',
  version: 1,
  exportedAt: new Date(DEFAULT_TIME).toISOString(),
  records: generateDiary({
    userId: USER_ID,
    email: '',
    now: DEFAULT_TIME,
    timezone: TIMEZONE,
    dayCount: 90,
  }),
});

const openColumns = async (page: Page) => {
  await chooseImportFile(page, 'diary.csv', UNTIDY_FILE);
  await expectText(page, 'Check the columns');
};

const openValues = async (page: Page) => {
  await openColumns(page);
  await pressButton(page, 'Continue');
  await expectText(page, 'How to read it');
};

const openPreview = async (page: Page) => {
  await openValues(page);
  await page.getByRole('radio', { name: '1 November 2026' }).click();
  await page.getByRole('radio', { name: '10 s' }).click();
  await pressButton(page, 'Leave them out');
  await pressButton(page, 'Continue');
  await expectText(page, 'First entries');
};

export const STATES: ScreenState[] = [
  { name: 'import-start', sample: 'empty', open: page => openProfileRow(page, 'Import a diary') },
  {
    name: 'import-refused',
    sample: 'empty',
    open: async page => {
      await chooseImportFile(page, 'diary.csv', 'Date,Notes\n2026-11-01,"open');
      await expectText(page, 'can’t be imported');
    },
  },
  { name: 'import-columns', sample: 'empty', open: openColumns },
  { name: 'import-values', sample: 'empty', open: openValues },
  { name: 'import-preview', sample: 'empty', open: openPreview },
  {
    name: 'import-done',
    sample: 'empty',
    open: async page => {
      await openPreview(page);
      await pressButton(page, 'Import 2 entries');
      await expectText(page, 'Import complete');
    },
  },
  {
    name: 'import-restore',
    sample: 'empty',
    open: async page => {
      await chooseImportFile(page, 'evenwave-export.json', EXPORT_FILE);
      await expectText(page, 'Dose records');
    },
  },
];
