import { useCallback } from 'react';
import { Animated, Easing } from 'react-native';
import { useMotion } from '../context/MotionContext';

const DURATION_MS = 220;

/** `onSettled` is not called for an animation that is interrupted. */
type EaseTo = (value: Animated.Value, target: number, onSettled?: () => void) => void;

/** Returns a function that eases a value to `target`, or sets it when motion is reduced. */
export function useEaseTo(): EaseTo {
  const { isMotionReduced, useNativeDriver } = useMotion();
  return useCallback(
    (value, target, onSettled) => {
      if (isMotionReduced) {
        value.setValue(target);
        onSettled?.();
        return;
      }
      Animated.timing(value, {
        toValue: target,
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver,
      }).start(({ finished }) => finished && onSettled?.());
    },
    [isMotionReduced, useNativeDriver],
  );
}
