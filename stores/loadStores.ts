import type { Services } from '@/services/services';

import { reconcilePhotos, recoverPendingPhoto } from './photoRecovery';
import type { Stores } from './stores';

/** Reads everything that the first screen needs. Rejects if the storage itself is unavailable. */
export async function loadStores(stores: Stores, services: Services): Promise<void> {
  const [areDraftsReadable] = await Promise.all([
    stores.drafts.load(),
    stores.settings.load(),
    stores.entitlement.load(),
    stores.catalogue.load(),
    stores.cigarReports.load(),
    stores.tastings.load(),
    stores.listItems.load(),
    stores.session.load(),
    stores.sync.load(),
    stores.chatPreferences.load(),
  ]);

  await recoverPendingPhoto(stores, services).catch(services.crashReporter.reportError);

  // An unreadable value may refer to any photo.
  if (areDraftsReadable && stores.tastings.getState().unreadableCount === 0) {
    await reconcilePhotos(stores, services).catch(services.crashReporter.reportError);
  }
}
