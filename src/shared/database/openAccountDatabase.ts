import { createRandomId } from '../../domain/recordIds';
import { getOrCreate } from '../lib/getOrCreate';
import type { Services } from '../services/Services';
import type { SqlDriver } from '../services/SqlDriver';
import { type AccountDatabase, createAccountDatabase } from './accountDatabase';
import { migrateDatabase } from './migrateDatabase';

type StorageServices = Pick<Services, 'secretStore' | 'sqlDriver'>;
type DatabaseCache = Map<string, Promise<AccountDatabase>>;

const cacheByDriver = new WeakMap<SqlDriver, DatabaseCache>();

const getCache = (sqlDriver: SqlDriver): DatabaseCache =>
  getOrCreate(cacheByDriver, sqlDriver, () => new Map());

const getFileName = (userId: string): string => `diary-${userId}.sqlite`;
const getUnreadableFileName = (userId: string): string => `diary-${userId}.unreadable.sqlite`;
const getKeyName = (userId: string): string => `database-key-${userId}`;

/** 64 hexadecimal digits, of which 244 bits are random. */
const createEncryptionKey = (): string => (createRandomId() + createRandomId()).replaceAll('-', '');

const getOrCreateEncryptionKey = async (
  { secretStore, sqlDriver }: StorageServices,
  userId: string,
): Promise<string> => {
  const storedKey = await secretStore.getSecret(getKeyName(userId));
  if (storedKey !== null) {
    return storedKey;
  }
  // A file without its key cannot be opened. It is kept under another name, and sync fills a new one.
  await sqlDriver.renameDatabase(getFileName(userId), getUnreadableFileName(userId));
  const key = createEncryptionKey();
  await secretStore.setSecret(getKeyName(userId), key);
  return key;
};

const connectDatabase = async (
  services: StorageServices,
  userId: string,
): Promise<AccountDatabase> => {
  const key = await getOrCreateEncryptionKey(services, userId);
  const connection = await services.sqlDriver.openDatabase(getFileName(userId), key);
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createAccountDatabase(userId, connection);
};

/** Screens and background handlers share the one connection that this function caches. */
export const openAccountDatabase = (
  services: StorageServices,
  userId: string,
): Promise<AccountDatabase> => {
  const cache = getCache(services.sqlDriver);
  return getOrCreate(cache, userId, () =>
    connectDatabase(services, userId).catch(error => {
      cache.delete(userId);
      throw error;
    }),
  );
};

export const eraseAccountDatabase = async (
  { secretStore, sqlDriver }: StorageServices,
  userId: string,
): Promise<void> => {
  const cache = getCache(sqlDriver);
  const database = cache.get(userId);
  cache.delete(userId);
  await (await database)?.close();
  await sqlDriver.deleteDatabase(getFileName(userId));
  await sqlDriver.deleteDatabase(getUnreadableFileName(userId));
  await secretStore.deleteSecret(getKeyName(userId));
};
