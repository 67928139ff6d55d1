import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import type { ChatFeedStore } from '@/stores/chat/chatFeedStore';

/** Heads the list while older messages remain on the server. */
export function HistoryStatus({ feed }: { feed: ChatFeedStore }): ReactElement | null {
  const { t } = useTranslation();
  const history = useStore(feed, (state) => state.history);
  if (history === 'complete') return null;

  return (
    <Button
      variant="plain"
      label={t(`chat.history.${history}`)}
      isBusy={history === 'loading'}
      onPress={feed.loadOlderMessages}
    />
  );
}
