import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { listChatRows, type ChatRow } from '@/services/chat/chatRows';
import { createChatRoom, type ChatRoom } from '@/stores/chat/chatRoom';
import type { Session } from '@/stores/sessionStore';

function useIsInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}

/** The room polls while its screen is focused and the app is in the foreground. */
export function useChatRoom(session: Session): ChatRoom {
  const services = useServices();
  const { chatPreferences } = useStores();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const room = useMemo(
    () => createChatRoom(services, session, chatPreferences),
    [services, session, chatPreferences],
  );

  useEffect(() => {
    if (isFocused && isInForeground) return room.feed.startPolling();
  }, [room, isFocused, isInForeground]);

  return room;
}

export function useChatRows({ feed, account, user }: ChatRoom): ChatRow[] {
  const timeline = useStore(feed, (state) => state.timeline);
  // Selected one by one, because `account` also changes with each keystroke of the draft.
  const outbox = useStore(account, (state) => state.outbox);
  const hiddenMessageIds = useStore(account, (state) => state.hiddenMessageIds);
  const blockedUsers = useStore(account, (state) => state.blockedUsers);

  return useMemo(
    () => listChatRows(timeline, { outbox, hiddenMessageIds, blockedUsers }, user),
    [timeline, outbox, hiddenMessageIds, blockedUsers, user],
  );
}
