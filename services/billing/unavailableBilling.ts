import { FREE_ENTITLEMENT, type Billing } from './billing';

/** No store vendor is integrated: it offers no packages and never grants premium. */
export const unavailableBilling: Billing = {
  getPackages: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => FREE_ENTITLEMENT,
  getEntitlement: async () => FREE_ENTITLEMENT,
};
