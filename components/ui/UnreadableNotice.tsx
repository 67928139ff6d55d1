import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';

import { Notice } from './Notice';

const TITLE_KEYS = {
  tastings: 'journal.unreadableTitle',
  listItems: 'lists.unreadableTitle',
} as const;

interface UnreadableNoticeProps {
  storeName: keyof typeof TITLE_KEYS;
}

/** Says, above a list, how many of a store's records could not be read. */
export function UnreadableNotice({ storeName }: UnreadableNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const count = useStore(useStores()[storeName], (state) => state.unreadableCount);
  if (count === 0) return null;

  return (
    <View style={styles.notice}>
      <Notice
        icon="warning"
        tone="danger"
        title={t(TITLE_KEYS[storeName], { count })}
        message={t('journal.unreadableMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
