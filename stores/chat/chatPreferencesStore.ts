import { memoize, omit, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { unsentMessageSchema } from '@/services/chat/outbox';
import type { Services } from '@/services/services';
import { createPersistedStore, type PersistedStore } from '@/stores/persistedStore';
import type { ReadonlyStore } from '@/stores/readonlyStore';

const chatAccountSchema = z.object({
  hasAcceptedRules: z.boolean(),
  draft: z.string(),
  outbox: z.array(unsentMessageSchema),
  hiddenMessageIds: z.array(z.string()),
  /** The hidden messages whose report has not reached the server. */
  pendingReportIds: z.array(z.string()),
  blockedUsers: z.array(z.object({ id: z.string(), nickname: z.string() })),
});

type ChatAccount = z.infer<typeof chatAccountSchema>;

interface ChatPreferences {
  accounts: Record<string, ChatAccount>;
}

const DEFAULT_CHAT_ACCOUNT: ChatAccount = {
  hasAcceptedRules: false,
  draft: '',
  outbox: [],
  hiddenMessageIds: [],
  pendingReportIds: [],
  blockedUsers: [],
};

/** What the chat keeps on this phone for one account. */
export interface ChatAccountStore extends ReadonlyStore<ChatAccount> {
  update: (getChanges: (account: ChatAccount) => Partial<ChatAccount>) => Promise<void>;
  blockUser: (user: ChatAccount['blockedUsers'][number]) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
}

/** Keyed by user id, so that nothing passes to the next account that signs in on this phone. */
export interface ChatPreferencesStore {
  load: () => Promise<boolean>;
  getAccountStore: (userId: string) => ChatAccountStore;
  removeAccount: (userId: string) => Promise<void>;
}

function createAccountStore(
  store: PersistedStore<ChatPreferences>,
  userId: string,
): ChatAccountStore {
  function selectAccount({ accounts }: ChatPreferences): ChatAccount {
    return accounts[userId] ?? DEFAULT_CHAT_ACCOUNT;
  }

  const update: ChatAccountStore['update'] = (getChanges) =>
    store.update((state) => {
      const account = selectAccount(state);
      return { accounts: { ...state.accounts, [userId]: { ...account, ...getChanges(account) } } };
    });

  return {
    getState: () => selectAccount(store.getState()),
    getInitialState: () => DEFAULT_CHAT_ACCOUNT,
    subscribe: (listener) =>
      store.subscribe((state, previous) => listener(selectAccount(state), selectAccount(previous))),
    update,
    blockUser: (user) =>
      update(({ blockedUsers }) => ({
        blockedUsers: uniqBy([...blockedUsers, user], ({ id }) => id),
      })),
    unblockUser: (blockedUserId) =>
      update(({ blockedUsers }) => ({
        blockedUsers: blockedUsers.filter(({ id }) => id !== blockedUserId),
      })),
  };
}

export function createChatPreferencesStore(services: Services): ChatPreferencesStore {
  const store = createPersistedStore(services, {
    key: 'chatPreferences',
    schema: z.object({ accounts: z.record(z.string(), chatAccountSchema) }),
    defaultState: { accounts: {} },
  });

  return {
    load: store.load,
    getAccountStore: memoize((userId: string) => createAccountStore(store, userId)),
    removeAccount: (userId) =>
      store.update(({ accounts }) => ({ accounts: omit(accounts, [userId]) })),
  };
}
