import { useEffect, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { radius, shadows, sizes, spacing } from '@/constants/theme';
import { useSafeBottom } from '@/hooks/useBottomInset';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';

const MESSAGE_DURATION_MS = 8000;

/** Mounted once, above all screens. Screens call `snackbar.showMessage`. */
export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const { snackbar } = useStores();
  const message = useStore(snackbar, (state) => state.message);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // Clears the tab bar, and a form's footer, which is as high.
  const bottom = Math.max(useSafeBottom(), keyboardHeight + spacing.md) + sizes.tabBar + spacing.sm;

  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(snackbar.expireMessage, MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, snackbar]);

  if (!message) return null;
  return (
    <Animated.View
      entering={FadeInDown}
      onLayout={(event) => snackbar.setHeight(event.nativeEvent.layout.height)}
      style={[styles.snackbar, { bottom }]}
    >
      <AppText color="headerText" style={styles.text}>
        {message.text}
      </AppText>
      {message.action && (
        <Touchable onPress={snackbar.pressAction} style={styles.action}>
          <AppText variant="bodyStrong" color="headerAccent">
            {message.action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.snackbarBackground,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
