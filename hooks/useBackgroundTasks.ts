import { useEffect } from 'react';

import { useAutoSync } from './useAutoSync';
import { useResumeEffect } from './useResumeEffect';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** The work that runs whichever screen is open. */
export function useBackgroundTasks(): void {
  const { catalogue, cigarReports, entitlement } = useStores();
  const { sharing } = useServices();

  useEffect(() => {
    void catalogue.refreshCatalogue();
  }, [catalogue]);
  useResumeEffect(entitlement.refreshEntitlement);
  useResumeEffect(cigarReports.sendPendingReports);
  useResumeEffect(sharing.removeExpiredFiles);
  useAutoSync();
}
