import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SIZE_FONT_SCALE, radius, shadows, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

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
  const label =
    unreadCount > 0 ? t('chat.newMessages', { count: unreadCount }) : t('chat.latestMessages');

  return (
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
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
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
