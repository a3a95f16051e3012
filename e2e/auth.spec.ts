import type { Page } from '@playwright/test';

import { listMail } from '../dev/scripts/serverClient';
import {
  expectToday,
  openProfileRow,
  openSignInLink,
  pressDialogButton,
  requestCode,
  signIn,
  signOut,
  skipOnboarding,
  startSignUp,
} from './support/account';
import { createEmailAddress, expect, test } from './support/fixtures';
import { expectText, fillField, openTab, pressButton, setOnline } from './support/phone';
import { SERVER_URLS } from './support/stack';

const NEW_PASSWORD = 'a brand new password';

const requestMagicLink = async (page: Page, email: string) => {
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  return requestCode(page, email, 'Send me a magic link instead');
};

const startPasswordReset = async (page: Page, email: string) => {
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgotten your password?');
  await fillField(page, 'New password', NEW_PASSWORD);
  return requestCode(page, email);
};

/** Follows the newest mail's link in the browser, and returns the app link on that page. */
const readAppLink = async (page: Page, email: string) => {
  const [mail] = (await listMail(SERVER_URLS, email)).slice(-1);
  const browserPage = await page.context().newPage();
  await browserPage.goto(String(mail.text.match(/http\S+/)));
  return String(await browserPage.locator('a[href^="evenwave:"]').getAttribute('href'));
};

test('signs up with a pasted code and keeps the onboarding details', async ({ openPhone }) => {
  const page = await openPhone();
  const code = await startSignUp(page, { email: createEmailAddress(), password: NEW_PASSWORD });

  await fillField(page, 'Code', `Your Evenwave code is ${code}`);
  await fillField(page, 'Name', 'Alex Morgan');
  await fillField(page, 'Diagnosis (optional)', 'Focal epilepsy');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow notifications');
  await skipOnboarding(page);
  await openTab(page, 'Profile');

  await expect(page.getByRole('button', { name: 'Alex Morgan Focal epilepsy' })).toBeVisible();
});

test('keeps the chosen password when sign-up ends with the link', async ({ openPhone }) => {
  const credentials = { email: `a+${createEmailAddress()}`, password: NEW_PASSWORD };
  const page = await openPhone();
  await startSignUp(page, credentials);

  const appLink = await readAppLink(page, credentials.email);
  await page.evaluate(url => window.preview.links.receiveUrl(url), appLink);
  await skipOnboarding(page);
  await signOut(page);
  await signIn(page, credentials);

  await expectToday(page);
});

test('signs in with a password', async ({ account, openPhone }) => {
  const page = await openPhone();

  await signIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

  await expectToday(page);
});

test('refuses a wrong password and keeps the address', async ({ account, openPhone }) => {
  const page = await openPhone();

  await signIn(page, { ...account, password: 'not the password' });

  await expectText(page, 'That email and password don’t match');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(account.email);
});

test('replaces a code with the one that is sent next', async ({ account, openPhone }) => {
  const page = await openPhone();
  const firstCode = await requestMagicLink(page, account.email);
  const secondCode = await requestCode(page, account.email, 'Send a new code');

  await fillField(page, 'Code', firstCode);
  await expectText(page, 'That code is wrong or has expired');
  await fillField(page, 'Code', secondCode);

  await expectToday(page);
});

test('names the account before a link from elsewhere signs in', async ({ account, openPhone }) => {
  const code = await requestMagicLink(await openPhone(), account.email);
  const page = await openPhone();
  await expectText(page, 'Create an account');

  await openSignInLink(page, account.email, code);
  await expectText(page, account.email);
  await pressButton(page, 'Sign in');

  await expectToday(page);
});

test('sets a password from a link whose reset form is gone', async ({ account, openPhone }) => {
  const code = await startPasswordReset(await openPhone(), account.email);
  const page = await openPhone();
  await expectText(page, 'Create an account');

  await openSignInLink(page, account.email, code);
  await page.getByRole('switch', { name: 'Set a password too' }).click();
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Sign in');
  await signOut(page);
  await signIn(page, { ...account, password: NEW_PASSWORD });

  await expectToday(page);
});

test('ignores a link for another address while a code is awaited', async ({ openPhone }) => {
  const page = await openPhone();
  await startSignUp(page, { email: createEmailAddress(), password: NEW_PASSWORD });

  await openSignInLink(page, 'other@example.com', '12345678');

  await expectText(page, 'That link is for other@example.com');
});

test('makes other phones sign in again after a password reset', async ({ account, openPhone }) => {
  const otherPage = await openPhone({ account });
  await setOnline(otherPage, false);
  const page = await openPhone();

  await fillField(page, 'Code', await startPasswordReset(page, account.email));
  await expectToday(page);
  await setOnline(otherPage, true);
  await expectText(otherPage, 'Please sign in again');
  await pressButton(otherPage, 'Sign in');
  await expect(otherPage.getByRole('textbox', { name: 'Email' })).toHaveValue(account.email);
  await fillField(otherPage, 'Password', NEW_PASSWORD);
  await pressButton(otherPage, 'Sign in');

  await expectToday(otherPage);
});

test('a password reset for an unknown address says that it has no account', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await fillField(page, 'Code', await startPasswordReset(page, createEmailAddress()));

  await expectText(page, 'This address has no Evenwave account');
});

test('keeps an unsynced change through an offline sign-out', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await setOnline(page, false);
  await openProfileRow(page, 'Personal details');
  await fillField(page, 'Name', 'Samira');
  await pressButton(page, 'Save');

  await openProfileRow(page, 'Sign out');
  await expectText(page, '1 change hasn’t synced yet');
  await pressDialogButton(page, 'Sign out');
  await expectText(page, 'Create an account');
  await setOnline(page, true);
  await signIn(page, account);

  await expect
    .poll(() => account.pullRecords('profiles'))
    .toMatchObject([{ displayName: 'Samira' }]);
});
