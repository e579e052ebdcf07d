import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's measured size, and the `onLayout` handler that measures it. */
export type LayoutMeasurement = [number, (event: LayoutChangeEvent) => void];

export function useLayoutSize(dimension: 'width' | 'height', initialSize = 0): LayoutMeasurement {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A hidden screen reports 0; keeping the last size avoids a second layout when it returns.
      if (layout[dimension] > 0) setSize(layout[dimension]);
    },
    [dimension],
  );
  return [size, handleLayout];
}
