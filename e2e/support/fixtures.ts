import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createServerAccount, type ServerAccount } from '../../dev/scripts/serverClient';
import { toInstant } from '../../src/domain/dates';
import { buildProfile } from '../../test/builders';
import { DEFAULT_TIME, waitForPreview } from './phone';
import { SERVER_URLS } from './stack';

type PhoneOptions = {
  /** Without an account the phone opens on Welcome. */
  account?: ServerAccount;
  now?: number;
};

type Fixtures = {
  /** A new account on the real server, named Sam, in London, with an empty diary. */
  account: ServerAccount;
  /** Opens the app on a new phone. A test fails when one of its phones throws. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
};

export const createEmailAddress = () => `${randomUUID()}@example.com`;

export const createAccount = async (): Promise<ServerAccount> => {
  const credentials = { email: createEmailAddress(), password: 'correct horse battery' };
  const account = await createServerAccount(SERVER_URLS, credentials);
  const { id, email, updatedAt } = account.profile;
  const profile = buildProfile({ id, email, updatedAt: toInstant(Date.parse(updatedAt) + 1) });
  await account.pushRecords({ profiles: [profile] });
  return { ...account, profile };
};

export const test = base.extend<Fixtures>({
  account: async ({}, use) => use(await createAccount()),

  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async ({ account, now = DEFAULT_TIME } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(`/?now=${toInstant(now)}`);
      await waitForPreview(page);
      if (account) {
        const { email, password } = account;
        await page.evaluate(credentials => window.preview.signIn(credentials), { email, password });
        await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
      }
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
