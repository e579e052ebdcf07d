import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface Motion {
  isMotionReduced: boolean;
  useNativeDriver: boolean;
}

const MotionContext = createContext<Motion | null>(null);

export function MotionProvider({ children }: PropsWithChildren): ReactElement {
  const { shell } = useServices();
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  const motion = useMemo(
    () => ({ isMotionReduced, useNativeDriver: shell.hasNativeAnimationDriver }),
    [isMotionReduced, shell],
  );
  return <MotionContext value={motion}>{children}</MotionContext>;
}

export function useMotion(): Motion {
  return useRequiredContext(MotionContext, 'MotionContext');
}
