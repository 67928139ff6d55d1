import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write rejects and stores nothing. */
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();

  const storage: FakeStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
