import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type FlatList } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screen/Screen';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { ChatRow } from '@/services/chat/chatRows';
import type { Session } from '@/stores/sessionStore';

import { ChatBody } from './ChatBody';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { RoomNotice, RoomPlaceholder } from './RoomStatus';
import { RulesSheet } from './RulesSheet';
import { useChatRoom, useChatRows } from './useChatRoom';

export function ChatRoomScreen({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const handleSaveError = useSaveErrorHandler();
  const room = useChatRoom(session);
  const rows = useChatRows(room);
  const hasAcceptedRules = useStore(room.account, (state) => state.hasAcceptedRules);
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [rulesSheet, setRulesSheet] = useState({ isVisible: false, needsAcceptance: false });

  function showRules({ needsAcceptance }: { needsAcceptance: boolean }): void {
    Keyboard.dismiss();
    setRulesSheet({ isVisible: true, needsAcceptance });
  }

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function sendDraft(): void {
    room.composer.sendDraft().then(scrollToLatest, handleSaveError);
  }

  function acceptRulesAndSend(): void {
    room.account.update(() => ({ hasAcceptedRules: true })).then(sendDraft, handleSaveError);
  }

  const rulesButton = (
    <IconButton
      icon="info"
      label={t('chat.rules.title')}
      onPress={() => showRules({ needsAcceptance: false })}
    />
  );

  return (
    <Screen title={t('chat.title')} trailing={rulesButton}>
      <ChatBody>
        {rows.length === 0 ? (
          <RoomPlaceholder feed={room.feed} />
        ) : (
          <>
            <RoomNotice room={room} />
            <MessageList listRef={listRef} room={room} rows={rows} onShowLatest={scrollToLatest} />
          </>
        )}
        <Composer
          composer={room.composer}
          onSend={hasAcceptedRules ? sendDraft : () => showRules({ needsAcceptance: true })}
        />
      </ChatBody>
      <RulesSheet
        isVisible={rulesSheet.isVisible}
        onAccept={rulesSheet.needsAcceptance ? acceptRulesAndSend : undefined}
        onClose={() => setRulesSheet({ ...rulesSheet, isVisible: false })}
      />
    </Screen>
  );
}
