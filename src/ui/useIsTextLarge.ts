import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when the phone's text size leaves no room for two labels side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
