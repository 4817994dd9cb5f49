import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.35;

/** Returns whether the system font scale is so large that rows should become columns. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
