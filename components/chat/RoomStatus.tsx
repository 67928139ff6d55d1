import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { ChatFeedStore } from '@/stores/chatFeedStore';
import type { ChatRoom } from '@/stores/chatRoom';

const FAILURE_ICONS = { offline: 'offline', serverError: 'warning' } as const;

/** Replaces the list while there is no message to show. */
export function RoomPlaceholder({ feed }: { feed: ChatFeedStore }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const connection = useStore(feed, (state) => state.connection);

  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.placeholder}>
      {connection === 'connecting' && <LoadingState label={t('chat.loading')} />}
      {connection === 'online' && (
        <EmptyState icon="chat" title={t('chat.empty.title')} message={t('chat.empty.message')} />
      )}
      {(connection === 'offline' || connection === 'serverError') && (
        <EmptyState
          icon={FAILURE_ICONS[connection]}
          title={t(`chat.${connection}.title`)}
          message={t(`chat.${connection}.message`)}
          action={{ label: t('common.tryAgain'), onPress: feed.pollNow }}
        />
      )}
    </ScrollView>
  );
}

/** Stays above the list while polls fail or the user is banned. */
export function RoomNotice({ room }: { room: ChatRoom }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { supportEmail } = useServices();
  const connection = useStore(room.feed, (state) => state.connection);
  const isBanned = useStore(room.account, ({ outbox }) =>
    outbox.some(({ status }) => status === 'banned'),
  );

  if (connection === 'offline' || connection === 'serverError') {
    return (
      <View style={styles.notice}>
        <Notice
          icon={FAILURE_ICONS[connection]}
          title={t(`chat.${connection}.title`)}
          message={t(`chat.${connection}.message`)}
        />
      </View>
    );
  }
  if (!isBanned) return null;
  return (
    <View style={styles.notice}>
      <Notice
        icon="block"
        tone="danger"
        title={t('chat.banned.title')}
        message={
          supportEmail ? t('chat.banned.appeal', { supportEmail }) : t('chat.banned.message')
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  notice: { paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
}));
