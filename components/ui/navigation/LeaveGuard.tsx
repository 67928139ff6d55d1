import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/overlay/Dialog';

interface LeaveGuardProps {
  hasUnsavedChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button, the back gesture or a close button drops unsaved changes. */
export function LeaveGuard({ hasUnsavedChanges, onDiscard }: LeaveGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      action={{ label: t('common.discard'), onPress: discardChanges }}
      isDestructive
      closeLabel={t('common.keepEditing')}
      onClose={() => setBlockedAction(null)}
    />
  );
}
