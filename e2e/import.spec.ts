import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import type { ServerAccount } from '../dev/scripts/serverClient';
import { toInstant } from '../src/domain/dates';
import { deriveBookmarkId, deriveCheckInId } from '../src/domain/recordIds';
import { SYNCED_TABLES } from '../src/domain/records';
import {
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildSlot,
  buildStop,
} from '../test/builders';
import { openProfileRow } from './support/account';
import { createAccount, expect, test } from './support/fixtures';
import { chooseImportFile } from './support/importing';
import { expectText, pressButton, readSharedFile } from './support/phone';

const SAMPLE_FILE = readFileSync('test/fixtures/seizure-diary.csv');
const LONG_NOTE = 'Fell, "badly";\nŁukasz helped. '.repeat(70).slice(0, 1999).concat('.');

const previewFile = async (page: Page, contents: string | Uint8Array) => {
  await chooseImportFile(page, 'diary.csv', contents);
  await pressButton(page, 'Continue');
  await expectText(page, 'Step 2 of 3');
  await pressButton(page, 'Continue');
};

/** Every field of every record has a value that is not its default. */
const buildCompleteDiary = ({ profile }: ServerAccount) => {
  const medication = buildMedication({
    strength: 2.75,
    unit: 'mL',
    endDate: '2027-06-01',
    articleUrl: 'https://example.com/leaflet',
    concentrationMgPerMl: 5,
    supplyAmount: 1000.5,
    supplyCountedAt: '2027-01-02T09:00:00.000Z',
    expiryDate: '2028-01-01',
  });
  const slot = buildSlot(medication, {
    weekdays: [1, 3, 5],
    intervalDays: 2,
    anchorDate: '2026-12-30',
  });
  const event = buildEvent({
    durationSec: 95,
    seizureType: 'tonic',
    seizureCount: 3,
    deviceSwipe: true,
    emergencyMedId: medication.id,
    emergencyDose: 0.125,
    triggers: ['stress'],
    sideEffects: ['rash'],
    notes: LONG_NOTE,
    isDuringSleep: true,
    hasInjury: false,
    source: 'watch',
    deviceLabel: 'Watch',
  });
  const stopTimes = {
    stoppedAt: '2027-01-03T00:00:00.000Z',
    resumedAt: '2027-01-04T00:00:00.000Z',
  };
  const logDetails = {
    feeling: 2,
    sideEffects: ['nausea'],
    eventId: event.id,
    deviceLabel: 'Phone',
  };
  const checkInDetails = {
    sleepHours: 7.5,
    sleepQuality: 4,
    stress: 2,
    diet: '=1+1',
    tags: ['alcohol'],
  };
  return {
    profiles: [
      {
        ...profile,
        updatedAt: toInstant(Date.parse(profile.updatedAt) + 1),
        displayName: 'Łukasz Erdős',
        createdAt: '2026-03-01T00:00:00.000Z',
        diagnosis: 'Focal epilepsy',
        phone: '+44 7700 900001',
        dateOfBirth: '1994-03-02',
        emergencyContactName: 'Alex',
        emergencyContactPhone: '+44 7700 900002',
        actionPlan: 'Stay with me.',
        seizureAlertThresholdSec: 180,
      },
    ],
    medications: [medication],
    schedule_slots: [slot],
    schedule_stops: [buildStop(medication, { seriesId: slot.seriesId, ...stopTimes })],
    dose_logs: [buildDoseLog(slot, '2027-01-01', logDetails)],
    events: [event],
    check_ins: [
      buildCheckIn('2027-01-05', {
        id: deriveCheckInId(profile.id, '2027-01-05'),
        ...checkInDetails,
      }),
    ],
    bookmarks: [
      {
        id: deriveBookmarkId(profile.id, 'sleep'),
        updatedAt: profile.updatedAt,
        articleId: 'sleep',
      },
    ],
  };
};

const exportDiary = async (page: Page) => {
  await openProfileRow(page, 'Export your data');
  await pressButton(page, 'Create export');
  return (await readSharedFile(page)).bytes;
};

/** The account's records, without what a restore derives again. */
const pullPortableRecords = async (account: ServerAccount) => {
  const [profiles, ...tables] = await Promise.all(
    SYNCED_TABLES.map(table => account.pullRecords(table)),
  );
  return [
    profiles.map(profile => ({ ...profile, id: null, email: null, updatedAt: null })),
    ...tables
      .flat()
      .map(record =>
        'date' in record || 'articleId' in record ? { ...record, id: null } : record,
      ),
  ];
};

const listReminderTimes = (page: Page) =>
  page.evaluate(async () =>
    (await window.preview.notifier.getScheduledNotifications()).map(({ at }) => at).sort(),
  );

test('imports a CSV diary and syncs it', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await previewFile(page, SAMPLE_FILE);
  await pressButton(page, 'Import 4 entries');

  await expect.poll(() => account.pullRecords('events')).toHaveLength(4);
});

test('finds nothing new in a file that was imported before', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await previewFile(page, SAMPLE_FILE);
  await pressButton(page, 'Import 4 entries');
  await pressButton(page, 'Done');

  await previewFile(page, SAMPLE_FILE);

  await expectText(page, 'nothing new to add');
});

test('asks which date is meant before it previews', async ({ account, openPhone }) => {
  const page = await openPhone({ account });
  await chooseImportFile(page, 'diary.csv', 'Date;Type\n01/02/2026 08:00;Absence');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await page.getByRole('radio', { name: '2 January 2026' }).click();
  await pressButton(page, 'Continue');

  await expectText(page, '2 January 2026 · 08:00');
});

test('restores a complete export into an empty account', async ({ account, openPhone }) => {
  await account.pushRecords(buildCompleteDiary(account));
  const page = await openPhone({ account });
  const emptyAccount = await createAccount();
  const otherPage = await openPhone({ account: emptyAccount });

  await chooseImportFile(otherPage, 'export.zip', await exportDiary(page));
  await pressButton(otherPage, 'Restore');

  await expect
    .poll(() => pullPortableRecords(emptyAccount))
    .toEqual(await pullPortableRecords(account));
  await expect.poll(() => listReminderTimes(otherPage)).toEqual(await listReminderTimes(page));
});

test('exports a 2,000-character note as one CSV cell', async ({ account, openPhone }) => {
  await account.pushRecords(buildCompleteDiary(account));

  const archive = unzipSync(await exportDiary(await openPhone({ account })));

  const { data } = Papa.parse(strFromU8(archive['events.csv']), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([{ notes: LONG_NOTE }]);
});
