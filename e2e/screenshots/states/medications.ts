import type { Page } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '../../../src/domain/dates';
import {
  advanceTime,
  expectText,
  fillField,
  openTab,
  pickValue,
  pressButton,
  setOnline,
  setTimezone,
} from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const openList = async (page: Page) => {
  await openTab(page, 'Medications');
  await expectText(page, /^Scheduled$|No medications yet/);
};

const openNewForm = async (page: Page) => {
  await openList(page);
  await pressButton(page, 'Add medication');
  await expectText(page, 'Add a time');
};

const openForm = async (page: Page, name = /^Lamotrigine/) => {
  await openList(page);
  await pressButton(page, name);
  await expectText(page, 'Archive medication');
};

const openSteps = async (page: Page, name?: RegExp) => {
  await openForm(page, name);
  await pressButton(page, /^Dose steps/);
  await expectText(page, 'Add a step');
};

const setExpiryDate = async (page: Page, date: string) => {
  await openForm(page, /^Midazolam/);
  await pressButton(page, /^Supply and expiry/);
  await pickValue(page, 'Expiry date', date);
  await pressButton(page, 'Save');
  await expectText(page, 'Midazolam saved');
};

const failPlanReads = (page: Page) =>
  page.evaluate(() => window.preview.sqlDriver.failStatements(/from "schedule_stops"/));

export const STATES: ScreenState[] = [
  { name: 'medications-empty', sample: 'empty', open: openList },
  { name: 'medications', sample: 'typical', open: openList },
  { name: 'medications-long', sample: 'long', open: openList },
  {
    name: 'medications-expired',
    sample: 'typical',
    open: page => setExpiryDate(page, '2027-01-04'),
  },
  {
    name: 'medications-offline',
    sample: 'typical',
    open: async page => {
      await openList(page);
      await setOnline(page, false);
      await expectText(page, 'Offline');
    },
  },
  {
    name: 'medications-load-error',
    sample: 'typical',
    open: async page => {
      await openList(page);
      await failPlanReads(page);
      await advanceTime(page, DAY_MS);
      await expectText(page, 'This didn’t load');
    },
  },
  { name: 'medication-edit-long', sample: 'long', open: page => openForm(page) },
  {
    name: 'medication-save-error',
    sample: 'typical',
    open: async page => {
      await openForm(page);
      await failPlanReads(page);
      await fillField(page, 'Amount 1', '150');
      await pressButton(page, 'Save');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'medications-archived',
    sample: 'typical',
    open: async page => {
      await openForm(page);
      await pressButton(page, 'Archive medication');
      await pressButton(page, 'Archive');
      await pressButton(page, /^Archived/);
      await expectText(page, 'Restore');
    },
  },
  {
    name: 'medication-add',
    sample: 'empty',
    open: async page => {
      await openNewForm(page);
      await fillField(page, 'Name', 'La');
      await fillField(page, 'Strength', '100');
      await pressButton(page, 'Add a time');
      await expectText(page, /^First dose/);
    },
  },
  {
    name: 'medication-add-errors',
    sample: 'empty',
    open: async page => {
      await openNewForm(page);
      await fillField(page, 'Amount 1', '1,000');
      await page.getByRole('radio', { name: 'Some days' }).click();
      await pressButton(page, 'Save');
      await expectText(page, /^Not saved yet/);
    },
  },
  {
    name: 'medication-edit-expanded',
    sample: 'typical',
    open: async page => {
      await openForm(page, /^Levetiracetam/);
      await page.getByRole('radio', { name: 'Interval' }).click();
      await pressButton(page, /^Start and end/);
      await pressButton(page, /^Supply and expiry/);
      await pressButton(page, /^Information link/);
      await fillField(page, 'Web address', 'https://example.com/leaflet');
    },
  },
  { name: 'medication-edit-liquid', sample: 'typical', open: page => openForm(page, /^Midazolam/) },
  {
    name: 'medication-edit-gap',
    sample: 'typical',
    open: async page => {
      await openForm(page);
      await pickValue(page, 'Time 2', '10:00');
      await pressButton(page, 'Save');
      await expectText(page, 'Check the time between doses');
    },
  },
  { name: 'dose-steps', sample: 'typical', open: page => openSteps(page) },
  { name: 'dose-steps-empty', sample: 'typical', open: page => openSteps(page, /^Levetiracetam/) },
  {
    name: 'dose-step-add',
    sample: 'typical',
    open: async page => {
      await openSteps(page);
      await pressButton(page, 'Add a step');
      await expectText(page, 'Save step');
    },
  },
  {
    name: 'dose-history',
    sample: 'typical',
    open: async page => {
      await openForm(page);
      await pressButton(page, 'Dose history');
      await expectText(page, 'Planned');
    },
  },
  {
    name: 'today-travel',
    sample: 'typical',
    open: async page => {
      await expectText(page, /^Time to refill/);
      await setTimezone(page, 'America/New_York');
      await expectText(page, 'Keep London time');
    },
  },
  {
    name: 'today-travel-omitted-dose',
    sample: 'typical',
    open: async page => {
      await expectText(page, /^Time to refill/);
      await advanceTime(page, 10 * HOUR_MS);
      await setTimezone(page, 'Pacific/Auckland');
      await expectText(page, 'Left out');
    },
  },
  {
    name: 'today-expiry',
    sample: 'typical',
    open: async page => {
      await setExpiryDate(page, '2027-01-20');
      await openTab(page, 'Today');
      await expectText(page, 'Time to replace Midazolam');
    },
  },
  {
    name: 'today-dose-change',
    sample: 'typical',
    open: async page => {
      await advanceTime(page, 7.5 * DAY_MS);
      await expectText(page, 'Lamotrigine changes today');
    },
  },
];
