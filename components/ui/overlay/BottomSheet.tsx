import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { TitleText } from '@/components/ui/TitleText';
import { radius, spacing } from '@/constants/theme';
import { useSafeBottom } from '@/hooks/useBottomInset';
import { createThemedStyles } from '@/hooks/useTheme';

import { Overlay, type OverlayProps } from './Overlay';

interface BottomSheetProps extends OverlayProps {
  title: string;
  /** For content that a search shortens, so that the sheet does not jump. */
  isFullHeight?: boolean;
  onDismiss?: () => void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  isFullHeight,
  children,
  ...overlayProps
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useSafeBottom();

  return (
    <Overlay {...overlayProps} position="flex-end">
      <Animated.View
        accessibilityViewIsModal
        entering={FadeInDown}
        style={[styles.sheet, isFullHeight && styles.fullHeight, { marginTop, paddingBottom }]}
      >
        <View style={styles.header}>
          <TitleText variant="heading" role="heading" style={styles.title}>
            {title}
          </TitleText>
          <IconButton
            icon="close"
            size={22}
            color="textSecondary"
            label={t('common.close')}
            onPress={overlayProps.onClose}
          />
        </View>
        {children}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1, marginLeft: spacing.xs },
}));
