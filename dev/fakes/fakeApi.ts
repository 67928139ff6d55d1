import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { SignUpRequest, UserSession } from '@/services/api/schema.gen';
import type { SessionClient, SessionOptions } from '@/services/api/sessionClient';
import type { NetworkMonitor } from '@/services/device/networkMonitor';
import { randomUUID } from 'node:crypto';

import { createFakeAccount, type FakeAccount, type FakeServer } from './fakeServer';

async function assertOnline(network: NetworkMonitor): Promise<void> {
  if (!(await network.isOnline())) throw new NetworkError('the fake network is offline');
}

function createFakeSessionClient(
  server: FakeServer,
  network: NetworkMonitor,
  { token, onUnauthorized }: SessionOptions,
): SessionClient {
  async function getAccount(): Promise<FakeAccount> {
    await assertOnline(network);
    const account = server.accountsByToken.get(token);
    if (account && server.accountsByEmail.get(account.user.email) === account) return account;
    onUnauthorized();
    throw new ApiError(401, 'unauthorized');
  }

  return {
    async signOut() {
      await getAccount();
      server.accountsByToken.delete(token);
    },
    async deleteAccount(password) {
      const account = await getAccount();
      if (password !== account.password) throw new ApiError(403, 'wrong_password');
      server.accountsByEmail.delete(account.user.email);
    },
    getArchive: async (cursor, etag) => (await getAccount()).archive.getPage(cursor, etag),
    putArchive: async (changes, etag) => (await getAccount()).archive.putChanges(changes, etag),
    getMissingPhotoKeys: async () => (await getAccount()).archive.getMissingPhotoKeys(),
    getPhoto: async (key) => (await getAccount()).archive.getPhoto(key),
    putPhoto: async (key, content) => (await getAccount()).archive.putPhoto(key, content),
    async getChatMessages(query) {
      await getAccount();
      return server.chat.getPage(query);
    },
    createChatMessage: async (message) =>
      server.chat.addMessage((await getAccount()).user, message),
    async reportChatMessage(messageId) {
      await getAccount();
      server.chat.reportedIds.add(messageId);
    },
  };
}

/** An in-memory API. Signing in with an unknown e-mail address creates its account. */
export function createFakeApi(server: FakeServer, network: NetworkMonitor): ApiClient {
  function createSession({ email, password, nickname }: SignUpRequest): UserSession {
    const account =
      server.accountsByEmail.get(email) ?? createFakeAccount(email, password, nickname);
    if (password !== account.password) throw new ApiError(401, 'invalid_credentials');
    const token = randomUUID();
    server.accountsByEmail.set(email, account);
    server.accountsByToken.set(token, account);
    return { token, user: account.user };
  }

  return {
    portalUrl: 'https://example.com/portal',
    async getCatalogue() {
      await assertOnline(network);
      return server.catalogueText;
    },
    async createCigarReport(report) {
      await assertOnline(network);
      server.cigarReports.push(report);
    },
    async signUp(request) {
      await assertOnline(network);
      if (server.accountsByEmail.has(request.email)) throw new ApiError(409, 'email_taken');
      const nicknames = [...server.accountsByEmail.values()].map(({ user }) => user.nickname);
      if (nicknames.includes(request.nickname)) throw new ApiError(409, 'nickname_taken');
      return createSession(request);
    },
    async signIn(request) {
      await assertOnline(network);
      return createSession({ ...request, nickname: request.email.replace(/@.*/, '') });
    },
    requestPasswordReset: () => assertOnline(network),
    createSessionClient: (options) => createFakeSessionClient(server, network, options),
  };
}
