import { strFromU8, unzipSync } from 'fflate';
import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import {
  expectToday,
  openProfileRow,
  openSignInLink,
  pressDialogButton,
  requestCode,
  signIn,
} from './support/account';
import { createAccount, createEmailAddress, expect, test } from './support/fixtures';
import {
  expectText,
  fillField,
  openTab,
  pickValue,
  pressButton,
  readSharedFile,
  setOnline,
} from './support/phone';
import { STACK_ENVIRONMENT } from './support/stack';

const countStoredFeedback = (message: string) =>
  execSync('poetry -C server run python -m dev flask feedback list', {
    env: { ...process.env, ...STACK_ENVIRONMENT },
    encoding: 'utf8',
  }).split(message).length - 1;

test('stores feedback and confirms it', async ({ account, openPhone }) => {
  const message = `The reminders are just right ${randomUUID()}`;
  const page = await openPhone({ account });

  await openProfileRow(page, 'Give Feedback');
  await fillField(page, 'Message', message);
  await page.getByRole('radio', { name: 'Very good' }).click();
  await pressButton(page, 'Send feedback');

  await expectText(page, 'Your message has been sent.');
  expect(countStoredFeedback(message)).toBe(1);
});

test('sends feedback written offline once online', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await setOnline(page, false);
  await openProfileRow(page, 'Give Feedback');
  await fillField(page, 'Message', 'Written on a train');
  await pressButton(page, 'Send feedback');
  await expectText(page, 'Your message is saved');

  await setOnline(page, true);

  await expectText(page, 'Your message has been sent.');
});

test('syncs the personal details', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await openProfileRow(page, 'Personal details');
  await pickValue(page, 'Date of birth (optional)', '1991-04-23');
  await fillField(page, 'Phone number (optional)', '+44 7700 900123');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('profiles'))
    .toMatchObject([{ displayName: 'Sam', dateOfBirth: '1991-04-23', phone: '+44 7700 900123' }]);
});

test('keeps another phone’s edit of an untouched detail', async ({ account, openPhone }) => {
  const [page, otherPage] = [await openPhone({ account }), await openPhone({ account })];
  await openProfileRow(page, 'Personal details');
  await fillField(page, 'Name', 'Samira');
  await openProfileRow(otherPage, 'Personal details');
  await fillField(otherPage, 'Diagnosis (optional)', 'Focal epilepsy');
  await pressButton(otherPage, 'Save');
  await expect(page.getByRole('textbox', { name: 'Diagnosis' })).toHaveValue('Focal epilepsy');

  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('profiles'))
    .toMatchObject([{ displayName: 'Samira', diagnosis: 'Focal epilepsy' }]);
});

test('changes the email address on every phone', async ({ account, openPhone }) => {
  const email = createEmailAddress();
  const [page, otherPage] = [await openPhone({ account }), await openPhone({ account })];

  await openProfileRow(page, 'Change email');
  await fillField(page, 'New email', email);
  await openSignInLink(page, email, await requestCode(page, email));

  await expectText(page, `Your email is now ${email}`);
  await openTab(otherPage, 'Profile');
  await expectText(otherPage, email);
});

test('refuses an email address that another account uses', async ({ account, openPhone }) => {
  const { email } = await createAccount();
  const page = await openPhone({ account });

  await openProfileRow(page, 'Change email');
  await fillField(page, 'New email', email);
  await fillField(page, 'Code', await requestCode(page, email));

  await expectText(page, 'Another Evenwave account already uses that email address.');
});

test('changes the password and stays signed in', async ({ account, openPhone }) => {
  const password = 'a brand new password';
  const page = await openPhone({ account });

  await openProfileRow(page, 'Change password');
  await fillField(page, 'New password', password);
  await fillField(page, 'Code', await requestCode(page, account.email));
  await expectText(page, 'Password changed');
  await openProfileRow(page, 'Signed-in devices');
  await expectText(page, 'Only this phone is signed in');
  const otherPage = await openPhone();
  await signIn(otherPage, { ...account, password });

  await expectToday(otherPage);
});

test('signs out another phone by its name', async ({ account, openPhone }) => {
  const [page, otherPage] = [await openPhone({ account }), await openPhone({ account })];
  await openProfileRow(otherPage, 'Phone name');
  await fillField(otherPage, 'Name', 'Dad’s phone');
  await Promise.all([
    otherPage.waitForResponse('**/sessions/current'),
    pressButton(otherPage, 'Save'),
  ]);
  await setOnline(otherPage, false);

  await openProfileRow(page, 'Signed-in devices');
  await pressButton(page, 'Sign out Dad’s phone');
  await pressDialogButton(page, 'Sign out');
  await expectText(page, 'Dad’s phone was signed out');
  await setOnline(otherPage, true);

  await expectText(otherPage, 'Please sign in again');
});

test('exports a change that had not synced', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await page.evaluate(() => window.preview.serverMode.setValue('failing'));
  await openProfileRow(page, 'Personal details');
  await fillField(page, 'Name', 'Samira');
  await pressButton(page, 'Save');
  await openProfileRow(page, 'Export your data');
  await pressButton(page, 'Create export');
  await expectText(page, 'Your latest entries didn’t sync');

  await page.evaluate(() => window.preview.serverMode.setValue('working'));
  await pressButton(page, 'Try again');

  const { bytes } = await readSharedFile(page);
  expect(strFromU8(unzipSync(bytes)['profiles.csv'])).toContain('Samira');
});

test('deletes the export from the phone when its screen closes', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await openProfileRow(page, 'Export your data');
  await pressButton(page, 'Create export');
  await readSharedFile(page);

  await pressButton(page, 'Back');

  await expect.poll(() => page.evaluate(() => window.preview.fileStore.files.size)).toBe(0);
});

test('erases a deleted account from the server and every phone', async ({ account, openPhone }) => {
  const [page, otherPage] = [await openPhone({ account }), await openPhone({ account })];
  await setOnline(otherPage, false);

  await openProfileRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressDialogButton(page, 'Delete everything');
  await expectText(page, 'Your account has been deleted');
  await setOnline(otherPage, true);

  await expect(account.pullRecords('profiles')).rejects.toThrow('401');
  for (const phone of [page, otherPage]) {
    await expectText(phone, 'Your account has been deleted');
    expect(await phone.evaluate(() => window.preview.sqlDriver.files.size)).toBe(0);
  }
});
