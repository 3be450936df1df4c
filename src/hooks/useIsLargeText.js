import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Returns whether the system font scale is too large for text columns side by side on a phone. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
