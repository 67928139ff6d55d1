import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useStores } from './useStores';

/** Returns the `catch` handler for a write to the phone's storage: tells the user and reports. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { snackbar } = useStores();

  return useCallback(
    (error) => {
      crashReporter.reportError(error);
      snackbar.showMessage({ text: t('common.saveFailed') });
    },
    [crashReporter, snackbar, t],
  );
}
