import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { createSqlJsDriver, type SqlJsDriver } from '../standIns/sqlJsDriver';

const STORAGE_KEY = 'database-files';
const SAVE_INTERVAL_MS = 500;

export type BrowserSqlDriver = SqlJsDriver & {
  /** Resolves once every commit so far would survive a reload. */
  saveFiles(): Promise<void>;
};

/** sql.js, with its files saved to IndexedDB. */
export const createBrowserSqlDriver = async (isPersistent: boolean): Promise<BrowserSqlDriver> => {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const driver = createSqlJsDriver(sqlJs, isPersistent ? await get(STORAGE_KEY) : undefined);
  let lastSave = Promise.resolve();

  const saveFiles = (): Promise<void> => {
    if (isPersistent && driver.flush()) {
      lastSave = set(STORAGE_KEY, driver.files);
    }
    return lastSave;
  };
  setInterval(saveFiles, SAVE_INTERVAL_MS);
  return { ...driver, saveFiles };
};
