import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView contentContainerStyle={[bodyStyles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

export const bodyStyles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
