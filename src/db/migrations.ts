import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Upgrades stored data by one version. It runs again if the app is killed before it completes. */
export type Migration = (storage: AsyncStorage) => Promise<void>;

/** The migration at index `i` upgrades version `i + 1` to `i + 2`. Append only. */
export const MIGRATIONS: readonly Migration[] = [];

const SCHEMA_VERSION_KEY = 'schemaVersion';

export async function migrateStorage(
  storage: AsyncStorage,
  migrations: readonly Migration[],
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const storedValue = await storage.getItem(SCHEMA_VERSION_KEY);
  if (storedValue === null) {
    await storage.setItem(SCHEMA_VERSION_KEY, String(latestVersion));
    return;
  }

  let version = Number(storedValue);
  if (!Number.isInteger(version) || version < 1 || version > latestVersion) {
    throw new Error(`Stored schemaVersion=${storedValue} is outside 1..${latestVersion}`);
  }
  for (const migrate of migrations.slice(version - 1)) {
    await migrate(storage);
    version += 1;
    await storage.setItem(SCHEMA_VERSION_KEY, String(version));
  }
}
