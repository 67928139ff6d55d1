import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type RefObject } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { countUnreadRows, type ChatRow } from '@/services/chat/chatRows';
import type { ChatRoom } from '@/stores/chatRoom';

import { HistoryStatus } from './HistoryStatus';
import { LatestMessagesButton } from './LatestMessagesButton';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { RoomPlaceholder } from './RoomStatus';
import { useKeyboardOffset } from './useKeyboardOffset';

/** The list follows new messages while its end is within this fraction of its height. */
const END_THRESHOLD = 0.1;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

interface MessageListProps {
  listRef: RefObject<FlashListRef<ChatRow> | null>;
  room: ChatRoom;
  rows: ChatRow[];
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
}

function MessageScrollView(props: ScrollViewProps): ReactElement {
  const keyboardOffset = useKeyboardOffset();
  return <KeyboardChatScrollView {...props} offset={keyboardOffset} />;
}

/** Stays mounted without rows: `KeyboardChatScrollView` ignores a keyboard that opened before it. */
export function MessageList({ listRef, room, rows }: MessageListProps): ReactElement {
  const [menu, setMenu] = useState<{ row: ChatRow; isVisible: boolean } | null>(null);
  // The rows as they were when the reader scrolled up. Null while the reader is at the end.
  const [readRows, setReadRows] = useState<ChatRow[] | null>(null);
  const isAtEnd = readRows === null;

  function trackScroll(event: NativeScrollEvent): void {
    setReadRows(isNearEnd(event) ? null : (readRows ?? rows));
  }

  // The list shrinks when the composer grows or a notice appears.
  function keepEndVisible(): void {
    if (isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function openMenu(row: ChatRow): void {
    Keyboard.dismiss();
    setMenu({ row, isVisible: true });
  }

  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <MessageRow row={item} room={room} onOpenMenu={openMenu} />}
        renderScrollComponent={MessageScrollView}
        ListHeaderComponent={<HistoryStatus feed={room.feed} />}
        ListEmptyComponent={<RoomPlaceholder feed={room.feed} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={room.feed.loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={(event) => trackScroll(event.nativeEvent)}
        // Distances to the end exclude the keyboard's inset, so scrolling up closes the keyboard.
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <LatestMessagesButton
          unreadCount={countUnreadRows(rows, readRows)}
          onPress={() => listRef.current?.scrollToEnd()}
        />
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
