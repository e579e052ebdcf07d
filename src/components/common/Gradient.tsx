import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

const LINEAR_AXES = {
  down: { x1: 0, y1: 0, x2: 0, y2: 1 },
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
  upRight: { x1: 0.2, y1: 0.9, x2: 1, y2: 0 },
  downRight: { x1: 0, y1: 0, x2: 1, y2: 1 },
};

interface GradientProps {
  color: string;
  direction: keyof typeof LINEAR_AXES | 'radial';
  /** Evenly spaced opacities of `color`, from the start or the centre. */
  opacities: number[];
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

export function Gradient({
  color,
  direction,
  opacities,
  style = StyleSheet.absoluteFill,
}: GradientProps): ReactElement {
  const gradientId = useId();
  const stops = opacities.map((opacity, index) => (
    <Stop
      key={index}
      offset={index / (opacities.length - 1)}
      stopColor={color}
      stopOpacity={opacity}
    />
  ));
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          {direction === 'radial' ? (
            <RadialGradient id={gradientId}>{stops}</RadialGradient>
          ) : (
            <LinearGradient id={gradientId} {...LINEAR_AXES[direction]}>
              {stops}
            </LinearGradient>
          )}
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
