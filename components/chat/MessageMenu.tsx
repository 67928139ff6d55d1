import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/overlay/ActionSheet';
import type { OverlayProps } from '@/components/ui/overlay/Overlay';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';
import type { ChatRow } from '@/services/chat/chatRows';
import type { ChatRoom } from '@/stores/chat/chatRoom';

interface MessageMenuProps extends OverlayProps {
  /** Another user's message, or one of the user's own that was not sent. */
  row: ChatRow;
  room: ChatRoom;
}

export function MessageMenu({ row, room, ...overlayProps }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { snackbar } = useStores();
  const handleSaveError = useSaveErrorHandler();
  const { nickname, userId } = row;

  async function reportMessage(): Promise<void> {
    await room.reporter.reportMessage(row.id);
    snackbar.showMessage({ text: t('chat.menu.reported') });
  }

  async function blockUser(): Promise<void> {
    await room.account.blockUser({ id: userId, nickname });
    snackbar.showMessage({
      text: t('chat.menu.blocked', { nickname }),
      action: {
        label: t('common.undo'),
        onPress: () => room.account.unblockUser(userId).catch(handleSaveError),
      },
    });
  }

  const unsentActions: SheetAction[] = [
    {
      icon: 'edit',
      label: t('chat.edit'),
      onPress: () => room.composer.editMessage(row).catch(handleSaveError),
    },
    {
      icon: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => room.sender.removeMessages([row.id]).catch(handleSaveError),
    },
  ];
  const moderationActions: SheetAction[] = [
    {
      icon: 'flag',
      label: t('chat.menu.report'),
      caption: t('chat.menu.reportCaption'),
      onPress: () => reportMessage().catch(handleSaveError),
    },
    {
      icon: 'block',
      label: t('chat.menu.block', { nickname }),
      caption: t('chat.menu.blockCaption'),
      isDestructive: true,
      onPress: () => blockUser().catch(handleSaveError),
    },
  ];

  return (
    <ActionSheet
      {...overlayProps}
      title={row.isOwn ? t('chat.menu.unsentTitle') : t('chat.menu.title', { nickname })}
      actions={row.isOwn ? unsentActions : moderationActions}
    />
  );
}
