import { useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@/hooks/useTheme';

export interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Closes the overlay, then runs `action`. */
type CloseAndRun = (action: () => void) => void;

interface ModalOverlayProps extends OverlayProps {
  position: 'center' | 'flex-end';
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * iOS cannot present a picker, a share sheet or another modal while a modal is still closing, so
 * there the action waits for `onDismiss`. Android has no such event and no such limit.
 */
export function useCloseAndRun(onClose: () => void): {
  closeAndRun: CloseAndRun;
  onDismiss: () => void;
} {
  const pendingAction = useRef<(() => void) | null>(null);

  return {
    closeAndRun(action) {
      onClose();
      if (Platform.OS === 'ios') pendingAction.current = action;
      else action();
    },
    onDismiss() {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}

/** The dimmed modal layer under dialogs and bottom sheets. */
export function Overlay({
  isVisible,
  onClose,
  onDismiss,
  position,
  children,
}: ModalOverlayProps): ReactElement {
  const styles = useStyles();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, { justifyContent: position }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
