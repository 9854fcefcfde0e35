import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Whether a line holds little text, because the screen is small or the system text size is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
