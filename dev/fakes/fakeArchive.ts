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
  /** Makes each page span at most `revisionCount` revisions. */
  setPageSize: (revisionCount: number) => void;
  getPage: (cursor: string | null, etag: string | null) => (ArchivePage & { etag: string }) | null;
  putChanges: (changes: ArchiveChanges, etag: string) => ArchiveWriteResult & { etag: string };
  getMissingPhotoKeys: () => string[];
  getPhoto: (key: string) => ArrayBuffer;
  putPhoto: (key: string, content: ArrayBuffer) => void;
}

function listRecords<Item>(
  stored: StoredRecords<Item>,
  sinceRevision = 0,
  lastRevision = Infinity,
): Item[] {
  return [...stored.values()]
    .filter(({ revision }) => revision > sinceRevision && revision <= lastRevision)
    .map(({ record }) => record);
}

function getPosition(revision: number): { cursor: string; etag: string } {
  return { cursor: String(revision), etag: `"${revision}"` };
}

export function createFakeArchive(): FakeArchive {
  const tastings: StoredRecords<Tasting> = new Map();
  const listItems: StoredRecords<ListItem> = new Map();
  const photos = new Map<string, ArrayBuffer>();
  let revision = 0;
  let pageSize = 500;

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

  return {
    setPageSize(revisionCount) {
      pageSize = revisionCount;
    },
    getPage(cursor, etag) {
      if (etag === getPosition(revision).etag) return null;
      const lastRevision = Math.min(Number(cursor) + pageSize, revision);
      return {
        ...getPosition(lastRevision),
        tastings: listRecords(tastings, Number(cursor), lastRevision),
        listItems: listRecords(listItems, Number(cursor), lastRevision),
        hasMore: lastRevision < revision,
      };
    },
    putChanges(changes, etag) {
      if (etag !== getPosition(revision).etag) throw new ApiError(412, 'etag_stale');
      storeRecords(tastings, changes.tastings);
      storeRecords(listItems, changes.listItems);
      return { ...getPosition(revision), rejected: [] };
    },
    getMissingPhotoKeys: () =>
      listRecords(tastings)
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
