import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the card one button, which a screen reader names by its text. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View {...props} style={[styles.card, style]} />;
  return <Touchable {...props} onPress={() => onPress()} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
