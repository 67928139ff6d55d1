import { z } from 'zod';

import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistedStore';

const chatPreferencesSchema = z.object({
  hasAcceptedRules: z.boolean(),
  hiddenMessageIds: z.array(z.string()),
  blockedUsers: z.array(z.object({ id: z.string(), nickname: z.string() })),
});

export type ChatPreferencesStore = PersistedStore<z.infer<typeof chatPreferencesSchema>>;

export function createChatPreferencesStore(services: Services): ChatPreferencesStore {
  return createPersistedStore(services, {
    key: 'chatPreferences',
    schema: chatPreferencesSchema,
    defaultState: { hasAcceptedRules: false, hiddenMessageIds: [], blockedUsers: [] },
  });
}
