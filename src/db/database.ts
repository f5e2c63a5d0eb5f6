import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { PlatformError } from '../platform';
import { memoizeSuccess } from '../services/common/async';
import { migrateStorage, MIGRATIONS } from './migrations';

export const DATABASE_NAME = 'lunula';

export type Database = ReturnType<typeof createDatabase>;

/** JSON values in AsyncStorage. The first call of any method migrates the stored data. */
export function createDatabase() {
  const storage = createAsyncStorage(DATABASE_NAME);
  const ensureMigrated = memoizeSuccess(() => migrateStorage(storage, MIGRATIONS));
  let lastWrite: Promise<unknown> = Promise.resolve();

  /** Serialises writes, so that the last of two writes to one key is the one that persists. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(ensureMigrated).then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  async function listKeys(): Promise<string[]> {
    await ensureMigrated();
    return storage.getAllKeys();
  }

  /** Returns one value for each key, or null where it is absent or not valid JSON. */
  async function readValues<Value>(keys: string[]): Promise<(Value | null)[]> {
    await ensureMigrated();
    const entries = await storage.getMany(keys);
    return keys.map(key => parseValue<Value>(entries[key] ?? null));
  }

  function writeValue(key: string, value: unknown): Promise<void> {
    return enqueueWrite(async () => {
      try {
        await storage.setItem(key, JSON.stringify(value));
      } catch (cause) {
        // AsyncStorage reports no error codes. Once the database has opened, a write fails
        // because the disk is full.
        throw new PlatformError('storage_full', { cause });
      }
    });
  }

  function removeValues(keys: string[]): Promise<void> {
    return enqueueWrite(() => storage.removeMany(keys));
  }

  return { listKeys, readValues, writeValue, removeValues };
}

function parseValue<Value>(json: string | null): Value | null {
  try {
    return json === null ? null : JSON.parse(json);
  } catch {
    return null;
  }
}
