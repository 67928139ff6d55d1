import { useState } from 'react';

import { useStores } from '@/hooks/useStores';

type BillingAction = 'purchase' | 'restore';
type BillingProblem = 'refused' | 'nothingToRestore' | 'unreachable';

interface Purchase {
  pendingAction: BillingAction | null;
  problem: BillingProblem | null;
  purchasePackage: (packageId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function usePurchase(): Purchase {
  const { entitlement } = useStores();
  const [pendingAction, setPendingAction] = useState<BillingAction | null>(null);
  const [problem, setProblem] = useState<BillingProblem | null>(null);

  async function trackAction(action: BillingAction, outcome: Promise<string>): Promise<void> {
    setPendingAction(action);
    setProblem(null);
    try {
      const status = await outcome;
      if (status === 'refused' || status === 'nothingToRestore') setProblem(status);
    } catch {
      setProblem('unreachable');
    }
    setPendingAction(null);
  }

  return {
    pendingAction,
    problem,
    purchasePackage: (packageId) => trackAction('purchase', entitlement.purchasePackage(packageId)),
    restorePurchases: () => trackAction('restore', entitlement.restorePurchases()),
  };
}
