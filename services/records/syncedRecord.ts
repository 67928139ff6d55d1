import { differenceInDays } from 'date-fns';
import { z } from 'zod';

import { idSchema } from './fieldSchemas';

const TOMBSTONE_RETENTION_DAYS = 90;

/** The fields that tastings and list items share so that they can be synced. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: z.iso.datetime(),
  deleted: z.boolean(),
  /** `local`: never uploaded. `dirty`: changed since its last upload. */
  syncState: z.enum(['local', 'synced', 'dirty']),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** The new `updatedAt` is later than the old one even if the device's clock is behind. */
export function markChanged<Item extends SyncedRecord>(record: Item, now: Date): Item {
  const updatedAtMs = Math.max(now.getTime(), Date.parse(record.updatedAt) + 1);
  return {
    ...record,
    updatedAt: new Date(updatedAtMs).toISOString(),
    syncState: record.syncState === 'local' ? 'local' : 'dirty',
  };
}

export function isExpiredTombstone(record: SyncedRecord, now: Date): boolean {
  return (
    record.deleted &&
    record.syncState !== 'dirty' &&
    differenceInDays(now, record.updatedAt) >= TOMBSTONE_RETENTION_DAYS
  );
}
