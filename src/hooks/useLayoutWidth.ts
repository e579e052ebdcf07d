import { useLayoutSize, type LayoutMeasurement } from './useLayoutSize';

export function useLayoutWidth(initialWidth = 0): LayoutMeasurement {
  return useLayoutSize('width', initialWidth);
}
