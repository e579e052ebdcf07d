import Slider from '@react-native-community/slider';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, sizes, spacing } from '../../constants/theme';
import type { Range } from '../../domain/ranges';
import { AppText } from '../common/AppText';

const TRACK_HEIGHT = 10;

interface ValueSliderProps {
  label: string;
  /** A whole number inside `range`. */
  value: number;
  unit: string;
  range: Range;
  step?: number;
  /** Evenly spaced colours that replace the plain track. */
  trackColors?: string[];
  onChange(value: number): void;
}

export function ValueSlider({
  label,
  value,
  unit,
  range,
  step = 1,
  trackColors,
  onChange,
}: ValueSliderProps): ReactElement {
  // Writing `value` back during a drag makes the native thumb jump.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const valueText = `${value}${unit}`;

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>
        {trackColors && <ColorTrack trackColors={trackColors} />}
        <Slider
          aria-label={label}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          value={dragStartValue ?? value}
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={onChange}
          onSlidingComplete={finalValue => {
            setDragStartValue(null);
            onChange(finalValue);
          }}
          minimumTrackTintColor={trackColors ? colors.transparent : colors.accent}
          maximumTrackTintColor={trackColors ? colors.transparent : colors.elevated}
          thumbTintColor={colors.white}
          style={styles.slider}
        />
      </View>
      <AppText aria-hidden variant="caption" isTabular style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

function ColorTrack({ trackColors }: { trackColors: string[] }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={TRACK_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            {trackColors.map((color, index) => (
              <Stop key={index} offset={index / (trackColors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height={TRACK_HEIGHT}
          rx={TRACK_HEIGHT / 2}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 72 },
  control: { flex: 1, justifyContent: 'center' },
  slider: { height: sizes.touchTarget },
  track: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  value: { minWidth: 40, textAlign: 'right' },
});
