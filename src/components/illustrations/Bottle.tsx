import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, wineColors } from '../../constants/theme';
import type { WineStyle } from '../../domain/records/batch';

const VIEW_WIDTH = 32;
const VIEW_HEIGHT = 120;
const BODY_PATH =
  'M11.5 20v12c0 9-9.5 11-9.5 24v59a4 4 0 0 0 4 4h20a4 4 0 0 0 4-4V56c0-13-9.5-15-9.5-24V20z';

interface BottleProps {
  wineStyle: WineStyle;
  height: number;
  isEmpty?: boolean;
}

export const Bottle = memo(function Bottle({
  wineStyle,
  height,
  isEmpty = false,
}: BottleProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path d={BODY_PATH} fill={wineColors[wineStyle]} fillOpacity={isEmpty ? 0.22 : 0.92} />
        <Rect
          x={11}
          y={1}
          width={10}
          height={21}
          rx={2}
          fill={colors.foil}
          stroke={colors.accent}
          strokeOpacity={0.3}
          strokeWidth={0.8}
        />
        <Path
          d="M6.5 62v-6c0-4 1-7 3-10"
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.45}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Rect
          x={4.5}
          y={68}
          width={23}
          height={32}
          rx={2}
          fill={colors.paper}
          fillOpacity={isEmpty ? 0.4 : 1}
        />
        <Path
          d="M9 78h14M11 84h10M13 90h6"
          stroke={colors.foil}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
