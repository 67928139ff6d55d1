import { sortTastings } from '@/services/tastings/sortTastings';
import type { Tasting } from '@/services/tastings/tasting';
import type { Stores } from '@/stores/stores';

/** Every tasting, in the order of My Cigars and whatever its search or filter. */
export function listArchiveTastings({ tastings, settings }: Stores): Tasting[] {
  return sortTastings(tastings.getLiveRecords(), settings.getState().tastingSort);
}
