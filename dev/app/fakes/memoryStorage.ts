/** The subset of `localStorage` in which a fake keeps state that outlives the app's process. */
export interface PersistentStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export function createMemoryStorage(): PersistentStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: key => valuesByKey.get(key) ?? null,
    setItem: (key, value) => valuesByKey.set(key, value),
  };
}
