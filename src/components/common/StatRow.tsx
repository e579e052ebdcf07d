import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Statistic {
  label: string;
  value: string;
  onPress?(): void;
}

const MIN_CELL_WIDTH = 72;
/** The scale at which a figure stops growing. */
const MAX_FONT_SCALE = 1.6;

/** Figures side by side with dividers between them, or in two columns where one row does not fit. */
export function StatRow({ statistics }: { statistics: Statistic[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = statistics.length * MIN_CELL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const isGrid = rowWidth > width - 2 * SCREEN_GUTTER;
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, onPress }, index) => {
        const columnIndex = isGrid ? index % 2 : index;
        const cellStyle = [
          styles.cell,
          isGrid && styles.gridCell,
          columnIndex > 0 && styles.divided,
        ];
        const content = (
          <>
            <AppText variant="figure" isCentered isTabular>
              {value}
            </AppText>
            <AppText variant="caption" color={onPress ? 'accent' : 'textSecondary'} isCentered>
              {label}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            aria-label={`${label} ${value}`}
            onPress={onPress}
            style={cellStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={cellStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { flexGrow: 1, minWidth: 64, maxWidth: '100%', paddingHorizontal: spacing.xs },
  gridCell: { minWidth: '50%' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
