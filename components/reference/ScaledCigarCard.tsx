import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { radius, spacing } from '@/constants/theme';
import type { DrawableCigar } from '@/services/illustration/cigarGeometry';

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
  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.title}>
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
  title: { flexGrow: 1, flexBasis: '45%' },
  backdrop: { minHeight: 0, padding: spacing.xs, borderRadius: radius.tile },
});
