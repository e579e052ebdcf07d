import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's measured width, and the `onLayout` handler that measures it. */
export function useLayoutWidth(initialWidth = 0): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A hidden screen reports 0; keeping the last width avoids a second layout when it returns.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }, []);
  return [width, handleLayout];
}
