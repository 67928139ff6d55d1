import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';
import type { ListName } from '@/services/lists/listItem';

export function EmptyList({ list, onAdd }: { list: ListName; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={list === 'humidor' ? 'humidor' : 'bookmark'}
      title={t(`lists.${list}.emptyTitle`)}
      message={t(`lists.${list}.emptyMessage`)}
      action={{ label: t('lists.addFirst'), onPress: onAdd }}
    />
  );
}

export function NoMatchingItems({ onClearQuery }: { onClearQuery: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search"
      title={t('common.noResults')}
      message={t('lists.noResultsMessage')}
      action={{ label: t('lists.showAll'), onPress: onClearQuery }}
    />
  );
}

/** Shown on both lists, because an unreadable row could belong to either. */
export function UnreadableItemsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useStore(useStores().listItems, (state) => state.unreadableCount);
  if (count === 0) return null;

  return (
    <View style={styles.notice}>
      <Notice
        icon="warning"
        tone="danger"
        title={t('lists.unreadableTitle', { count })}
        message={t('journal.unreadableMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
