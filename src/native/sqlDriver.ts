import { exists, moveFile } from '@dr.pogodin/react-native-fs';
import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import type { SqlDriver, SqlValue } from '../shared/services/SqlDriver';
import { deleteIfPresent } from './deleteIfPresent';

/** The host apps exclude these directories from backup and device transfer. */
const getDirectory = (): string =>
  Platform.OS === 'ios' ? `${IOS_LIBRARY_PATH}/Databases/` : ANDROID_DATABASE_PATH;

const deleteDatabase = async (fileName: string): Promise<void> => {
  await deleteIfPresent(getDirectory() + fileName);
  await deleteIfPresent(`${getDirectory()}${fileName}-journal`);
};

export const sqlDriver: SqlDriver = {
  openDatabase: async (fileName, encryptionKey) => {
    const database = open({
      name: fileName,
      location: getDirectory(),
      // SQLCipher's raw key syntax. The key is random, so deriving one would only slow the launch.
      encryptionKey: `x'${encryptionKey}'`,
    });
    return {
      execute: async (statement, parameters) =>
        (await database.executeRaw(statement, parameters)).rawRows as SqlValue[][],
      close: async () => database.close(),
    };
  },

  renameDatabase: async (fileName, newFileName) => {
    if (await exists(getDirectory() + fileName)) {
      await deleteDatabase(newFileName);
      await moveFile(getDirectory() + fileName, getDirectory() + newFileName);
      await deleteDatabase(fileName);
    }
  },

  deleteDatabase,
};
