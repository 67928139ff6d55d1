import type { SignUpRequest } from '@/services/api/schema.gen';
import type { ListItem } from '@/services/lists/listItem';
import type { Services } from '@/services/services';
import type { Settings } from '@/services/settings/settings';
import type { Tasting } from '@/services/tastings/tasting';
import { loadStores } from '@/stores/loadStores';
import { createStores } from '@/stores/stores';

export interface DeviceState {
  isPremium?: boolean;
  tastings?: Tasting[];
  listItems?: ListItem[];
  settings?: Partial<Settings>;
  /** Signs up with this new account. */
  account?: SignUpRequest;
}

/** Creates and loads the stores as a launch of the app does. */
export async function launchStores(services: Services) {
  const stores = createStores(services);
  await loadStores(stores, services);
  return stores;
}

/** Writes `state` to a phone with empty storage and returns its stores. The age is confirmed. */
export async function seedStores(services: Services, state: DeviceState) {
  const stores = createStores(services);
  await stores.settings.update(() => ({ hasConfirmedAge: true, ...state.settings }));
  await stores.tastings.writeRecords(() => state.tastings ?? []);
  await stores.listItems.writeRecords(() => state.listItems ?? []);
  if (state.isPremium) await stores.entitlement.purchasePackage('lifetime');
  if (state.account) await stores.session.signUp(state.account);
  return stores;
}
