export interface BillingPackage {
  id: string;
  period: 'monthly' | 'yearly' | 'lifetime';
  priceCents: number;
  currency: string;
}

export interface Entitlement {
  premium: boolean;
  source: string;
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** Every method rejects when the app store is unreachable. */
export interface Billing {
  getPackages: () => Promise<BillingPackage[]>;
  purchase: (packageId: string) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

export const FREE_ENTITLEMENT: Entitlement = { premium: false, source: 'none', expiresAt: null };
