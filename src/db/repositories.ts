import type { Design, Draft, Entitlement, Photo, Settings } from '../types';
import type { Database } from './database';

const DESIGN_KEY_PREFIX = 'design:';
const PHOTO_KEY_PREFIX = 'photo:';

/** Design keys sort by creation time, so the newest page is found without reading any record. */
export function getDesignKey(design: Design): string {
  return `${DESIGN_KEY_PREFIX}${design.createdAt}:${design.id}`;
}

export function getPhotoKey(photoId: string): string {
  return `${PHOTO_KEY_PREFIX}${photoId}`;
}

function createRecordRepository<Value>(database: Database, getKey: (record: Value) => string) {
  return {
    /** Omits records that are absent or corrupt. */
    async readRecords(keys: string[]): Promise<Value[]> {
      const records = await database.readValues<Value>(keys);
      return records.filter(record => record !== null);
    },
    writeRecord: (record: Value) => database.writeValue(getKey(record), record),
    removeRecords: (records: readonly Value[]) => database.removeValues(records.map(getKey)),
  };
}

function createValueRepository<Value>(database: Database, key: string) {
  return {
    async readValue(): Promise<Value | null> {
      const [value] = await database.readValues<Value>([key]);
      return value ?? null;
    },
    writeValue: (value: Value) => database.writeValue(key, value),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;

export function createRepositories(database: Database) {
  /** Design keys are ordered newest first. */
  async function listRecordKeys() {
    const keys = await database.listKeys();
    return {
      designKeys: keys
        .filter(key => key.startsWith(DESIGN_KEY_PREFIX))
        .sort()
        .reverse(),
      photoKeys: keys.filter(key => key.startsWith(PHOTO_KEY_PREFIX)),
    };
  }

  /** Removes every design and photo record, corrupt ones included. */
  async function removeAllRecords(): Promise<void> {
    const { designKeys, photoKeys } = await listRecordKeys();
    await database.removeValues([...designKeys, ...photoKeys]);
  }

  return {
    listRecordKeys,
    removeAllRecords,
    designs: createRecordRepository(database, getDesignKey),
    photos: createRecordRepository(database, (photo: Photo) => getPhotoKey(photo.id)),
    draft: createValueRepository<Draft>(database, 'draft'),
    entitlement: createValueRepository<Entitlement>(database, 'entitlement'),
    settings: createValueRepository<Settings>(database, 'settings'),
  };
}
