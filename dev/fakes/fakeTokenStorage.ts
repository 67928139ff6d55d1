import type { TokenStorage } from '@/services/device/tokenStorage';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const TOKEN_KEY = 'dev:token';

/** Keeps the token unencrypted in `storage`. */
export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: (token) => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.multiRemove([TOKEN_KEY]),
  };
}
