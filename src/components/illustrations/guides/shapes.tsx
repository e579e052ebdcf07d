import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, wineColors } from '../../../constants/theme';
import type { Position } from './SceneView';

const BERRY_CENTERS = [
  [-16, 0],
  [-5, -2],
  [6, -2],
  [16, 1],
  [-11, 10],
  [0, 9],
  [11, 11],
  [-6, 20],
  [6, 21],
  [0, 31],
] as const;

/** In the coordinates of `Vessel`: 80 wide, from the neck at y = 37 to the base at y = 129. */
const OPEN_VESSEL_PATH =
  'M33 33v11c0 9-27 14-27 37v38a10 10 0 0 0 10 10h48a10 10 0 0 0 10-10V81c0-23-27-28-27-37V33';
const VESSEL_BASE_PATH = 'a10 10 0 0 0 10 10h48a10 10 0 0 0 10-10';
const WINE_PATHS = {
  low: `M6 104v15${VESSEL_BASE_PATH}V104z`,
  shoulder: `M6 81v38${VESSEL_BASE_PATH}V81z`,
  neck: `M33 43v1c0 9-27 14-27 37v38${VESSEL_BASE_PATH}V81c0-23-27-28-27-37v-1z`,
};

const SIPHON_TUBE_PATH = 'M37 65V14c0-14 24-13 40-3c26 16 52 30 52 60v62';

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
  opacity?: number;
  isDashed?: boolean;
}

export function Stroke({
  d,
  color = colors.glass,
  width = 1.8,
  opacity = 1,
  isDashed = false,
}: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? [4, 5] : undefined}
    />
  );
}

export function Glass({ d }: { d: string }): ReactElement {
  return (
    <Path
      d={d}
      fill={colors.white}
      fillOpacity={0.06}
      stroke={colors.glass}
      strokeOpacity={0.75}
      strokeWidth={1.8}
      strokeLinejoin="round"
    />
  );
}

export function Highlight({ d }: { d: string }): ReactElement {
  return <Stroke d={d} color={colors.white} width={2.6} opacity={0.4} />;
}

export function Sparkle({ x, y, scale = 1 }: Position & { scale?: number }): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7z"
      fill={colors.accent}
    />
  );
}

export function Leaf({ x, y, angle = 0 }: Position & { angle?: number }): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) rotate(${angle})`}
      d="M0 0C3-11 14-13 22-9C19 1 9 5 0 0z"
      fill={colors.success}
      fillOpacity={0.7}
    />
  );
}

/** A bunch of grapes or a berry, 44 wide, centred on its top row. */
export function Bunch({
  x,
  y,
  color,
  scale = 1,
}: Position & { color: string; scale?: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Stroke d="M0-5q0-9-5-14" color={colors.cork} width={2.4} />
      <Leaf x={0} y={-10} angle={-8} />
      {BERRY_CENTERS.map(([cx, cy]) => (
        <G key={`${cx},${cy}`}>
          <Circle cx={cx} cy={cy} r={6.6} fill={color} stroke={colors.foil} strokeOpacity={0.5} />
          <Circle cx={cx - 2} cy={cy - 2} r={1.4} fill={colors.white} fillOpacity={0.45} />
        </G>
      ))}
    </G>
  );
}

export function Sachet({
  x,
  y,
  angle = 0,
  color,
}: Position & { angle?: number; color: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Rect width={24} height={32} rx={2.5} fill={colors.paper} />
      <Rect y={8} width={24} height={9} fill={color} />
      <Stroke d="M6 22h12M8 27h8" color={colors.foil} width={1.5} />
    </G>
  );
}

interface OpenVesselProps extends Position {
  scale?: number;
  level: keyof typeof WINE_PATHS;
  hasLees?: boolean;
}

/** `Vessel` without its bung and airlock, holding red wine. */
export function OpenVessel({
  x,
  y,
  scale = 1,
  level,
  hasLees = false,
}: OpenVesselProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={WINE_PATHS[level]} fill={wineColors.red} fillOpacity={0.85} />
      {hasLees && <Path d={`M6 119${VESSEL_BASE_PATH}q-17-4-34-1t-34 1z`} fill={colors.cork} />}
      <Glass d={OPEN_VESSEL_PATH} />
      <Highlight d="M15 106V83c0-7 3-12 8-16" />
    </G>
  );
}

/** Two vessels joined by a siphon, 166 wide and 140 high. */
export function Siphon(): ReactElement {
  return (
    <>
      <OpenVessel x={10} y={-10} scale={0.68} level="shoulder" hasLees />
      <Rect x={2} y={78.5} width={74} height={5} rx={2} fill={colors.cork} />
      <Stroke d="M10 85v52M68 85v52M10 116h58" color={colors.cork} width={3.4} opacity={0.6} />
      <OpenVessel x={102} y={50} scale={0.68} level="low" />
      <Stroke d={SIPHON_TUBE_PATH} color={colors.paper} width={4} opacity={0.85} />
      <Stroke d={SIPHON_TUBE_PATH} color={wineColors.red} width={1.8} />
    </>
  );
}
