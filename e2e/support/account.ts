import { expect, type Page } from '@playwright/test';

import { type Credentials, receiveCode } from '../../dev/scripts/serverClient';
import { fillField, openTab, pressButton } from './phone';
import { SERVER_URLS } from './stack';

export const expectToday = (page: Page) =>
  expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

export const openProfileRow = async (page: Page, title: string) => {
  await openTab(page, 'Profile');
  await pressButton(page, new RegExp(title));
};

export const pressDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const signOut = async (page: Page) => {
  await openProfileRow(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
};

export const fillCredentials = async (page: Page, { email, password }: Credentials) => {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
};

/** Signs in from Welcome. */
export const signIn = async (page: Page, credentials: Credentials) => {
  await pressButton(page, 'Sign in');
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
};

/** Presses the button that mails a code to `email`, and returns that code. */
export const requestCode = async (page: Page, email: string, buttonName = 'Send code') => {
  const code = await receiveCode(SERVER_URLS, email, () => pressButton(page, buttonName));
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  return code;
};

/** Fills in the form from Welcome, and returns the mailed code without entering it. */
export const startSignUp = async (page: Page, credentials: Credentials) => {
  await pressButton(page, 'Create an account');
  await fillCredentials(page, credentials);
  return requestCode(page, credentials.email);
};

/** Skips each remaining step, and waits for Today. */
export const skipOnboarding = (page: Page) =>
  expect(async () => {
    await page
      .getByRole('button', { name: 'Skip for now' })
      .or(page.getByRole('tab', { name: 'Today' }))
      .click();
    expect(await page.getByRole('tab', { name: 'Today' }).isVisible()).toBe(true);
  }).toPass();

export const openSignInLink = (page: Page, email: string, code: string) =>
  page.evaluate(
    url => window.preview.links.receiveUrl(url),
    `evenwave://sign-in?${new URLSearchParams({ email, code })}`,
  );
