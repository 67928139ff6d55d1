import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SIZE_FONT_SCALE, radius, shadows, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { useKeyboardOffset } from './useKeyboardOffset';

interface LatestMessagesButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function LatestMessagesButton({
  unreadCount,
  onPress,
}: LatestMessagesButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardOffset = useKeyboardOffset();
  const label =
    unreadCount > 0 ? t('chat.newMessages', { count: unreadCount }) : t('chat.latestMessages');

  return (
    <KeyboardStickyView offset={{ opened: keyboardOffset }} style={styles.anchor}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
        <Icon name="arrowDown" size={20} color="headerAccent" />
        {unreadCount > 0 && (
          <AppText
            variant="captionStrong"
            color="headerText"
            maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </Touchable>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.snackbarBackground,
    boxShadow: shadows.floating,
  },
  label: { marginHorizontal: spacing.xs },
}));
