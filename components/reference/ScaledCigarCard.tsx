import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { radius, spacing } from '@/constants/theme';
import type { DrawableCigar } from '@/services/illustration/cigarGeometry';

// At large text sizes the value wraps below the title, whose words would otherwise break.
const MIN_TITLE_WIDTH = 116;

interface ScaledCigarCardProps {
  cigar: DrawableCigar;
  /** The same for every card of a list. */
  frameLengthMm: number;
  title: string;
  value: string;
  caption?: string;
  tag?: ReactNode;
  onPress?: () => void;
}

export function ScaledCigarCard({
  cigar,
  frameLengthMm,
  title,
  value,
  caption,
  tag,
  onPress,
}: ScaledCigarCardProps): ReactElement {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={[styles.title, { flexBasis }]}>
          {title}
        </AppText>
        {tag}
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      </View>
      <CedarBackdrop variant="hero" style={styles.backdrop}>
        <CigarIllustration cigar={cigar} frameLengthMm={frameLengthMm} />
      </CedarBackdrop>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  backdrop: { minHeight: 0, padding: spacing.xs, borderRadius: radius.tile },
});
