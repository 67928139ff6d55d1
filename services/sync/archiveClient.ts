import type { SessionClient } from '@/services/api/sessionClient';

export type ArchiveClient = Pick<
  SessionClient,
  'getArchive' | 'putArchive' | 'getMissingPhotoKeys' | 'getPhoto' | 'putPhoto'
>;

/** Once `signal` aborts, the returned client sends no request and discards every response. */
export function createArchiveClient(client: SessionClient, signal: AbortSignal): ArchiveClient {
  function assertNotAborted(): void {
    if (signal.aborted) throw new Error('sync run was aborted');
  }

  async function sendRequest<Response>(request: () => Promise<Response>): Promise<Response> {
    assertNotAborted();
    const response = await request();
    assertNotAborted();
    return response;
  }

  return {
    getArchive: (cursor, etag) => sendRequest(() => client.getArchive(cursor, etag, signal)),
    putArchive: (changes, etag) => sendRequest(() => client.putArchive(changes, etag, signal)),
    getMissingPhotoKeys: () => sendRequest(() => client.getMissingPhotoKeys(signal)),
    getPhoto: (key) => sendRequest(() => client.getPhoto(key, signal)),
    putPhoto: (key, content) => sendRequest(() => client.putPhoto(key, content, signal)),
  };
}
