import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/screen/Screen';
import { spacing } from '@/constants/theme';
import { useSafeBottom } from '@/hooks/useBottomInset';
import { createThemedStyles } from '@/hooks/useTheme';
import { EMBLEM_CIGAR } from '@/services/illustration/cigarGeometry';

// On a shorter phone, the emblem would push the main button out of view.
const MIN_HEIGHT_FOR_EMBLEM = 700;

interface HeroScreenProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen whose header extends into a dark panel with the app's emblem. */
export function HeroScreen({
  title,
  subtitle,
  leading = null,
  footer,
  children,
}: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeBottom();
  const hasRoomForEmblem = useWindowDimensions().height >= MIN_HEIGHT_FOR_EMBLEM;

  return (
    <Screen title="" leading={leading}>
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View style={styles.hero}>
          {hasRoomForEmblem && (
            <View style={styles.emblem}>
              <CigarIllustration cigar={EMBLEM_CIGAR} smokedThirds={0.5} />
            </View>
          )}
          <AppText variant="tabTitle" color="headerText" align="center" role="heading">
            {title}
          </AppText>
          <AppText color="headerTextSecondary" align="center">
            {subtitle}
          </AppText>
        </View>
        <View style={styles.content}>{children}</View>
        {/* Scrolls with the page, so that a small phone shows the price before the button. */}
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xl,
    backgroundColor: colors.headerBackground,
  },
  emblem: { width: 256 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
