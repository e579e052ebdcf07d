import { useEffect, useEffectEvent, useState } from 'react';
import { Animated } from 'react-native';
import { useEaseTo } from './useEaseTo';

/** Returns a value that eases to `target`, or jumps there when the user prefers reduced motion. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, onSettled }: { initialValue?: number; onSettled?: () => void } = {},
): Animated.Value {
  const easeTo = useEaseTo();
  const [value] = useState(() => new Animated.Value(initialValue));
  const notifySettled = useEffectEvent(() => onSettled?.());

  useEffect(() => {
    easeTo(value, target, () => notifySettled());
    return () => value.stopAnimation();
  }, [value, target, easeTo]);

  return value;
}
