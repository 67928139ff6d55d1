import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** True until the network monitor reports otherwise. */
export function useIsOnline(): boolean {
  const { network, crashReporter } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    network.isOnline().then(setIsOnline, crashReporter.reportError);
    return network.subscribe(setIsOnline);
  }, [network, crashReporter]);

  return isOnline;
}
