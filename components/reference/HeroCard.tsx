import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { spacing } from '@/constants/theme';

interface HeroCardProps {
  illustration: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A card with an illustration from edge to edge above its text. */
export function HeroCard({ illustration, onPress, children }: HeroCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <CedarBackdrop variant="hero" style={styles.backdrop}>
        {illustration}
      </CedarBackdrop>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  backdrop: { minHeight: 0, paddingVertical: spacing.lg, borderRadius: 0 },
  content: { padding: spacing.card },
});
