import { ApiError } from './errors';
import { createHttpClient, isOkOrNotModified, TRANSFER_TIMEOUT_MS } from './httpClient';
import type {
  ArchiveChanges,
  ArchivePage,
  ArchiveWriteResult,
  ChatMessage,
  ChatPage,
  MissingPhotos,
  NewChatMessage,
} from './schema.gen';

export interface SessionOptions {
  token: string;
  /** Called on a 401, before the call rejects. */
  onUnauthorized: () => void;
}

type WithEtag<Body> = Body & { etag: string };

/** Bound to one token, so that a task begun for one account can never reach another. */
export interface SessionClient {
  signOut: () => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
  /** Resolves to null if the archive still has `etag`. */
  getArchive: (
    cursor: string | null,
    etag: string | null,
    signal?: AbortSignal,
  ) => Promise<WithEtag<ArchivePage> | null>;
  putArchive: (
    changes: ArchiveChanges,
    etag: string,
    signal?: AbortSignal,
  ) => Promise<WithEtag<ArchiveWriteResult>>;
  getMissingPhotoKeys: (signal?: AbortSignal) => Promise<string[]>;
  getPhoto: (key: string, signal?: AbortSignal) => Promise<ArrayBuffer>;
  putPhoto: (key: string, content: ArrayBuffer, signal?: AbortSignal) => Promise<void>;
  getChatMessages: (query: { since?: string; before?: string }) => Promise<ChatPage>;
  createChatMessage: (message: NewChatMessage) => Promise<ChatMessage>;
  reportChatMessage: (messageId: string) => Promise<void>;
}

export function createSessionClient(
  baseUrl: string | undefined,
  { token, onUnauthorized }: SessionOptions,
): SessionClient {
  const http = createHttpClient(baseUrl);
  http.defaults.headers.common.Authorization = `Bearer ${token}`;
  http.interceptors.response.use(undefined, (error) => {
    if (error instanceof ApiError && error.status === 401) onUnauthorized();
    return Promise.reject(error);
  });

  return {
    async signOut() {
      await http.post('/auth/logout');
    },

    async deleteAccount(password) {
      await http.delete('/account', { data: { password } });
    },

    async getArchive(cursor, etag, signal) {
      const response = await http.get<ArchivePage>('/archive', {
        params: { since: cursor },
        headers: { 'If-None-Match': etag },
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
        validateStatus: isOkOrNotModified,
      });
      if (response.status === 304) return null;
      return { ...response.data, etag: String(response.headers.etag) };
    },

    async putArchive(changes, etag, signal) {
      const response = await http.put<ArchiveWriteResult>('/archive', changes, {
        headers: { 'If-Match': etag },
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      });
      return { ...response.data, etag: String(response.headers.etag) };
    },

    async getMissingPhotoKeys(signal) {
      const response = await http.get<MissingPhotos>('/archive/missing-photos', { signal });
      return response.data.keys;
    },

    async getPhoto(key, signal) {
      const response = await http.get<ArrayBuffer>(`/media/${key}`, {
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      });
      return response.data;
    },

    async putPhoto(key, content, signal) {
      await http.put(`/media/${key}`, content, {
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      });
    },

    async getChatMessages(query) {
      const response = await http.get<ChatPage>('/chat/messages', { params: query });
      return response.data;
    },

    async createChatMessage(message) {
      const response = await http.post<ChatMessage>('/chat/messages', message);
      return response.data;
    },

    async reportChatMessage(messageId) {
      await http.post(`/chat/messages/${messageId}/reports`);
    },
  };
}
