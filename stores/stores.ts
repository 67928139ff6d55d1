import type { Services } from '@/services/services';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/services/settings/settings';

import { createCatalogueStore, type CatalogueStore } from './catalogueStore';
import { createChatPreferencesStore, type ChatPreferencesStore } from './chat/chatPreferencesStore';
import { createCigarReportStore, type CigarReportStore } from './cigarReportStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createListItemStore, type ListItemStore } from './listItemStore';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import { createRouteCallbackStore, type RouteCallbackStore } from './routeCallbackStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSnackbarStore, type SnackbarStore } from './snackbarStore';
import { createAutoSync, type AutoSync } from './sync/autoSync';
import { createSyncStore, type SyncStore } from './sync/syncStore';
import { createTastingStore, type TastingStore } from './tastingStore';

export interface Stores {
  settings: PersistedStore<Settings>;
  entitlement: EntitlementStore;
  catalogue: CatalogueStore;
  cigarReports: CigarReportStore;
  tastings: TastingStore;
  drafts: DraftStore;
  listItems: ListItemStore;
  session: SessionStore;
  sync: SyncStore;
  autoSync: AutoSync;
  chatPreferences: ChatPreferencesStore;
  snackbar: SnackbarStore;
  routeCallbacks: RouteCallbackStore;
}

export function createStores(services: Services): Stores {
  const entitlement = createEntitlementStore(services);
  const tastings = createTastingStore(services, entitlement);
  const listItems = createListItemStore(services);
  const session = createSessionStore(services);
  const sync = createSyncStore(services, session, { tastings, listItems });
  return {
    settings: createPersistedStore(services, {
      key: 'settings',
      schema: settingsSchema,
      defaultState: DEFAULT_SETTINGS,
    }),
    entitlement,
    catalogue: createCatalogueStore(services),
    cigarReports: createCigarReportStore(services),
    tastings,
    drafts: createDraftStore(services),
    listItems,
    session,
    sync,
    autoSync: createAutoSync({ sync, session, entitlement, tastings, listItems }),
    chatPreferences: createChatPreferencesStore(services),
    snackbar: createSnackbarStore(),
    routeCallbacks: createRouteCallbackStore(),
  };
}
