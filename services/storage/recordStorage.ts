import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { deserializeValue, serializeValue } from './serialization';

// Android rejects a read of more than 2 MB.
const READ_BATCH_SIZE = 100;

interface ReadResult<Item> {
  records: Item[];
  failures: { id: string; error: unknown }[];
}

interface RecordStorage<Item> {
  /** A record that cannot be read is listed in `failures` and left untouched. */
  readRecords: () => Promise<ReadResult<Item>>;
  writeRecords: (records: Item[]) => Promise<void>;
  removeRecords: (ids: string[]) => Promise<void>;
}

/** Keeps each record under its own key, `keyPrefix` followed by its id. */
export function createRecordStorage<Item extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string,
  recordSchema: z.ZodType<Item>,
): RecordStorage<Item> {
  // Compiled, because every record is validated at launch.
  const schema = z.compile(recordSchema);

  async function readBatch(keys: string[], result: ReadResult<Item>): Promise<void> {
    try {
      const entries = await storage.multiGet(keys);
      const records = entries.map(([key, text]) => deserializeValue(key, text ?? '', schema));
      result.records.push(...records);
    } catch (error) {
      if (keys.length > 1) {
        // One bad value fails its whole batch; reading key by key isolates it.
        for (const key of keys) await readBatch([key], result);
      } else {
        result.failures.push(...keys.map((key) => ({ id: key.slice(keyPrefix.length), error })));
      }
    }
  }

  function serializeRecord(record: Item): [string, string] {
    const key = keyPrefix + record.id;
    return [key, serializeValue(key, record, schema)];
  }

  return {
    async readRecords() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const result: ReadResult<Item> = { records: [], failures: [] };
      // Sequential, because AsyncStorage merges concurrent multiGet calls into one native read.
      for (const batch of chunk(keys, READ_BATCH_SIZE)) await readBatch(batch, result);
      return result;
    },

    async writeRecords(records) {
      await storage.multiSet(records.map(serializeRecord));
    },

    removeRecords: (ids) => storage.multiRemove(ids.map((id) => keyPrefix + id)),
  };
}
