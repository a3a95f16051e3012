import type { Page } from '@playwright/test';

import { HOUR_MS } from '../../../src/domain/dates';
import { openProfileRow } from '../../support/account';
import { advanceTime, expectText, pressButton, setOnline } from '../../support/phone';
import type { ScreenState } from '../ScreenState';

type StatusOverride = { deviceCount?: number; date?: string };

/** Changes what the server says in `GET /sync`, and waits until the phone has read it. */
const overrideStatus = (page: Page, override: StatusOverride) =>
  page.evaluate(
    ({ deviceCount = 1, date }) =>
      new Promise(resolve => {
        window.preview.httpClient.interceptors.response.use(response => {
          if (response.config.url === '/sync') {
            response.data.deviceCount = deviceCount;
            response.headers.date = date ?? response.headers.date;
            resolve(undefined);
          }
          return response;
        });
        window.preview.clock.tick();
      }),
    override,
  );

const rejectNewEvent = async (page: Page) => {
  await page.evaluate(() =>
    window.preview.httpClient.interceptors.request.use(request => {
      const errors = { startedAt: ["The start time can't be in the future."] };
      const { rejections } = window.preview.sampleServer.state;
      request.data?.records?.forEach(({ id }) => rejections.set(id, errors));
      return request;
    }),
  );
  await pressButton(page, 'Log a seizure');
  await pressButton(page, 'Save');
  await expectText(page, '1 entry didn’t sync');
};

export const STATES: ScreenState[] = [
  {
    name: 'sync-up-to-date',
    sample: 'typical',
    open: async page => {
      await openProfileRow(page, '^Sync');
      await expectText(page, 'Up to date');
    },
  },
  {
    name: 'sync-offline',
    sample: 'typical',
    open: async page => {
      await openProfileRow(page, '^Sync');
      await setOnline(page, false);
      await expectText(page, 'when the connection is back');
    },
  },
  {
    name: 'sync-rejected-record',
    sample: 'typical',
    open: async page => {
      await rejectNewEvent(page);
      await pressButton(page, 'Review');
      await expectText(page, 'Needs your attention');
    },
  },
  { name: 'today-rejected-record', sample: 'typical', open: rejectNewEvent },
  {
    name: 'today-offline-with-another-phone',
    sample: 'typical',
    open: async page => {
      await overrideStatus(page, { deviceCount: 2 });
      await setOnline(page, false);
      await advanceTime(page, HOUR_MS);
      await expectText(page, 'Last updated');
    },
  },
  {
    name: 'seizure-timer-offline-with-another-phone',
    sample: 'typical',
    open: async page => {
      await overrideStatus(page, { deviceCount: 2 });
      await setOnline(page, false);
      await advanceTime(page, HOUR_MS);
      await pressButton(page, 'Timer');
      await expectText(page, 'Doses from other phones may be missing');
    },
  },
  {
    name: 'today-wrong-clock',
    sample: 'typical',
    open: async page => {
      await overrideStatus(page, { date: 'Sun, 10 Jan 2027 17:00:00 GMT' });
      await expectText(page, 'Check this phone’s clock');
    },
  },
];
