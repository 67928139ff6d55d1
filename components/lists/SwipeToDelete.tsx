import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

// Leaves the screen's leading edge to the iOS back gesture.
const HIT_SLOP = { left: -spacing.xxl };

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** The button is hidden from screen readers, so `children` must offer a delete action to them. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function closeAndDelete(swipeable: SwipeableMethods): void {
    swipeable.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      hitSlop={HIT_SLOP}
      overshootFriction={8}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable aria-hidden onPress={() => closeAndDelete(swipeable)} style={styles.action}>
          <Icon name="delete" color="onPrimary" />
          <AppText variant="captionStrong" color="onPrimary">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
}));
