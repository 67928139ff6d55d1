import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { useSafeBottom } from '@/hooks/useBottomInset';

/**
 * Shrinks for the keyboard. `KeyboardChatScrollView` would use a content inset instead, but the
 * list's native autoscroll goes to offset 0, which on iOS is then behind the keyboard.
 */
export function ChatBody({ children }: { children: ReactNode }): ReactElement {
  // Negative, so that the keyboard covers the composer's safe-area padding.
  const keyboardOffset = spacing.md - useSafeBottom();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.body}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
