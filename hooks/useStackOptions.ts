import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from './useTheme';

/** Screens draw their own header, so the navigator's is off. */
export function useStackOptions(
  animation: 'default' | 'slide_from_bottom',
): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: isMotionReduced ? 'fade' : animation,
  };
}
