import type { Page } from '@playwright/test';

import {
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildSlot,
  parseLocalTime,
} from '../test/builders';
import { expect, test } from './support/fixtures';
import { expectText, fillField, getVisibleText, pressButton, setTime } from './support/phone';

const medication = buildMedication();
const slot = buildSlot(medication, { startDate: '2027-01-10' });
const plan = { medications: [medication], schedule_slots: [slot] };

const getDoseRows = (page: Page, status: string) =>
  page.getByRole('button', { name: new RegExp(`^Lamotrigine.*100 mg.*${status}$`) });

test('History is empty for a new account', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await pressButton(page, 'History');

  await expectText(page, 'Nothing in January 2027');
});

test('an untouched dose shows as missed after 3 hours', async ({ account, openPhone }) => {
  await account.pushRecords(plan);
  const page = await openPhone({ account, now: parseLocalTime('2027-01-10 10:00') });
  await pressButton(page, 'History');
  await expect(getDoseRows(page, 'Due')).toBeVisible();

  await setTime(page, parseLocalTime('2027-01-10 11:01'));

  await expect(getDoseRows(page, 'Missed')).toBeVisible();
});

test('a dose that two phones marked taken shows twice', async ({ account, openPhone }) => {
  const dose_logs = ['Pixel', 'iPhone'].map(deviceLabel =>
    buildDoseLog(slot, '2027-01-10', { deviceLabel }),
  );
  await account.pushRecords({ ...plan, dose_logs });
  const page = await openPhone({ account });

  await pressButton(page, 'History');

  await expectText(page, 'Marked taken 2 times · This one on Pixel');
  await expectText(page, 'Marked taken 2 times · This one on iPhone');
});

test('a cluster shows with its rule, count and details', async ({ account, openPhone }) => {
  const event = buildEvent({ seizureCount: 3, isDuringSleep: true, hasInjury: true });
  await account.pushRecords({ events: [event] });
  const page = await openPhone({ account });

  await pressButton(page, 'History');

  await expectText(page, 'A cluster is 3 or more seizures within 24 hours.');
  await expect(
    page.getByRole('button', { name: /^3 seizures.*During sleep.*Injury.*Cluster/ }),
  ).toBeVisible();
});

test('a filter hides the other kinds of entry', async ({ account, openPhone }) => {
  await account.pushRecords({ ...plan, events: [buildEvent({ kind: 'aura' })] });
  const page = await openPhone({ account });
  await pressButton(page, 'History');
  await expect(getDoseRows(page, 'Missed')).toBeVisible();

  await page.getByRole('radio', { name: 'Auras' }).click();

  await expect(getDoseRows(page, 'Missed')).toBeHidden();
  await expect(page.getByRole('button', { name: /^Aura/ })).toBeVisible();
});

test('the month picker reaches an entry from years ago', async ({ account, openPhone }) => {
  await account.pushRecords({ events: [buildEvent({ startedAt: '2018-03-14T09:00:00.000Z' })] });
  const page = await openPhone({ account });
  await pressButton(page, 'History');

  await pressButton(page, /choose a month/);
  await page.getByRole('combobox', { name: 'Year' }).selectOption('2018');
  await pressButton(page, 'March 2018');

  await expectText(page, '14 March 2018');
});

test('search opens an old event by its notes', async ({ account, openPhone }) => {
  const notes = 'Началось за ужином';
  await account.pushRecords({
    events: [buildEvent({ startedAt: '2018-03-14T09:00:00.000Z', notes })],
  });
  const page = await openPhone({ account });
  await pressButton(page, 'History');

  await pressButton(page, 'Search notes');
  await fillField(page, 'Search notes', 'УЖИНОМ');
  await getVisibleText(page, notes).click();

  await expect(page.getByRole('textbox', { name: 'Notes', exact: true })).toHaveValue(notes);
});

test('a selected day takes a check-in', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await pressButton(page, 'History');

  await pressButton(page, /^Monday 4 January/);
  await pressButton(page, 'Add a check-in');
  await fillField(page, 'Hours of sleep', '7,5');
  await pressButton(page, 'Save');

  await expectText(page, '7.5 h of sleep');
  await expect
    .poll(() => account.pullRecords('check_ins'))
    .toMatchObject([{ date: '2027-01-04', sleepHours: 7.5 }]);
});

test('a missed dose is corrected to taken from its row', async ({ account, openPhone }) => {
  await account.pushRecords(plan);
  const page = await openPhone({ account });
  await pressButton(page, 'History');

  await getDoseRows(page, 'Missed').click();
  await page.getByRole('radio', { name: 'Taken', exact: true }).click();
  await pressButton(page, 'Save');

  await expect(getDoseRows(page, 'Taken')).toBeVisible();
});

test('Undo restores an event that was deleted from its row', async ({ account, openPhone }) => {
  await account.pushRecords({ events: [buildEvent({ notes: 'At work' })] });
  const page = await openPhone({ account });
  await pressButton(page, 'History');
  await pressButton(page, /^Seizure.*At work/);
  await pressButton(page, 'Delete event');
  await expectText(page, 'Nothing in January 2027');

  await pressButton(page, 'Undo');

  await expectText(page, 'At work');
});
