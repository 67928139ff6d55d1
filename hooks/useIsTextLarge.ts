import { useWindowDimensions } from 'react-native';

// From this scale, a title beside a picture or a control has too little room for a long word.
const LARGE_FONT_SCALE = 1.5;

export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
