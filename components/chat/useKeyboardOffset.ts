import { spacing } from '@/constants/theme';
import { useSafeBottom } from '@/hooks/useBottomInset';

/** How much of the composer's bottom padding the open keyboard covers. */
export function useKeyboardOffset(): number {
  return useSafeBottom() - spacing.md;
}
