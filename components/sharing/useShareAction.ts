import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

interface ShareAction {
  /** Callers disable their controls meanwhile: Android rejects a second share while one is open. */
  isSharing: boolean;
  /** Runs `task`. If it rejects, shows the failure message with a retry. */
  startShare: (task: () => Promise<void>) => void;
}

export function useShareAction(failureMessage: string): ShareAction {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { snackbar } = useStores();
  const [isSharing, setIsSharing] = useState(false);

  function startShare(task: () => Promise<void>): void {
    setIsSharing(true);
    task()
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        snackbar.showMessage({
          text: failureMessage,
          action: { label: t('common.tryAgain'), onPress: () => startShare(task) },
        });
      })
      .finally(() => setIsSharing(false));
  }

  return { isSharing, startShare };
}
