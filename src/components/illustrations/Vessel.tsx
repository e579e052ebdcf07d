import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, wineColors } from '../../constants/theme';
import type { WineStyle } from '../../domain/records/batch';

const VIEW_WIDTH = 80;
const VIEW_HEIGHT = 132;
const GLASS_PATH =
  'M33 37v7c0 9-27 14-27 37v38a10 10 0 0 0 10 10h48a10 10 0 0 0 10-10V81c0-23-27-28-27-37v-7z';
const AIRLOCK_PATH = 'M40 28V9a4.5 4.5 0 0 1 9 0v7a4.5 4.5 0 0 0 9 0V3';
const HIGHLIGHT_PATH = 'M15 106V83c0-7 3-12 8-16';
const SURFACE_Y = { full: 62, low: 96 };
const BUBBLES = [
  { cx: 38, cy: 80, r: 2 },
  { cx: 58, cy: 86, r: 1.4 },
  { cx: 44, cy: 95, r: 1.7 },
  { cx: 27, cy: 108, r: 2.3 },
  { cx: 54, cy: 111, r: 2.8 },
  { cx: 35, cy: 119, r: 1.4 },
];

interface VesselProps {
  wineStyle: WineStyle;
  height: number;
  isFermenting?: boolean;
  level?: keyof typeof SURFACE_Y;
}

/** The demijohn with its airlock. */
export const Vessel = memo(function Vessel({
  wineStyle,
  height,
  isFermenting = false,
  level = 'full',
}: VesselProps): ReactElement {
  const id = useId();
  const wineColor = wineColors[wineStyle];
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Defs>
          <ClipPath id={`${id}glass`}>
            <Path d={GLASS_PATH} />
          </ClipPath>
          <LinearGradient id={`${id}wine`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={wineColor} />
            <Stop offset={1} stopColor={wineColor} stopOpacity={0.62} />
          </LinearGradient>
        </Defs>
        <Path d={GLASS_PATH} fill={colors.white} fillOpacity={0.06} />
        <Path
          d={`M0 ${SURFACE_Y[level]}q20-4 40 0t40 0V${VIEW_HEIGHT}H0z`}
          fill={`url(#${id}wine)`}
          clipPath={`url(#${id}glass)`}
        />
        {isFermenting &&
          BUBBLES.map(bubble => (
            <Circle key={bubble.cy} {...bubble} fill={colors.white} fillOpacity={0.55} />
          ))}
        <Path
          d={HIGHLIGHT_PATH}
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.4}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d={GLASS_PATH}
          fill="none"
          stroke={colors.glass}
          strokeOpacity={0.75}
          strokeWidth={1.8}
        />
        <Path
          d={AIRLOCK_PATH}
          fill="none"
          stroke={colors.glass}
          strokeWidth={2.8}
          strokeLinecap="round"
        />
        <Rect x={30} y={28} width={20} height={10} rx={2.5} fill={colors.cork} />
      </Svg>
    </View>
  );
});
