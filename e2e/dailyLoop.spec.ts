import { MINUTE_MS } from '../src/domain/dates';
import { parseLocalTime } from '../test/builders';
import { signIn, skipOnboarding, startSignUp } from './support/account';
import { createEmailAddress, test } from './support/fixtures';
import {
  advanceTime,
  expectText,
  fillField,
  openTab,
  pressButton,
  setOnline,
} from './support/phone';

test('a newcomer’s medication, dose and offline seizure reach a second phone', async ({
  openPhone,
}) => {
  const credentials = { email: createEmailAddress(), password: 'correct horse battery' };
  const page = await openPhone({ now: parseLocalTime('2027-01-10 07:55') });

  await test.step('creates an account', async () => {
    await fillField(page, 'Code', await startSignUp(page, credentials));
    await fillField(page, 'Name', 'Alex');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Allow notifications');
    await skipOnboarding(page);
  });

  await test.step('adds a medication that is due at 08:00', async () => {
    await pressButton(page, 'Add your first medication');
    await fillField(page, 'Name', 'Lamotrigine');
    await fillField(page, 'Strength', '100');
    await pressButton(page, 'Save');
    await expectText(page, '0 of 1 taken');
  });

  await test.step('takes the dose from its reminder', async () => {
    await page.waitForFunction(() => window.preview.notifier.state.getValue().scheduled.length > 0);
    await advanceTime(page, 5 * MINUTE_MS);
    await page.evaluate(() => {
      const { notifier } = window.preview;
      return notifier.pressAction(notifier.state.getValue().displayed[0].id, 'taken');
    });
    await expectText(page, '1 of 1 taken');
  });

  await test.step('logs a seizure offline', async () => {
    await setOnline(page, false);
    await pressButton(page, 'Log a seizure');
    await pressButton(page, 'Save');
    await expectText(page, 'Last seizure logged today');
    await expectText(page, 'Offline — changes will sync');
    await setOnline(page, true);
  });

  await test.step('finds it all on a second phone', async () => {
    const secondPage = await openPhone({ now: parseLocalTime('2027-01-10 08:30') });
    await signIn(secondPage, credentials);
    await expectText(secondPage, 'Good morning, Alex');
    await expectText(secondPage, '1 of 1 taken');
    await expectText(secondPage, 'Last seizure logged today');
    await openTab(secondPage, 'Medications');
    await expectText(secondPage, '100 mg at 08:00');
  });
});
