import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/navigation/BackButton';
import { FIXED_SIZE_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's first screen has a larger title and no back button. */
  isTabRoot?: boolean;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  isTabRoot,
  leading = isTabRoot ? null : <BackButton icon="back" />,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [trailingWidth, setTrailingWidth] = useState(sizes.touchTarget);
  // Pixel rounding can make the difference negative, which Yoga treats as no limit.
  const maxSpacerWidth = Math.max(0, trailingWidth - sizes.touchTarget);

  return (
    <View style={[styles.header, { height: top + sizes.header, paddingTop: top }]}>
      <View style={styles.side}>{leading}</View>
      {/* Balances a wider trailing side, which centres the title as far as there is room. */}
      <View style={[styles.spacer, { maxWidth: maxSpacerWidth }]} />
      <AppText
        role="heading"
        aria-hidden={title === ''}
        variant={isTabRoot ? 'tabTitle' : 'stackTitle'}
        color="headerText"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View
        style={styles.side}
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.headerBackground,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  spacer: { flexGrow: 100 },
  title: { flexGrow: 1, flexShrink: 1 },
}));
