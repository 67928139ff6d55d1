import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { loadStores } from '@/stores/loadStores';

import { FailureScreen } from './FailureScreen';

/** Renders `children` only after the stores have loaded, so nothing can overwrite unread data. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const stores = useStores();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadStores(stores, services).then(
      () => setStatus('ready'),
      (error: unknown) => {
        services.crashReporter.reportError(error);
        setStatus('failed');
      },
    );
  }, [status, stores, services]);

  if (status === 'failed')
    return <FailureScreen failure="load" onRetry={() => setStatus('loading')} />;
  return status === 'ready' ? children : null;
}
