import { isAfter } from 'date-fns';
import { z } from 'zod';

import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type PurchaseResult,
} from '@/services/billing/billing';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistedStore';

const cachedEntitlementSchema = z.object({
  premium: z.boolean(),
  source: z.string(),
  expiresAt: z.string().nullable(),
  checkedAt: z.iso.datetime().nullable(),
});

export interface EntitlementStore extends PersistedStore<z.infer<typeof cachedEntitlementSchema>> {
  refreshEntitlement: () => Promise<void>;
  purchasePackage: (packageId: string) => Promise<PurchaseResult['status']>;
  restorePurchases: () => Promise<'restored' | 'nothingToRestore'>;
}

export function createEntitlementStore(services: Services): EntitlementStore {
  const { billing, clock } = services;
  const store = createPersistedStore(services, {
    key: 'entitlement',
    schema: cachedEntitlementSchema,
    defaultState: { ...FREE_ENTITLEMENT, checkedAt: null },
  });

  // Expiry is evaluated only here: offline, a subscription may have renewed unseen.
  function cacheEntitlement({ premium, source, expiresAt }: Entitlement): Promise<void> {
    const now = clock.now();
    const isActive = premium && (expiresAt === null || isAfter(expiresAt, now));
    return store.update(() => ({
      premium: isActive,
      source,
      expiresAt,
      checkedAt: now.toISOString(),
    }));
  }

  return {
    ...store,

    async refreshEntitlement() {
      // An unreachable app store silently leaves the cached value in use.
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (entitlement) await cacheEntitlement(entitlement);
    },

    async purchasePackage(packageId) {
      const result = await billing.purchase(packageId);
      if (result.status === 'purchased') await cacheEntitlement(result.entitlement);
      return result.status;
    },

    async restorePurchases() {
      await cacheEntitlement(await billing.restore());
      return store.getState().premium ? 'restored' : 'nothingToRestore';
    },
  };
}
