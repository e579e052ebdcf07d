import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Statistic {
  label: string;
  value: string;
  onPress?(): void;
}

/** Figures side by side with dividers between them. They wrap when the text is large. */
export function StatRow({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, onPress }, index) => {
        const cellStyle = [styles.cell, index > 0 && styles.divided];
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
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
