import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True when a narrow window or large text leaves a row no room for decoration. */
export function useIsLayoutCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
