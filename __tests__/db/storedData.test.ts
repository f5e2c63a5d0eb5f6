import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createDatabase, DATABASE_NAME } from '../../src/db/database';
import { getDesignKey } from '../../src/db/repositories';
import { createAppRuntime } from '../../src/services/createAppRuntime';
import { FIRST_PAGE_SIZE } from '../../src/services/recordLoader';
import { createTestDevice, flushPromises } from '../support/testDevice';
import schemaVersion1 from './schemaVersion1.json';

const storage = createAsyncStorage(DATABASE_NAME);
const storedDesign = schemaVersion1['design:2027-01-05T09:00:00.000Z:d1'];

function storeValues(valuesByKey) {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
  return storage.setMany(Object.fromEntries(entries));
}

/** Stores `count` designs, and returns them newest first. */
async function storeDesigns(count) {
  const designs = Array.from({ length: count }, (_, index) => ({
    ...storedDesign,
    id: `d${index}`,
    createdAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
  }));
  await storeValues(Object.fromEntries(designs.map(design => [getDesignKey(design), design])));
  return designs.reverse();
}

it('opens data that was stored at schema version 1', async () => {
  const { launchApp, scenario } = createTestDevice();
  scenario.setState({ network: 'offline' });
  await storeValues(schemaVersion1);

  const { stores } = await launchApp();

  expect(stores.design.getState().designs).toEqual([storedDesign]);
  expect(stores.photo.getState().photosById).toEqual({ p1: schemaVersion1['photo:p1'] });
  expect(stores.draft.getState()).toEqual(schemaVersion1.draft);
  expect(stores.entitlement.getState().entitlement).toEqual(schemaVersion1.entitlement);
  expect(stores.settings.getState()).toEqual(schemaVersion1.settings);
});

it('publishes the newest page of 1,000 designs before the rest', async () => {
  const designs = await storeDesigns(1000);
  const { stores, services } = createAppRuntime(createTestDevice().platform);
  const states = [];
  stores.design.subscribe(state => states.push(state));

  await services.designs.loadDesigns();

  expect(states.slice(-2)).toEqual([
    { loadStatus: 'partial', designs: designs.slice(0, FIRST_PAGE_SIZE) },
    { loadStatus: 'complete', designs },
  ]);
});

it('loads on a second attempt after a storage error', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await storeDesigns(1);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error());
  const app = await createTestDevice().launchApp();
  expect(app.stores.design.getState().loadStatus).toBe('failed');

  await app.designs.loadDesigns();

  expect(app.getDesigns()).toHaveLength(1);
});

it('deletes a file that no record names', async () => {
  const { launchApp, platform } = createTestDevice();
  await storeValues(schemaVersion1);
  await platform.files.writeFile('design-d1.jpg');
  await platform.files.writeFile('design-orphan.jpg');

  await launchApp();

  expect(await platform.files.listFileNames()).toEqual(['design-d1.jpg']);
});

it('skips a corrupt record and keeps its files', async () => {
  const { launchApp, platform } = createTestDevice();
  await storeValues(schemaVersion1);
  await storage.setItem('design:2027-01-06T09:00:00.000Z:d2', '{"id":');
  await platform.files.writeFile('design-d2.jpg');

  expect((await launchApp()).getDesigns()).toEqual([storedDesign]);
  expect(await platform.files.hasFile('design-d2.jpg')).toBe(true);
});

it('persists the later of two writes when the earlier is slower', async () => {
  const database = createDatabase();
  await database.listKeys();
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce((key, value) => flushPromises().then(() => setItem(key, value)));

  await Promise.all([database.writeValue('key', 1), database.writeValue('key', 2)]);

  expect(await database.readValues(['key'])).toEqual([2]);
});
