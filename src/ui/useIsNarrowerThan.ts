import { useWindowDimensions } from 'react-native';

/** Whether the window is narrower than `minWidth` points at the current font scale, where 200% halves the width. */
export function useIsNarrowerThan(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
