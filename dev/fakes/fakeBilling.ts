import {
  FREE_ENTITLEMENT,
  type Billing,
  type BillingPackage,
  type Entitlement,
} from '@/services/billing/billing';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const PURCHASE_KEY = 'dev:purchasedPackage';

const SAMPLE_PACKAGES: BillingPackage[] = [
  { id: 'yearly', period: 'yearly', priceCents: 1499, currency: 'EUR' },
  { id: 'lifetime', period: 'lifetime', priceCents: 3999, currency: 'EUR' },
];

export interface FakeBilling extends Billing {
  refuseNextPurchase: () => void;
  expirePremium: () => Promise<void>;
}

/** Keeps the purchase in `storage`, so that it survives a restart as a store account's would. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  let shouldRefuse = false;

  async function getEntitlement(): Promise<Entitlement> {
    const packageId = await storage.getItem(PURCHASE_KEY);
    return packageId === null
      ? FREE_ENTITLEMENT
      : { premium: true, source: packageId, expiresAt: null };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getPackages: async () => SAMPLE_PACKAGES,

    async purchase(packageId) {
      if (shouldRefuse) {
        shouldRefuse = false;
        return { status: 'refused' };
      }
      await storage.setItem(PURCHASE_KEY, packageId);
      return { status: 'purchased', entitlement: await getEntitlement() };
    },

    refuseNextPurchase() {
      shouldRefuse = true;
    },

    expirePremium: () => storage.multiRemove([PURCHASE_KEY]),
  };
}
