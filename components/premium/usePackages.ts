import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { BillingPackage } from '@/services/billing/billing';

export interface PackageOffer {
  status: 'loading' | 'loaded' | 'failed';
  packages: BillingPackage[];
  reloadPackages: () => void;
}

export function usePackages(): PackageOffer {
  const { billing } = useServices();
  const [status, setStatus] = useState<PackageOffer['status']>('loading');
  const [packages, setPackages] = useState<BillingPackage[]>([]);

  useEffect(() => {
    if (status !== 'loading') return;
    billing.getPackages().then(
      (loadedPackages) => {
        setPackages(loadedPackages);
        setStatus('loaded');
      },
      () => setStatus('failed'),
    );
  }, [billing, status]);

  return { status, packages, reloadPackages: () => setStatus('loading') };
}
