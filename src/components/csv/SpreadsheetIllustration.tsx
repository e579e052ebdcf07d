import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

const ROW_OFFSETS = [44, 64, 84, 104];
const CELL_OFFSETS = [16, 62, 108];
const CURVE_POINTS = [
  { x: 122, y: 82 },
  { x: 150, y: 94 },
  { x: 180, y: 124 },
  { x: 216, y: 134 },
];

/** A spreadsheet behind the gravity curve that it becomes. */
export function SpreadsheetIllustration({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={236} height={152} viewBox="0 0 236 152">
        <Rect x={1} y={1} width={156} height={126} rx={14} fill={colors.paper} />
        <Path d="M1 32V15A14 14 0 0 1 15 1h128a14 14 0 0 1 14 14v17z" fill={colors.primary} />
        {CELL_OFFSETS.map(x => (
          <G key={x}>
            <Rect x={x} y={14} width={26} height={6} rx={3} fill={colors.paper} />
            {ROW_OFFSETS.map(y => (
              <Rect
                key={y}
                x={x}
                y={y}
                width={33}
                height={6}
                rx={3}
                fill={colors.foil}
                opacity={0.3}
              />
            ))}
          </G>
        ))}
        <Rect
          x={104}
          y={64}
          width={130}
          height={86}
          rx={14}
          fill={colors.card}
          stroke={colors.elevated}
        />
        <Path
          d="M122 82c12 1 20 5 28 12s18 24 30 30 24 9 36 10"
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {CURVE_POINTS.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={4} fill={colors.card} stroke={color} strokeWidth={2} />
        ))}
      </Svg>
    </View>
  );
}
