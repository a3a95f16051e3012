import type { Page } from '@playwright/test';

import { expectText, fillField, pressButton } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const openHistory = async (page: Page) => {
  await pressButton(page, 'History');
  await expectText(page, 'January 2027');
};

const searchNotes = async (page: Page, searchText: string, expectedText: string | RegExp) => {
  await openHistory(page);
  await pressButton(page, 'Search notes');
  await fillField(page, 'Search notes', searchText);
  await expectText(page, expectedText);
};

const openCheckIn = async (page: Page) => {
  await pressButton(page, /^How was your day/);
  await expectText(page, 'Hours of sleep');
};

export const STATES: ScreenState[] = [
  { name: 'history-empty', sample: 'empty', open: openHistory },
  { name: 'history-typical', sample: 'typical', open: openHistory },
  { name: 'history-long', sample: 'long', open: openHistory },
  { name: 'history-heavy', sample: 'heavy', open: openHistory },
  {
    name: 'history-selected-day',
    sample: 'empty',
    open: async page => {
      await openHistory(page);
      await pressButton(page, /^Monday 4 January/);
      await expectText(page, 'Add an event');
    },
  },
  {
    name: 'history-month-picker',
    sample: 'typical',
    open: async page => {
      await openHistory(page);
      await pressButton(page, /choose a month/);
      await expectText(page, 'Go to a month');
    },
  },
  {
    name: 'history-load-error',
    sample: 'empty',
    open: async page => {
      await openHistory(page);
      await page.evaluate(() => window.preview.sqlDriver.failStatements(/from "check_ins"/));
      await pressButton(page, 'Previous month');
      await expectText(page, 'This didn’t load');
    },
  },
  {
    name: 'history-search',
    sample: 'long',
    open: page => searchNotes(page, 'łukasz', /entries found/),
  },
  {
    name: 'history-search-no-results',
    sample: 'empty',
    open: page => searchNotes(page, 'coffee', 'No notes found'),
  },
  { name: 'check-in-new', sample: 'empty', open: openCheckIn },
  {
    name: 'check-in-invalid',
    sample: 'empty',
    open: async page => {
      await page.getByRole('radio', { name: 'Mood: Good', exact: true }).click();
      await fillField(page, 'Hours of sleep', '25');
      await pressButton(page, 'Save');
      await expectText(page, 'Enter hours from 0 to 24');
    },
  },
];
