import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingCount } from '@/components/cloud/usePendingCount';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/overlay/Dialog';
import type { OverlayProps } from '@/components/ui/overlay/Overlay';
import { useStores } from '@/hooks/useStores';

export function SignOutDialog(overlayProps: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useStores();
  const pendingCount = usePendingCount();

  return (
    <Dialog
      {...overlayProps}
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      action={{ label: t('account.signOut.action'), onPress: session.signOut }}
    >
      {pendingCount > 0 && (
        <AppText variant="bodyStrong" color="accentText" align="center">
          {t('account.signOut.pending', { count: pendingCount })}
        </AppText>
      )}
    </Dialog>
  );
}
