import type { Page } from '@playwright/test';

import type { SampleName } from '../../../dev/demo/sampleDiaries';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import {
  advanceTime,
  expectText,
  fillField,
  openTab,
  pickValue,
  pressButton,
} from '../../support/phone';
import type { ScreenState } from '../ScreenState';

const openLogEvent = async (page: Page) => {
  await pressButton(page, 'Log a seizure');
  await expectText(page, 'None given');
};

const openTimer = async (page: Page, elapsedMs = 102_000) => {
  await pressButton(page, 'Timer');
  await expectText(page, 'Seizure stopped');
  await advanceTime(page, elapsedMs);
};

const createTimerDialogState = (
  name: string,
  buttonName: string,
  expectedText: string,
  elapsedMs?: number,
): ScreenState => ({
  name,
  sample: 'typical',
  open: async page => {
    await openTimer(page, elapsedMs);
    await pressButton(page, buttonName);
    await expectText(page, expectedText);
    await page.getByRole('dialog').getByRole('button').first().click({ trial: true });
  },
});

const SAMPLES: SampleName[] = ['empty', 'typical', 'long'];

export const STATES: ScreenState[] = [
  ...SAMPLES.map(sample => ({
    name: `seizure-timer-${sample}`,
    sample,
    open: (page: Page) => openTimer(page),
  })),
  {
    name: 'today-log-another',
    sample: 'typical',
    open: async page => {
      await openLogEvent(page);
      await page.getByRole('combobox', { name: 'Seizure type' }).selectOption('focal_impaired');
      await pressButton(page, 'Save');
      await advanceTime(page, MINUTE_MS);
      await pressButton(page, /^Log another focal/);
      await expectText(page, 'seizures logged today');
    },
  },
  { name: 'log-event', sample: 'typical', open: openLogEvent },
  {
    name: 'log-event-first',
    sample: 'empty',
    open: async page => {
      await openLogEvent(page);
      await pressButton(page, /^Emergency medication/);
    },
  },
  {
    name: 'log-event-errors',
    sample: 'typical',
    open: async page => {
      await openLogEvent(page);
      await fillField(page, 'Duration, minutes', '1.5');
      await expectText(page, 'Enter whole minutes');
      await pickValue(page, 'Started, time', '21:00');
      await pressButton(page, /^Emergency medication/);
      await page.getByRole('radio', { name: 'Midazolam' }).click();
      await fillField(page, 'Amount given', '');
      await pressButton(page, /^More details/);
      await pressButton(page, 'Save');
      await expectText(page, 'Not saved yet');
    },
  },
  {
    name: 'log-event-side-effect',
    sample: 'typical',
    open: async page => {
      await openLogEvent(page);
      await page.getByRole('radio', { name: 'Side effect' }).click();
      await page.getByRole('checkbox', { name: 'Rash' }).click();
    },
  },
  {
    name: 'log-event-edit',
    sample: 'long',
    open: async page => {
      await page
        .getByRole('button', { name: /^[\w -]+ seizure \d/ })
        .first()
        .click();
      await expectText(page, 'Delete event');
    },
  },
  {
    name: 'seizure-timer-alert',
    sample: 'typical',
    open: async page => {
      await openTimer(page, 305_000);
      await pressButton(page, /^Given now/);
      await expectText(page, 'Recorded');
    },
  },
  createTimerDialogState('seizure-timer-call', 'Call for help', 'Call emergency services if'),
  createTimerDialogState('seizure-timer-plan', 'Action plan', 'More first aid'),
  createTimerDialogState('seizure-timer-discard', 'Discard', 'Discard this timer?'),
  createTimerDialogState(
    'seizure-timer-left-running',
    'Seizure stopped',
    'How long did it last?',
    3 * HOUR_MS,
  ),
  {
    name: 'recovery',
    sample: 'typical',
    open: async page => {
      await page.evaluate(() => {
        window.preview.deviceInfo.setKeepAwake = () => {
          throw new Error('setKeepAwake failed');
        };
      });
      await pressButton(page, 'Timer');
      await pressButton(page, 'Log a seizure now');
      await expectText(page, 'Seizure logged at');
    },
  },
  {
    name: 'action-plan',
    sample: 'typical',
    open: async page => {
      await openTab(page, 'Profile');
      await pressButton(page, /^Seizure action plan/);
      await expectText(page, 'Who to call');
    },
  },
];
