import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import { Vessel } from '../illustrations/Vessel';

const LINES = [
  { y: 50, width: 52, isTicked: true },
  { y: 84, width: 42, isTicked: true },
  { y: 118, width: 48, isTicked: false },
];

/** A clipboard beside a demijohn. */
export function ChecklistIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={132} height={172} viewBox="0 0 116 152">
        <Rect
          x={1}
          y={11}
          width={114}
          height={140}
          rx={14}
          fill={colors.card}
          stroke={colors.glass}
          strokeOpacity={0.75}
          strokeWidth={1.8}
        />
        <Rect x={36} y={2} width={44} height={18} rx={6} fill={colors.cork} />
        {LINES.map(({ y, width, isTicked }) => (
          <G key={y}>
            <Circle
              cx={25}
              cy={y}
              r={9}
              fill={isTicked ? colors.accent : 'none'}
              stroke={isTicked ? colors.accent : colors.glass}
              strokeWidth={1.8}
            />
            {isTicked && (
              <Path
                d={`M20.5 ${y}l3.3 3.4 5.8-6.6`}
                fill="none"
                stroke={colors.card}
                strokeWidth={2.2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
            <Rect x={44} y={y - 3} width={width} height={6} rx={3} fill={colors.elevated} />
          </G>
        ))}
      </Svg>
      <Vessel wineStyle="red" height={120} isFermenting />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
});
