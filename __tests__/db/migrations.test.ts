import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { migrateStorage } from '../../src/db/migrations';

const storage = createAsyncStorage('migrations');

afterEach(() => storage.clear());

it('gives a new installation the latest version without migrating', async () => {
  const migration = jest.fn();

  await migrateStorage(storage, [migration]);

  expect(await storage.getItem('schemaVersion')).toBe('2');
  expect(migration).not.toHaveBeenCalled();
});

it('runs only the later migrations, in order', async () => {
  await storage.setItem('schemaVersion', '2');
  const targetVersions = [];

  await migrateStorage(
    storage,
    [2, 3, 4].map(version => async () => targetVersions.push(version)),
  );

  expect(targetVersions).toEqual([3, 4]);
});

it('keeps the version of the last migration that completed', async () => {
  await storage.setItem('schemaVersion', '1');
  const migrations = [jest.fn(), jest.fn().mockRejectedValue(new Error('disk error'))];

  await expect(migrateStorage(storage, migrations)).rejects.toThrow('disk error');

  expect(await storage.getItem('schemaVersion')).toBe('2');
});

it('refuses data from a newer release', async () => {
  await storage.setItem('schemaVersion', '2');

  await expect(migrateStorage(storage, [])).rejects.toThrow('schemaVersion=2');
});
