import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { bindUnitsToNumbers } from '../../domain/learn/guideText';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';

export function GuideTable({
  columns,
  rows,
}: {
  columns: string[];
  rows: string[][];
}): ReactElement {
  const { t } = useTranslation();
  // A phone's screen reader has no table semantics, so each row is read with its column names.
  const describeRow = (row: string[]): string =>
    row
      .map((value, index) => t('learn.guide.tableCell', { column: columns[index], value }))
      .join(', ');

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        {columns.map(column => (
          <AppText key={column} variant="label" color="accent" style={styles.cell}>
            {column}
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
              style={styles.cell}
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
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  cell: { flex: 1 },
});
