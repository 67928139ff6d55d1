import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CatalogueCigar } from '@/services/api/schema.gen';
import type { ReportedCigar } from '@/services/catalogue/cigarReport';

export type PickerResult =
  { kind: 'catalogue'; cigar: CatalogueCigar } | { kind: 'reported'; cigar: ReportedCigar };

/** A route cannot return a value, so the screen that opens one leaves its callback here. */
interface RouteCallbacks {
  onCigarPicked: ((result: PickerResult) => void) | null;
  onPremiumUnlocked: (() => void) | null;
}

export type RouteCallbackStore = StoreApi<RouteCallbacks>;

export function createRouteCallbackStore(): RouteCallbackStore {
  return createStore<RouteCallbacks>(() => ({ onCigarPicked: null, onPremiumUnlocked: null }));
}
