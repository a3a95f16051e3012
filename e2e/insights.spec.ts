import { DAY_MS, listDates, toInstant } from '../src/domain/dates';
import { buildDoseLog, buildEvent, buildPlan } from '../test/builders';
import { buildSeizure } from '../test/buildPeriod';
import { expect, test } from './support/fixtures';
import { advanceTime, DEFAULT_TIME, expectText, openTab } from './support/phone';

const LOCK_TITLE = 'Keep logging — insights unlock after 7 days';

test('is locked for a new account, which can still share a report', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });

  await openTab(page, 'Insights');

  await expectText(page, LOCK_TITLE);
  await expect(page.getByRole('button', { name: 'Share report' })).toBeEnabled();
});

test('unlocks a day after the first entry is 6 days old', async ({ account, openPhone }) => {
  await account.pushRecords({
    events: [buildEvent({ startedAt: toInstant(DEFAULT_TIME - 6 * DAY_MS) })],
  });
  const page = await openPhone({ account });
  await openTab(page, 'Insights');
  await expectText(page, LOCK_TITLE);
  await expectText(page, '1 day to go');

  await advanceTime(page, DAY_MS);

  await expect(page.getByRole('img', { name: /^Seizures per week/ })).toBeVisible();
});

test('shows 80% for 8 taken, 1 skipped and 1 missed dose', async ({ account, openPhone }) => {
  const { medications, slots } = buildPlan({});
  const takenLogs = listDates({ from: '2027-01-01', to: '2027-01-08' }).map(date =>
    buildDoseLog(slots[0], date),
  );
  await account.pushRecords({
    medications,
    schedule_slots: slots,
    dose_logs: [...takenLogs, buildDoseLog(slots[0], '2027-01-09', { status: 'skipped' })],
  });
  const page = await openPhone({ account });

  await openTab(page, 'Insights');

  await expect(page.getByRole('group', { name: 'Adherence: 80%' })).toBeVisible();
  await expectText(page, '8 taken · 1 skipped · 1 missed');
});

test('filters the weekly chart by seizure type', async ({ account, openPhone }) => {
  await account.pushRecords({
    events: [
      buildSeizure('2027-01-01 10:00', { seizureType: 'absence', seizureCount: 4 }),
      buildSeizure('2027-01-05 10:00', { seizureType: 'tonic_clonic' }),
    ],
  });
  const page = await openPhone({ account });
  await openTab(page, 'Insights');
  await expectText(page, '5 in 10 days');

  await page.getByRole('radio', { name: 'Tonic-clonic' }).click();

  await expectText(page, '1 in 10 days');
});

test('compares the 28-day frequency before and after a dose change', async ({
  account,
  openPhone,
}) => {
  const seriesId = account.profile.id;
  const { medications, slots } = buildPlan(
    { seriesId, startDate: '2026-09-01', doseAmount: 100 },
    { seriesId, startDate: '2026-12-14', doseAmount: 150 },
  );
  await account.pushRecords({
    medications: [{ ...medications[0], startDate: '2026-09-01' }],
    schedule_slots: slots,
    events: [
      buildSeizure('2026-09-01 10:00', { source: 'import' }),
      buildSeizure('2026-11-01 10:00', { seizureCount: 12 }),
      buildSeizure('2027-01-05 10:00'),
    ],
  });
  const page = await openPhone({ account });

  await openTab(page, 'Insights');

  await expectText(page, 'Lamotrigine to 150 mg a day, 14 Dec 2026');
  await expectText(page, /12 in 84 days · 21 Sept? 2026 to 13 Dec 2026/);
  await expectText(page, 'You logged seizures 75% less often after this change.');
});
