import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

// In screen heights. The default of 21 would make each search keystroke render three times the rows.
const RENDER_WINDOW_SIZE = 7;

type InheritedProps =
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent';

interface ListBodyProps<Item> extends Pick<FlatListProps<Item>, InheritedProps> {
  /** Search field and filters, fixed above the list. */
  toolbar?: ReactNode;
  /** The list returns to its top when this changes, as after a new query or sort. */
  scrollResetKey?: string;
  hasAddButton?: boolean;
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/**
 * Not FlashList, which can throw when a search shortens its data:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListBody<Item>({
  toolbar,
  scrollResetKey,
  hasAddButton,
  ...listProps
}: ListBodyProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const paddingTop = toolbar ? 0 : spacing.md;
  const paddingBottom = useBottomInset() + spacing.xl + (hasAddButton ? sizes.addButton : 0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <FlatList
        {...listProps}
        ref={listRef}
        windowSize={RENDER_WINDOW_SIZE}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop, paddingBottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  separator: { height: spacing.sm },
});
