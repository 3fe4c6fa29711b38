import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_WIDTH = 320;

/** True on a narrow screen or with large text, where decorative icons give their width to words. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_COMPACT_WIDTH;
}
