import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import { sqlDriver } from './sqlDriver';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  ANDROID_DATABASE_PATH: '/data/databases/',
  IOS_LIBRARY_PATH: '/Library',
  open: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['ios', '/Library/Databases/'],
  ['android', '/data/databases/'],
])('opens an encrypted database on %s in %s', async (platform, location) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await sqlDriver.openDatabase('diary.sqlite', 'ab12');

  expect(open).toHaveBeenCalledWith({ name: 'diary.sqlite', location, encryptionKey: "x'ab12'" });
});

test('returns the raw rows of a statement', async () => {
  const executeRaw = jest.fn(async (_statement, parameters) => ({ rawRows: [parameters] }));
  jest.mocked(open).mockReturnValue({ executeRaw });
  const connection = await sqlDriver.openDatabase('diary.sqlite', 'ab12');

  expect(await connection.execute('SELECT ?', [7])).toEqual([[7]]);
});

test('deletes a database with its journal', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await sqlDriver.deleteDatabase('diary.sqlite');

  expect(jest.mocked(unlink).mock.calls.flat()).toEqual([
    '/Library/Databases/diary.sqlite',
    '/Library/Databases/diary.sqlite-journal',
  ]);
});

test.each([
  [true, [['/Library/Databases/old.sqlite', '/Library/Databases/new.sqlite']]],
  [false, []],
])('renames a database only when it exists (%s)', async (isPresent, expectedCalls) => {
  jest.mocked(exists).mockResolvedValue(isPresent);

  await sqlDriver.renameDatabase('old.sqlite', 'new.sqlite');

  expect(jest.mocked(moveFile).mock.calls).toEqual(expectedCalls);
});
