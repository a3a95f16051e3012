import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from './accountDatabase';
import { settings } from './schema';

/** A JSON value that belongs to one account on this phone and never syncs. */
export type Setting<Value> = { key: string; defaultValue: Value };

export const readSetting = async <Value>(
  { orm }: Reader,
  setting: Setting<Value>,
): Promise<Value> => {
  const row = await orm.select().from(settings).where(eq(settings.key, setting.key)).get();
  return row ? JSON.parse(row.value) : setting.defaultValue;
};

export const writeSetting = async <Value>(
  { orm, markChanged }: Transaction,
  setting: Setting<Value>,
  newValue: Value,
): Promise<void> => {
  const value = JSON.stringify(newValue);
  await orm
    .insert(settings)
    .values({ key: setting.key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
  markChanged('settings');
};
