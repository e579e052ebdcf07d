import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useMotion } from '../context/MotionContext';

const DURATION_MS = 220;

/** Returns a value that eases to `target`, or jumps there when the user prefers reduced motion. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, onSettled }: { initialValue?: number; onSettled?: () => void } = {},
): Animated.Value {
  const { isMotionReduced, useNativeDriver } = useMotion();
  const [value] = useState(() => new Animated.Value(initialValue));
  const notifySettled = useEffectEvent(() => onSettled?.());

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      notifySettled();
      return undefined;
    }
    const animation = Animated.timing(value, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start(({ finished }) => finished && notifySettled());
    return animation.stop;
  }, [value, target, isMotionReduced, useNativeDriver]);

  return value;
}
