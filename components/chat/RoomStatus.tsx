import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { ChatFeedStore } from '@/stores/chat/chatFeedStore';
import type { ChatRoom } from '@/stores/chat/chatRoom';

const FAILURE_ICONS = { offline: 'offline', serverError: 'warning' } as const;

/** Replaces the list while there is no message to show. */
export function RoomPlaceholder({ feed }: { feed: ChatFeedStore }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const connection = useStore(feed, (state) => state.connection);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.placeholder}
    >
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

/** A scroll view shrinks, so with large text it cannot push the composer behind the keyboard. */
function Banner(props: ComponentProps<typeof Notice>): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.banner}>
      <Notice {...props} />
    </ScrollView>
  );
}

/** Stays above the list while polls fail or the user is banned. */
export function RoomNotice({ room }: { room: ChatRoom }): ReactElement | null {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const connection = useStore(room.feed, (state) => state.connection);
  const isBanned = useStore(room.account, ({ outbox }) =>
    outbox.some(({ status }) => status === 'banned'),
  );

  if (connection === 'offline' || connection === 'serverError') {
    return (
      <Banner
        icon={FAILURE_ICONS[connection]}
        title={t(`chat.${connection}.title`)}
        message={t(`chat.${connection}.message`)}
      />
    );
  }
  if (!isBanned) return null;
  return (
    <Banner
      icon="block"
      tone="danger"
      title={t('chat.banned.title')}
      message={supportEmail ? t('chat.banned.appeal', { supportEmail }) : t('chat.banned.message')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  banner: {
    flexGrow: 0,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
