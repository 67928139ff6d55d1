import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatMessageDay, formatMessageTime, type ChatRow } from '@/services/chat/chatRows';
import type { ChatRoom } from '@/stores/chat/chatRoom';

import { SendFailure } from './SendFailure';

interface MessageRowProps {
  row: ChatRow;
  room: ChatRoom;
  onOpenMenu: (row: ChatRow) => void;
}

export function MessageRow({ row, room, onOpenMenu }: MessageRowProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useServices();
  const styles = useStyles();
  const hasFailed = row.status !== 'sent' && row.status !== 'queued';
  const bubbleStyle = [
    styles.bubble,
    row.isOwn && styles.ownBubble,
    row.status !== 'sent' && styles.unsentBubble,
  ];
  const text = <AppText color={row.isOwn ? 'onPrimary' : 'text'}>{row.text}</AppText>;

  return (
    <View style={[styles.row, row.isOwn && styles.ownRow, hasFailed && styles.failedRow]}>
      {row.isFirstOfDay && (
        <AppText role="heading" variant="caption" color="textSecondary" style={styles.day}>
          {formatMessageDay(row.sentAt, clock.now(), formatter)}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.byline}>
        <AppText variant="captionStrong" color="accentText">
          {row.isOwn ? t('chat.you') : row.nickname}
        </AppText>{' '}
        {row.status === 'queued' ? t('chat.sending') : formatMessageTime(row.sentAt, formatter)}
      </AppText>
      {row.isOwn && !hasFailed ? (
        <View style={bubbleStyle}>{text}</View>
      ) : (
        <Touchable
          accessibilityHint={t('chat.menu.hint')}
          onPress={() => onOpenMenu(row)}
          onLongPress={() => onOpenMenu(row)}
          style={bubbleStyle}
        >
          {text}
        </Touchable>
      )}
      {hasFailed && <SendFailure row={row} room={room} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingBottom: spacing.md },
  ownRow: { alignItems: 'flex-end' },
  failedRow: { paddingBottom: 0 },
  day: { alignSelf: 'center', marginVertical: spacing.md },
  byline: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
  bubble: {
    minWidth: sizes.touchTarget,
    maxWidth: '82%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  ownBubble: { backgroundColor: colors.primary },
  // Keeps the text's contrast above 4.5:1 in both themes.
  unsentBubble: { opacity: 0.78 },
}));
