import type { Page } from '@playwright/test';

import { buildDoseLog, buildMedication, buildSlot, parseLocalTime } from '../test/builders';
import { expect, test } from './support/fixtures';
import {
  expectText,
  fillField,
  getVisibleText,
  openTab,
  pickValue,
  pressButton,
  restartApp,
  setTime,
  setTimezone,
} from './support/phone';

const TRAVEL_TITLE = 'You’re in a different time zone';

const openNewMedication = async (page: Page, name: string, strength: string) => {
  await openTab(page, 'Medications');
  await pressButton(page, 'Add medication');
  await fillField(page, 'Name', name);
  await fillField(page, 'Strength', strength);
};

/** Lamotrigine at 08:00 and 20:00 from 10 January, with both of that day's doses taken. */
const buildRecords = (fields = {}) => {
  const medication = buildMedication(fields);
  const slots = ['08:00', '20:00'].map(timeOfDay =>
    buildSlot(medication, { timeOfDay, startDate: '2027-01-10' }),
  );
  return {
    medications: [medication],
    schedule_slots: slots,
    dose_logs: slots.map(slot => buildDoseLog(slot, '2027-01-10')),
  };
};

test('adds a medication that reaches a second phone with its fractional amount', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });

  await openNewMedication(page, 'Leve', '500');
  await pressButton(page, 'Levetiracetam');
  await pressButton(page, 'Add a time');
  await fillField(page, 'Amount 2', '1000,5');
  await expectText(page, 'First dose today at 20:00');
  await pressButton(page, 'Save');

  await expectText(page, '500 mg at 08:00 · 1000.5 mg at 20:00');
  const secondPage = await openPhone({ account });
  await openTab(secondPage, 'Medications');
  await expectText(secondPage, '500 mg at 08:00 · 1000.5 mg at 20:00');
});

test('archives and restores a medication', async ({ account, openPhone }) => {
  await account.pushRecords(buildRecords());
  const page = await openPhone({ account });
  await openTab(page, 'Medications');

  await pressButton(page, /^Lamotrigine/);
  await pressButton(page, 'Archive medication');
  await pressButton(page, 'Archive');
  await pressButton(page, /^Archived/);
  await pressButton(page, 'Restore Lamotrigine');
  await pressButton(page, 'Back to Medications');

  await expectText(page, '100 mg at 08:00 and 20:00');
});

test('follows a titration from its first step to its stop', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: parseLocalTime('2027-01-10 07:00') });
  await openNewMedication(page, 'Lamotrigine', '25');

  await pressButton(page, /^Save and plan dose steps/);
  await pressButton(page, 'Add a step');
  await fillField(page, 'Amount 1', '50');
  await pressButton(page, 'Save step');
  await pressButton(page, 'Add a step');
  await page.getByRole('radio', { name: 'Stop' }).click();
  await pickValue(page, 'No doses from', '2027-01-31');
  await pressButton(page, 'Save step');
  await expectText(page, 'From 24 Jan, for 1 week');
  await pressButton(page, 'Back');
  await expectText(page, '50 mg from 24 Jan');

  await openTab(page, 'Today');
  await setTime(page, parseLocalTime('2027-01-24 07:00'));
  await expectText(page, 'Today: 50 mg at 08:00');
  await setTime(page, parseLocalTime('2027-01-31 07:00'));
  await expectText(page, 'Lamotrigine stops today');
});

test('removes a planned step', async ({ account, openPhone }) => {
  const records = buildRecords();
  const { seriesId } = records.schedule_slots[0];
  records.schedule_slots.push(
    buildSlot(records.medications[0], { seriesId, startDate: '2027-01-20', doseAmount: 150 }),
  );
  await account.pushRecords(records);
  const page = await openPhone({ account });
  await openTab(page, 'Medications');
  await pressButton(page, /^Lamotrigine/);
  await pressButton(page, /^Dose steps/);

  await pressButton(page, /From 20 Jan/);
  await pressButton(page, 'Remove step');
  await pressButton(page, 'Remove');

  await expectText(page, 'No changes planned');
});

test('switches zone on the travelling phone without asking the one at home', async ({
  account,
  openPhone,
}) => {
  await account.pushRecords(buildRecords());
  const homePage = await openPhone({ account });
  await expectText(homePage, /taken/);
  const page = await openPhone({ account });

  await setTimezone(page, 'America/New_York');
  await expectText(page, '17 h after the last dose');
  await expectText(page, '12 h after the last dose');
  await pressButton(page, 'Switch to New York time');

  await expectText(page, 'Reminders now follow New York time');
  await openTab(homePage, 'Medications');
  await expectText(homePage, 'Times are in New York time');
  await openTab(homePage, 'Today');
  await expect(getVisibleText(homePage, TRAVEL_TITLE)).toHaveCount(0);
});

test('remembers the choice to keep home time', async ({ account, openPhone }) => {
  await account.pushRecords(buildRecords());
  const page = await openPhone({ account });
  await expectText(page, /taken/);
  await setTimezone(page, 'Asia/Tokyo');

  await pressButton(page, 'Keep London time');
  await expect(getVisibleText(page, TRAVEL_TITLE)).toHaveCount(0);
  await restartApp(page);

  await openTab(page, 'Medications');
  await expectText(page, 'Times are in London time');
  await openTab(page, 'Today');
  await expect(getVisibleText(page, TRAVEL_TITLE)).toHaveCount(0);
});

test('asks for a refill until the supply is counted again', async ({ account, openPhone }) => {
  await account.pushRecords(
    buildRecords({ supplyAmount: 1000, supplyCountedAt: '2027-01-10T00:00:00.000Z' }),
  );
  const page = await openPhone({ account });
  await expectText(page, '5 days left');

  await pressButton(page, /^Time to refill Lamotrigine/);
  await fillField(page, 'Tablets or capsules of 100 mg left', '56');
  await pressButton(page, 'Save');

  await openTab(page, 'Medications');
  await expectText(page, '29 days left');
  await openTab(page, 'Today');
  await expect(getVisibleText(page, 'Time to refill')).toHaveCount(0);
});

test('says which dose a switch far to the east leaves out', async ({ account, openPhone }) => {
  await account.pushRecords(buildRecords());
  const page = await openPhone({ account, now: parseLocalTime('2027-01-11 04:00') });
  await expectText(page, /taken/);
  await setTimezone(page, 'Pacific/Auckland');
  await expectText(page, 'Left out: Today, 20:00');

  await pressButton(page, 'Switch to Auckland time');

  await expectText(page, 'Reminders now follow Auckland time');
  await expect(page.getByRole('button', { name: /^Taken: / })).toHaveCount(1);
});

test('shows the zone question on a Today that was scrolled down', async ({
  account,
  openPhone,
}) => {
  await account.pushRecords(buildRecords());
  const page = await openPhone({ account });
  await page.setViewportSize({ width: 390, height: 480 });
  await expectText(page, /taken/);
  await page.getByRole('button', { name: 'Log an event' }).scrollIntoViewIfNeeded();

  await setTimezone(page, 'Asia/Tokyo');

  await expect(getVisibleText(page, TRAVEL_TITLE)).toBeInViewport();
});

test.describe('an emergency medication that expires in 10 days', () => {
  test.beforeEach(({ account }) =>
    account.pushRecords({
      medications: [
        buildMedication({ name: 'Midazolam', category: 'emergency', expiryDate: '2027-01-20' }),
      ],
    }),
  );

  test('shows its expiry date in the list', async ({ account, openPhone }) => {
    const page = await openPhone({ account });

    await openTab(page, 'Medications');

    await expect(page.getByRole('button', { name: /^Midazolam.*Expires 20 Jan/ })).toBeVisible();
  });

  test('is on Today until a later date is entered', async ({ account, openPhone }) => {
    const page = await openPhone({ account });

    await pressButton(page, /^Time to replace Midazolam/);
    await pickValue(page, 'Expiry date', '2028-01-20');
    await pressButton(page, 'Save');

    await expectText(page, 'Midazolam saved');
    await expect(getVisibleText(page, 'Time to replace')).toHaveCount(0);
  });
});
