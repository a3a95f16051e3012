import type { Page } from '@playwright/test';

import type { Credentials, ServerAccount } from '../dev/scripts/serverClient';
import { HOUR_MS } from '../src/domain/dates';
import { buildPlan } from '../test/builders';
import { expectToday, openProfileRow } from './support/account';
import { createAccount, expect, test } from './support/fixtures';
import {
  expectText,
  fillField,
  getVisibleText,
  pressButton,
  restartApp,
  setOnline,
} from './support/phone';

const BANNER = 'Offline — changes will sync';
const DOSE_NAME = 'Lamotrigine, 20:30';

const logSeizure = async (page: Page, notes: string) => {
  await pressButton(page, 'Log a seizure');
  await fillField(page, 'Notes', notes);
  await pressButton(page, 'Save');
  await expectText(page, 'Last seizure logged today');
};

const pullNotes = async (account: ServerAccount) =>
  (await account.pullRecords('events')).map(event => event.notes);

const getDoseButton = (page: Page, label: string) =>
  page.getByRole('button', { name: `${label}: ${DOSE_NAME}` });

const countTodayReminders = (page: Page) =>
  page.evaluate(
    () =>
      window.preview.notifier.state
        .getValue()
        .scheduled.filter(({ content }) => content.data.doseKeys?.endsWith('2027-01-10')).length,
  );

const expectDoseTaken = async (page: Page) => {
  await expectText(page, '1 of 1 taken');
  await expect.poll(() => countTodayReminders(page)).toBe(0);
};

/** Two phones on an account whose one dose is due in half an hour. */
const openCaregiverPhones = async (account: ServerAccount, openPhone) => {
  const { medications, slots } = buildPlan({ timeOfDay: '20:30', startDate: '2027-01-10' });
  await account.pushRecords({ medications, schedule_slots: slots });
  const phones: Page[] = [await openPhone({ account }), await openPhone({ account })];
  for (const phone of phones) {
    await expect.poll(() => countTodayReminders(phone)).toBeGreaterThan(0);
  }
  return phones;
};

const signIn = async (page: Page, { email, password }: Credentials) => {
  await page.evaluate(credentials => window.preview.signIn(credentials), { email, password });
  await expectToday(page);
};

test('an event logged offline shows with the banner, and syncs on reconnection', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await expectText(page, 'Add your first medication');
  await setOnline(page, false);

  await logSeizure(page, 'On the plane');
  await restartApp(page);

  await expectText(page, 'Last seizure logged today');
  await expectText(page, BANNER);
  expect(await pullNotes(account)).toEqual([]);

  await setOnline(page, true);

  await expect.poll(() => pullNotes(account)).toEqual(['On the plane']);
  await expect(page.getByText(BANNER)).toBeHidden();
  await expectText(await openPhone({ account }), 'Last seizure logged today');
});

test('the queue is retried while the server is unreachable', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await expectText(page, 'Add your first medication');
  await page.route('**/api/sync**', route => route.abort());
  await logSeizure(page, 'During an outage');
  await expectText(page, BANNER);
  await openProfileRow(page, '^Sync.*1 change waiting');

  await page.unrouteAll();

  await expectText(page, 'Up to date');
  expect(await pullNotes(account)).toEqual(['During an outage']);
});

test('a dose taken on one phone shows live on the other and cancels its reminder', async ({
  account,
  openPhone,
}) => {
  const [first, second] = await openCaregiverPhones(account, openPhone);
  // Without the minute's tick, only a live update can start a sync.
  await second.evaluate(() => Object.assign(window.preview.clock, { tick: () => undefined }));

  await getDoseButton(first, 'Taken').click();

  await expectDoseTaken(second);
});

for (const offlineAnswer of ['Skipped', 'Snooze 15 min']) {
  test(`a taken dose stays taken after “${offlineAnswer}” on an offline phone`, async ({
    account,
    openPhone,
  }) => {
    const [first, second] = await openCaregiverPhones(account, openPhone);
    await setOnline(second, false);
    await getDoseButton(first, 'Taken').click();
    await getDoseButton(second, offlineAnswer).click();

    await setOnline(second, true);

    await expect.poll(() => account.pullRecords('dose_logs')).toHaveLength(2);
    await expectDoseTaken(second);
    await expectDoseTaken(first);
  });
}

test('a phone whose socket is down catches up when it resumes', async ({ account, openPhone }) => {
  const [first, second] = await openCaregiverPhones(account, openPhone);
  await second.routeWebSocket(/socket\.io/, socket => socket.close());
  await restartApp(second);
  await expectText(second, '0 of 1 taken');
  await getDoseButton(first, 'Taken').click();
  await expect.poll(() => account.pullRecords('dose_logs')).toHaveLength(1);

  await second.evaluate(() => window.preview.clock.tick());

  await expectDoseTaken(second);
});

test('a phone says how old its doses are only while it is out of touch', async ({
  account,
  openPhone,
}) => {
  const [, second] = await openCaregiverPhones(account, openPhone);

  await setOnline(second, false);
  await expectText(second, /Last updated: Today, 20:0\d/);
  await setOnline(second, true);

  await expect(second.getByText('Last updated')).toBeHidden();
});

test('a 401 keeps unsynced data, and another account sees and uploads none of it', async ({
  account,
  openPhone,
}) => {
  const otherAccount = await createAccount();
  const page = await openPhone({ account });
  await expectText(page, 'Add your first medication');
  await setOnline(page, false);
  await logSeizure(page, 'Private');
  const headers = { Authorization: `Bearer ${account.token}` };
  const { sessions } = await (await page.request.get('/api/sessions', { headers })).json();
  const { id } = sessions.find(session => !session.isCurrent);
  await page.request.delete(`/api/sessions/${id}`, { headers });

  await setOnline(page, true);
  await expectText(page, 'Please sign in again');
  await signIn(page, otherAccount);
  await expectText(page, 'No seizures logged yet');
  await logSeizure(page, 'Someone else');

  await expect.poll(() => pullNotes(otherAccount)).toEqual(['Someone else']);
  expect(await pullNotes(account)).toEqual([]);

  await signIn(page, account);

  await expect.poll(() => pullNotes(account)).toEqual(['Private']);
});

test('a rejected event shows the server’s message and can be corrected', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await page.route('**/api/sync/events', route =>
    route.continue({ postData: route.request().postData()?.replace('Draft', 'x'.repeat(2001)) }),
  );
  await logSeizure(page, 'Draft');

  await pressButton(page, 'Review');
  await pressButton(page, /Notes: Use at most 2,000 characters/);
  await fillField(page, 'Notes', 'Corrected');
  await pressButton(page, 'Save');

  await expectText(page, 'Up to date');
  expect(await pullNotes(account)).toEqual(['Corrected']);
});

test('a wrong clock gets a notice that stays dismissed', async ({ account, openPhone }) => {
  const page = await openPhone({ account, now: Date.now() + 3 * HOUR_MS });
  await expectText(page, 'about 3 hours ahead');

  await pressButton(page, 'Dismiss');
  await expect(page.getByText('about 3 hours ahead')).toBeHidden();
  await restartApp(page);
  await logSeizure(page, 'After the restart');

  await expect.poll(() => pullNotes(account)).toHaveLength(1);
  await expect(getVisibleText(page, 'about 3 hours ahead')).toBeHidden();
});
