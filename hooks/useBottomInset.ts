import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

export const HasTabBarContext = createContext(false);

/** The gap under the lowest control: the home indicator's, or a margin on phones without one. */
export function useSafeBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height at the bottom of the screen that content must stay clear of, tab bar included. */
export function useBottomInset(): number {
  return useSafeBottom() + (useContext(HasTabBarContext) ? sizes.tabBar : 0);
}
