import { isAfter } from 'date-fns';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type PurchaseResult,
} from '@/services/billing/billing';
import type { Services } from '@/services/services';

import { createPersistedStore } from './persistedStore';
import type { ReadonlyStore } from './readonlyStore';

const cachedEntitlementSchema = z.object({
  premium: z.boolean(),
  source: z.string(),
  expiresAt: z.string().nullable(),
  checkedAt: z.iso.datetime().nullable(),
});

export interface EntitlementStore extends ReadonlyStore<z.infer<typeof cachedEntitlementSchema>> {
  load: () => Promise<void>;
  refreshEntitlement: () => Promise<void>;
  purchasePackage: (packageId: string) => Promise<PurchaseResult['status']>;
  restorePurchases: () => Promise<'restored' | 'nothingToRestore'>;
}

export function createEntitlementStore(services: Services): EntitlementStore {
  const { billing, clock, crashReporter } = services;
  const cache = createPersistedStore(services, {
    key: 'entitlement',
    schema: cachedEntitlementSchema,
    defaultState: { ...FREE_ENTITLEMENT, checkedAt: null },
  });
  const store = createStore(() => cache.getState());

  // Expiry is evaluated only here: offline, a subscription may have renewed unseen.
  async function applyEntitlement({ premium, source, expiresAt }: Entitlement): Promise<void> {
    const now = clock.now();
    const isActive = premium && (expiresAt === null || isAfter(expiresAt, now));
    store.setState({ premium: isActive, source, expiresAt, checkedAt: now.toISOString() });
    // The app store has the purchase on record, so a failed write must not withhold premium.
    await cache.update(store.getState).catch(crashReporter.reportError);
  }

  return {
    ...store,

    async load() {
      await cache.load();
      store.setState(cache.getState());
    },

    async refreshEntitlement() {
      const stateAtRequest = store.getState();
      // An unreachable app store silently leaves the cached value in use.
      const entitlement = await billing.getEntitlement().catch(() => null);
      // The response is stale if a purchase or a restore completed during the request.
      if (entitlement && store.getState() === stateAtRequest) await applyEntitlement(entitlement);
    },

    async purchasePackage(packageId) {
      const result = await billing.purchase(packageId);
      if (result.status === 'purchased') await applyEntitlement(result.entitlement);
      return result.status;
    },

    async restorePurchases() {
      await applyEntitlement(await billing.restore());
      return store.getState().premium ? 'restored' : 'nothingToRestore';
    },
  };
}
