import { ApiError } from '@/services/api/errors';
import type {
  ArchiveChanges,
  ArchivePage,
  ArchiveWriteResult,
  ListItem,
  Tasting,
} from '@/services/api/schema.gen';

type StoredRecords<Item> = Map<string, { record: Item; revision: number }>;

export interface FakeArchive {
  getPage: (cursor: string | null, etag: string | null) => (ArchivePage & { etag: string }) | null;
  putChanges: (changes: ArchiveChanges, etag: string) => ArchiveWriteResult & { etag: string };
  getMissingPhotoKeys: () => string[];
  getPhoto: (key: string) => ArrayBuffer;
  putPhoto: (key: string, content: ArrayBuffer) => void;
}

function listRecordsAfter<Item>(stored: StoredRecords<Item>, revision: number): Item[] {
  return [...stored.values()]
    .filter((entry) => entry.revision > revision)
    .map(({ record }) => record);
}

export function createFakeArchive(): FakeArchive {
  const tastings: StoredRecords<Tasting> = new Map();
  const listItems: StoredRecords<ListItem> = new Map();
  const photos = new Map<string, ArrayBuffer>();
  let revision = 0;

  function storeRecords<Item extends Tasting | ListItem>(
    stored: StoredRecords<Item>,
    records: Item[],
  ): void {
    for (const record of records) {
      if (record.updatedAt <= (stored.get(record.id)?.record.updatedAt ?? '')) continue;
      revision += 1;
      stored.set(record.id, { record, revision });
    }
  }

  function getPosition(): { cursor: string; etag: string } {
    return { cursor: String(revision), etag: `"${revision}"` };
  }

  return {
    getPage(cursor, etag) {
      if (etag === getPosition().etag) return null;
      return {
        ...getPosition(),
        tastings: listRecordsAfter(tastings, Number(cursor)),
        listItems: listRecordsAfter(listItems, Number(cursor)),
        hasMore: false,
      };
    },
    putChanges(changes, etag) {
      if (etag !== getPosition().etag) throw new ApiError(412, 'etag_stale');
      storeRecords(tastings, changes.tastings);
      storeRecords(listItems, changes.listItems);
      return { ...getPosition(), rejected: [] };
    },
    getMissingPhotoKeys: () =>
      listRecordsAfter(tastings, 0)
        .flatMap(({ deleted, photoRemoteKey }) => (deleted ? [] : (photoRemoteKey ?? [])))
        .filter((key) => !photos.has(key)),
    getPhoto(key) {
      const content = photos.get(key);
      if (!content) throw new ApiError(404, 'not_found');
      return content;
    },
    putPhoto(key, content) {
      photos.set(key, content);
    },
  };
}
