import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Palette } from '../../../domain/labels/colors';
import type { Point } from '../../../domain/labels/geometry';

/** Artwork is drawn in label coordinates, in the palette's two colours only. */
export interface ArtworkProps extends Palette {
  hasImage: boolean;
  hasVintage: boolean;
}

/** Reflects a group about the label's vertical centre line. */
export const MIRROR_TRANSFORM = 'translate(1000 0) scale(-1 1)';

/** Returns `count` numbers from `start`, `step` apart. */
export function listSteps(count: number, start = 0, step = 1): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}

/** A four-pointed star. */
export function Star({
  x,
  y,
  radius,
  color,
}: Point & { radius: number; color: string }): ReactElement {
  return (
    <Path
      d="M0 -10Q1.2 -1.2 10 0Q1.2 1.2 0 10Q-1.2 1.2 -10 0Q-1.2 -1.2 0 -10Z"
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      fill={color}
    />
  );
}
