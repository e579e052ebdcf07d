import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { clampToRange } from '../../domain/ranges';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
  color?: string;
}

export function ProgressBar({
  fraction,
  label,
  color = colors.accent,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clampToRange(fraction, { min: 0, max: 1 }) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: radius.pill },
});
