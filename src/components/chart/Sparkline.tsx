import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  createCurvePath,
  createScale,
  downsamplePoints,
  getExtent,
} from '../../domain/chart/series';
import type { Reading } from '../../domain/records/reading';

const WIDTH = 64;
const HEIGHT = 26;
const STROKE_WIDTH = 2;
const MAX_POINT_COUNT = 32;

export function Sparkline({
  readings,
  color,
}: {
  readings: Reading[];
  color: string;
}): ReactElement | null {
  if (readings.length < 2) return null;
  const points = downsamplePoints(
    readings.map(({ takenAt, sg }) => ({ x: Date.parse(takenAt), y: sg })),
    MAX_POINT_COUNT,
  );
  const scaleX = createScale(
    getExtent(points.map(({ x }) => x)),
    STROKE_WIDTH,
    WIDTH - STROKE_WIDTH,
  );
  const scaleY = createScale(
    getExtent(points.map(({ y }) => y)),
    HEIGHT - STROKE_WIDTH,
    STROKE_WIDTH,
  );

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={createCurvePath(points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) })))}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
