import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { spacing } from '../../constants/theme';
import { bindUnitsToNumbers } from '../../domain/learn/guideText';
import { useTextRelativeSize } from '../../hooks/useTextRelativeSize';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';

/** The narrowest window, at the default text size, in which three columns hold whole words. */
const MIN_THREE_COLUMN_WIDTH = 370;

export function GuideTable({
  columns,
  rows,
}: {
  columns: string[];
  rows: string[][];
}): ReactElement {
  const { t } = useTranslation();
  const { width } = useTextRelativeSize();
  const isNarrow = width < MIN_THREE_COLUMN_WIDTH;
  const getCellStyle = (index: number): TextStyle =>
    isNarrow && index === 0 ? styles.fullWidthCell : styles.cell;
  // A phone's screen reader has no table semantics, so each row is read with its column names.
  const describeRow = (row: string[]): string =>
    row
      .map((value, index) => t('learn.guide.tableCell', { column: columns[index], value }))
      .join(', ');

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        {columns.map((column, index) => (
          <AppText key={column} variant="label" color="accent" style={getCellStyle(index)}>
            {bindUnitsToNumbers(column)}
          </AppText>
        ))}
      </View>
      {rows.map(row => (
        <View key={row[0]} accessible role="group" aria-label={describeRow(row)} style={styles.row}>
          {row.map((value, index) => (
            <AppText
              key={index}
              variant={index === 0 ? 'caption' : 'label'}
              color={index === 0 ? 'textSoft' : 'text'}
              style={getCellStyle(index)}
            >
              {bindUnitsToNumbers(value)}
            </AppText>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  cell: { flexGrow: 1, flexBasis: '25%' },
  fullWidthCell: { width: '100%' },
});
