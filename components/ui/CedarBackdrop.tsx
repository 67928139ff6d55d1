import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { cedarColors } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useTheme';

interface CedarBackdropProps {
  variant: 'thumbnail' | 'hero';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Light in both themes, so its children always get the light theme's colours. */
export function CedarBackdrop({ variant, style, children }: CedarBackdropProps): ReactElement {
  return (
    <LinearGradient
      colors={[cedarColors.light, cedarColors.dark]}
      start={{ x: 0.4, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      style={[styles.backdrop, styles[variant], style]}
    >
      <ColorSchemeContext value="light">{children}</ColorSchemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.input },
  hero: { minHeight: 140, padding: spacing.xl, borderRadius: radius.card },
});
