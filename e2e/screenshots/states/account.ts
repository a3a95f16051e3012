import type { Page } from '@playwright/test';

import {
  fillCredentials,
  openProfileRow,
  openSignInLink,
  pressDialogButton,
  signIn,
  signOut,
} from '../../support/account';
import { expectText, fillField, openTab, pressButton, setOnline } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

type Step = (page: Page) => Promise<unknown>;

const NEWCOMER = { email: 'alex.morgan@example.com', password: 'correct horse battery' };

const press =
  (name: string | RegExp): Step =>
  page =>
    pressButton(page, name);
const openRow =
  (title: string): Step =>
  page =>
    openProfileRow(page, title);
const goOffline: Step = page => setOnline(page, false);

/** A state that runs `steps`, then waits for `expectedText`. */
const createState = (name: string, steps: Step[], expectedText: string): ScreenState => ({
  name,
  sample: 'typical',
  open: async page => {
    for (const step of steps) {
      await step(page);
    }
    await expectText(page, expectedText);
  },
});

const openCodeEntry: Step = async page => {
  await signOut(page);
  await pressButton(page, 'Create an account');
  await fillCredentials(page, NEWCOMER);
  await pressButton(page, 'Send code');
  await expectText(page, 'Check your email');
};

const openResetCodeEntry: Step = async page => {
  await signOut(page);
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', NEWCOMER.email);
  await pressButton(page, 'Forgotten your password?');
  await fillField(page, 'New password', NEWCOMER.password);
  await pressButton(page, 'Send code');
  await expectText(page, 'Check your email');
};

const enterCode: Step = async page => {
  const code = await page.evaluate(
    email => window.preview.sampleServer.state.codes.get(email),
    NEWCOMER.email,
  );
  await fillField(page, 'Code', String(code));
};

const expireSession: Step = async page => {
  await page.evaluate(() => window.preview.sampleServer.state.sessions.clear());
  await setOnline(page, false);
  await setOnline(page, true);
};

const addSecondDevice: Step = page =>
  page.evaluate(() => {
    const { sessions } = window.preview.sampleServer.state;
    const [session] = sessions.values();
    sessions.set('second', {
      ...session,
      id: 'second',
      token: 'second',
      deviceLabel: 'Dad’s phone',
    });
  });

const sendFeedback: Step = async page => {
  await fillField(page, 'Message', 'The reminders are just right.');
  await pressButton(page, 'Send feedback');
};

/** The in-memory server has no export route, so this answers in its place. */
const answerExport =
  (status: 'pending' | 'ready'): Step =>
  page =>
    page.evaluate(exportStatus => {
      const data = { status: exportStatus, url: 'data:,', fileName: 'evenwave-export.zip' };
      window.preview.httpClient.interceptors.request.use(config =>
        config.url === '/export'
          ? {
              ...config,
              adapter: async () => ({ data, config, status: 200, statusText: '', headers: {} }),
            }
          : config,
      );
    }, status);

const startExport = [openRow('Export your data'), press('Create export')];
const startDeletion = [openRow('Delete account'), press('Delete my account')];

export const STATES: ScreenState[] = [
  { name: 'welcome', sample: null, open: page => expectText(page, 'Create an account') },
  createState('welcome-expired', [expireSession], 'Please sign in again'),
  createState(
    'welcome-deleted',
    [...startDeletion, page => pressDialogButton(page, 'Delete everything')],
    'Your account has been deleted',
  ),
  createState('sign-in', [signOut, press('Sign in')], 'Welcome back'),
  createState('sign-in-refused', [signOut, page => signIn(page, NEWCOMER)], 'don’t match'),
  createState(
    'sign-in-link',
    [signOut, page => openSignInLink(page, NEWCOMER.email, '12345678')],
    'Is this your address?',
  ),
  createState('create-account', [signOut, press('Create an account')], 'Start your diary'),
  createState(
    'create-account-invalid',
    [signOut, press('Create an account'), press('Send code')],
    'Use at least 8 characters',
  ),
  createState(
    'reset-password',
    [signOut, press('Sign in'), press('Forgotten your password?')],
    'Choose a new password',
  ),
  createState(
    'code-entry-wrong',
    [openCodeEntry, page => fillField(page, 'Code', '12345678')],
    'That code is wrong',
  ),
  createState(
    'reset-password-unknown-address',
    [openResetCodeEntry, enterCode],
    'has no Evenwave account',
  ),
  createState(
    'sign-in-offline',
    [signOut, goOffline, page => signIn(page, NEWCOMER)],
    'Can’t reach Evenwave',
  ),
  createState('onboarding-details', [openCodeEntry, enterCode], 'Who is this diary for?'),
  createState(
    'onboarding-notifications',
    [openCodeEntry, enterCode, press('Skip for now')],
    'Take each dose on time',
  ),
  createState('profile', [page => openTab(page, 'Profile')], 'Personal details'),
  {
    ...createState('profile-long', [page => openTab(page, 'Profile')], 'Personal details'),
    sample: 'long',
  },
  createState('profile-details', [openRow('Personal details')], 'Date of birth'),
  createState('profile-phone-name', [openRow('Phone name')], 'who logged what'),
  createState('profile-sign-out', [openRow('Sign out')], 'Sign out of this phone?'),
  createState('profile-change-email', [openRow('Change email')], 'Use a new address'),
  createState('profile-change-password', [openRow('Change password')], 'Choose a new password'),
  createState('profile-devices', [addSecondDevice, openRow('Signed-in devices')], 'Dad’s phone'),
  createState(
    'profile-devices-offline',
    [goOffline, openRow('Signed-in devices')],
    'Can’t reach Evenwave',
  ),
  createState('profile-about', [openRow('About Evenwave')], 'Version'),
  createState('feedback', [openRow('Give Feedback')], 'Help make Evenwave better'),
  createState(
    'feedback-queued',
    [goOffline, openRow('Give Feedback'), sendFeedback],
    'Your message is saved',
  ),
  createState('export', [openRow('Export your data')], 'Take your diary with you'),
  createState(
    'export-preparing',
    [answerExport('pending'), ...startExport],
    'Preparing your export',
  ),
  createState('export-ready', [answerExport('ready'), ...startExport], 'Your export is ready'),
  createState('export-offline', [goOffline, ...startExport], 'didn’t sync'),
  createState('delete-account', [openRow('Delete account')], 'This can’t be undone'),
  createState('delete-account-confirmation', startDeletion, 'Delete your account for good?'),
];
