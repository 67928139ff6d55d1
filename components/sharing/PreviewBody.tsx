import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const PREVIEW_PADDING = spacing.xl;

/** Centres its content between the header and a `ScreenFooter`, and scrolls when it overflows. */
export function PreviewBody({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: PREVIEW_PADDING },
});
