import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the system font is so large that side-by-side controls must stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
