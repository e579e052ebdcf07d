import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyAlpha, colors, radius } from '../../constants/theme';

const BOWL_PATH =
  'M7 2h14c1.6 4.4 3 8.6 3 12.5C24 20.6 19.6 24.5 14 24.5S4 20.6 4 14.5C4 10.6 5.4 6.4 7 2z';
const STEM_PATH = 'M14 24.5V37M8 38h12';
const WINE_PATH = 'M6.2 12.5h15.6c.1.7.2 1.4.2 2 0 5-3.5 8-8 8s-8-3-8-8c0-.6.1-1.3.2-2z';

/** A glass of wine of this `color`, on a tinted tile. */
export function WineGlass({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: applyAlpha(color, 0.14) }]}>
      <Svg width={28} height={40} viewBox="0 0 28 40">
        <Path d={WINE_PATH} fill={color} />
        <Path
          d={`${BOWL_PATH}${STEM_PATH}`}
          fill="none"
          stroke={colors.glass}
          strokeWidth={1.3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 58,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
