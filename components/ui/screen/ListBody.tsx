import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

type InheritedProps =
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent';

interface ListBodyProps<Item> extends Pick<FlashListProps<Item>, InheritedProps> {
  /** Search field and filters, fixed above the list. */
  toolbar?: ReactNode;
  /** The list returns to its top when this changes, as after a new query or sort. */
  scrollResetKey?: string;
  hasAddButton?: boolean;
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function ListBody<Item>({
  toolbar,
  scrollResetKey,
  hasAddButton,
  ...listProps
}: ListBodyProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingTop = toolbar ? 0 : spacing.md;
  const paddingBottom = useBottomInset() + spacing.xl + (hasAddButton ? sizes.addButton : 0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <FlashList
        {...listProps}
        ref={listRef}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop, paddingBottom }}
        // By default a row added at the top would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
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
