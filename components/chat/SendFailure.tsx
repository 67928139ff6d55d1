import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { sizes, spacing } from '@/constants/theme';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { ChatRow } from '@/services/chat/chatRows';
import type { ChatRoom } from '@/stores/chat/chatRoom';

/** The line under an unsent message. A refused text would be refused again, so it offers Edit. */
export function SendFailure({ row, room }: { row: ChatRow; room: ChatRoom }): ReactElement {
  const { t } = useTranslation();
  const handleSaveError = useSaveErrorHandler();
  const isRefused = row.status === 'refused';
  const reason = t(isRefused ? 'chat.refused' : 'chat.notSent');
  useAnnouncement(reason);

  function resolveFailure(): Promise<void> {
    return isRefused ? room.composer.editMessage(row) : room.sender.retryFailedMessages();
  }

  return (
    <Touchable onPress={() => resolveFailure().catch(handleSaveError)} style={styles.button}>
      <AppText variant="caption" color="danger" align="right">
        {`${reason} · `}
        <AppText variant="captionStrong" color="danger">
          {t(isRefused ? 'chat.edit' : 'chat.retry')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, padding: spacing.xs },
});
