import { useWindowDimensions } from 'react-native';

/** The window's size divided by the text scale: large text leaves as little room as a small phone. */
export function useTextRelativeSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
