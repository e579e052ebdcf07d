import { useCallback } from 'react';
import { Animated, Easing } from 'react-native';
import { useMotion } from '../context/MotionContext';

const DURATION_MS = 220;

/** Returns a function that eases a value to `target`, or sets it when motion is reduced. */
export function useEaseTo(): (value: Animated.Value, target: number) => void {
  const { isMotionReduced, useNativeDriver } = useMotion();
  return useCallback(
    (value, toValue) => {
      if (isMotionReduced) {
        value.setValue(toValue);
        return;
      }
      const easing = Easing.out(Easing.cubic);
      Animated.timing(value, { toValue, duration: DURATION_MS, easing, useNativeDriver }).start();
    },
    [isMotionReduced, useNativeDriver],
  );
}
