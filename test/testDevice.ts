import initSqlJs from 'sql.js';

import type { DiaryRecords } from '../dev/demo/storeDiary';
import { createInMemoryServer } from '../dev/server/createInMemoryServer';
import { storeSyncedDiary } from '../dev/server/seedServer';
import { createStandIns } from '../dev/standIns/createStandIns';
import { createSqlJsDriver } from '../dev/standIns/sqlJsDriver';
import { createHttpClient } from '../src/shared/api/createHttpClient';
import { buildProfile, parseLocalTime, TIMEZONE } from './builders';

type DeviceOptions = { now?: number; timezone?: string };

const sqlJs = initSqlJs();

/** A signed-out phone with a stopped clock. Its requests fail until a test sets an adapter. */
export const createTestServices = async ({
  now = parseLocalTime('2027-01-10 12:00'),
  timezone = TIMEZONE,
}: DeviceOptions = {}) => {
  const httpClient = createHttpClient('http://127.0.0.1');
  httpClient.defaults.adapter = () => Promise.reject(new Error('httpClient has no adapter'));
  return {
    ...createStandIns({ getSystemTime: () => now, getSystemTimezone: () => timezone }),
    httpClient,
    sqlDriver: createSqlJsDriver(await sqlJs),
  };
};

/** A signed-in phone whose real SQLite database holds `records`, as its in-memory server does. */
export const createTestDevice = async (
  records: Partial<DiaryRecords> = {},
  options: DeviceOptions = {},
) => {
  const services = await createTestServices(options);
  const server = createInMemoryServer({ getTime: services.clock.getTime });
  const database = await storeSyncedDiary(services, server, {
    profiles: [buildProfile()],
    ...records,
  });
  return { services, server, database, clock: services.clock };
};
