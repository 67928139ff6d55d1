import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { spacing } from '@/constants/theme';
import { countUnreadRows, type ChatRow } from '@/services/chat/chatRows';
import type { ChatRoom } from '@/stores/chat/chatRoom';

import { HistoryStatus } from './HistoryStatus';
import { LatestMessagesButton } from './LatestMessagesButton';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

/** In points from the latest message. Within it the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 60;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };
// In list heights. Each new message renders the mounted rows again, so the default of 21 is costly.
const WINDOW_SIZE = 7;

interface MessageListProps {
  listRef: Ref<FlatList<ChatRow>>;
  room: ChatRoom;
  rows: ChatRow[];
  onShowLatest: () => void;
}

/** The list is inverted: the latest message is at offset 0, and older pages load at its end. */
export function MessageList({ listRef, room, rows, onShowLatest }: MessageListProps): ReactElement {
  const rowsLatestFirst = useMemo(() => [...rows].reverse(), [rows]);
  const [menu, setMenu] = useState<{ row: ChatRow; isVisible: boolean } | null>(null);
  // The rows as they were when the reader scrolled up. Null while the list follows new messages.
  const [readRows, setReadRows] = useState<ChatRow[] | null>(null);
  const [isFarFromLatest, setIsFarFromLatest] = useState(false);
  const unreadCount = readRows ? countUnreadRows(rows, readRows) : 0;

  function trackScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    setReadRows(contentOffset.y <= AUTOSCROLL_THRESHOLD ? null : (readRows ?? rows));
    setIsFarFromLatest(contentOffset.y > layoutMeasurement.height);
  }

  // A failure waits for Retry: it can resize the footer, which fires `onEndReached` again.
  function loadAvailableHistory(): void {
    if (room.feed.getState().history === 'available') void room.feed.loadOlderMessages();
  }

  function openMenu(row: ChatRow): void {
    Keyboard.dismiss();
    setMenu({ row, isVisible: true });
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rowsLatestFirst}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <MessageRow row={item} room={room} onOpenMenu={openMenu} />}
        ListFooterComponent={<HistoryStatus feed={room.feed} />}
        windowSize={WINDOW_SIZE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={loadAvailableHistory}
        onScroll={(event) => trackScroll(event.nativeEvent)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(unreadCount > 0 || isFarFromLatest) && (
        <LatestMessagesButton unreadCount={unreadCount} onPress={onShowLatest} />
      )}
      {menu && (
        <MessageMenu {...menu} room={room} onClose={() => setMenu({ ...menu, isVisible: false })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
});
