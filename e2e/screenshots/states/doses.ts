import type { Page } from '@playwright/test';

import { HOUR_MS } from '../../../src/domain/dates';
import { pressDoseButton } from '../../support/doses';
import { advanceTime, expectText, fillField, openTab, pressButton } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const takeDose = async (page: Page) => {
  await pressDoseButton(page, /^Taken: Levetiracetam/);
  await expectText(page, '3 of 4 taken');
};

const missDose = async (page: Page) => {
  await openTab(page, 'Profile');
  await advanceTime(page, 3.5 * HOUR_MS);
  await openTab(page, 'Today');
  await expectText(page, 'Took it?');
};

const openEveningDose = async (page: Page) => {
  await pressButton(page, /^Levetiracetam.*750 mg · 20:00/);
  await expectText(page, /^(Taken|Missed) at$/);
};

const openEmergencyForm = async (page: Page) => {
  await pressButton(page, /^Log another dose/);
  await page.getByRole('dialog').getByRole('button', { name: 'Midazolam' }).click();
  await expectText(page, 'Taken at');
};

const openReminderSettings = async (page: Page) => {
  await openTab(page, 'Profile');
  await pressButton(page, /^Reminders/);
  await expectText(page, 'Follow-up reminder');
};

export const STATES: ScreenState[] = [
  {
    name: 'today-doses-answered',
    sample: 'typical',
    open: async page => {
      await takeDose(page);
      await pressDoseButton(page, /^Snooze 15 min: Lamotrigine/);
      await pressDoseButton(page, /^Morning doses/);
      await expectText(page, '500 mg · 08:00');
    },
  },
  { name: 'today-doses-long', sample: 'long', open: takeDose },
  { name: 'today-doses-missed', sample: 'typical', open: missDose },
  {
    name: 'today-doses-last-night',
    sample: 'typical',
    open: async page => {
      await openTab(page, 'Profile');
      await advanceTime(page, 12 * HOUR_MS);
      await openTab(page, 'Today');
      await expectText(page, '750 mg · Yesterday, 20:00');
    },
  },
  {
    name: 'today-reminders-denied',
    sample: 'empty',
    open: async page => {
      await page.evaluate(() => window.preview.notifier.setPermission('denied'));
      await expectText(page, 'Reminders are off');
    },
  },
  {
    name: 'dose-feeling-sheet',
    sample: 'typical',
    open: async page => {
      await takeDose(page);
      await pressDoseButton(page, /^How do you feel/);
      await page.getByRole('radio', { name: 'Feeling: Good' }).click();
    },
  },
  {
    name: 'dose-taken',
    sample: 'typical',
    open: async page => {
      await takeDose(page);
      await openEveningDose(page);
    },
  },
  {
    name: 'dose-missed',
    sample: 'long',
    open: async page => {
      await missDose(page);
      await openEveningDose(page);
    },
  },
  {
    name: 'dose-missed-correction',
    sample: 'typical',
    open: async page => {
      await missDose(page);
      await openEveningDose(page);
      await page.getByRole('radio', { name: 'Taken' }).click();
      await expectText(page, 'I took it just now');
    },
  },
  { name: 'dose-emergency', sample: 'typical', open: openEmergencyForm },
  {
    name: 'dose-emergency-error',
    sample: 'typical',
    open: async page => {
      await openEmergencyForm(page);
      await fillField(page, 'Amount', '1,000');
      await pressButton(page, 'Save');
      await expectText(page, 'can be read two ways');
    },
  },
  { name: 'reminder-settings', sample: 'typical', open: openReminderSettings },
  {
    name: 'reminder-settings-inexact',
    sample: 'typical',
    open: async page => {
      await openReminderSettings(page);
      await page.evaluate(() => window.preview.notifier.setExactAlarmsAllowed(false));
      await expectText(page, 'Reminders may arrive late');
    },
  },
];
