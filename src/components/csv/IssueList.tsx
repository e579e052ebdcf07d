import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OptionalField, RowIssue, SkipReason } from '../../domain/csv/csvTypes';
import {
  FREE_SO2_MGL_RANGE,
  PH_RANGE,
  SG_RANGE,
  TA_GL_RANGE,
  TEMPERATURE_C_RANGE,
  type Range,
} from '../../domain/ranges';
import { useFormatter } from '../../hooks/useFormatter';
import { groupByKey } from '../../utils/collections';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

const MAX_EXAMPLE_COUNT = 3;
const MAX_TEXT_LENGTH = 30;

type Issue = RowIssue<SkipReason | OptionalField>;

/** Groups `issues` by reason, and shows each group's size and first rows. */
export const IssueList = memo(function IssueList({
  title,
  issues,
}: {
  title: string;
  issues: Issue[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatGravity, formatTemperature, formatNumber } = useFormatter();
  if (issues.length === 0) return null;

  function formatRange(
    { min, max }: Range,
    formatValue = (value: number): string => formatNumber(value, 1),
  ): string {
    return t('csv.issues.range', { min: formatValue(min), max: formatValue(max) });
  }

  function describeRows(group: Issue[]): string {
    const lines = group.slice(0, MAX_EXAMPLE_COUNT).map(({ rowNumber, text }) =>
      t(text === '' ? 'csv.issues.row' : 'csv.issues.rowWithText', {
        row: rowNumber,
        text: text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : text,
      }),
    );
    const otherCount = group.length - lines.length;
    const allLines =
      otherCount > 0 ? [...lines, t('csv.issues.more', { count: otherCount })] : lines;
    return allLines.join('\n');
  }

  const ranges = {
    gravityRange: formatRange(SG_RANGE, formatGravity),
    tempRange: formatRange(TEMPERATURE_C_RANGE, formatTemperature),
    phRange: formatRange(PH_RANGE),
    taRange: formatRange(TA_GL_RANGE),
    freeSo2Range: formatRange(FREE_SO2_MGL_RANGE),
  };

  return (
    <>
      <SectionHeader title={title} count={issues.length} />
      <RowGroup>
        {[...groupByKey(issues, issue => issue.reason)].map(([reason, group]) => (
          <ListRow
            key={reason}
            title={t(`csv.issues.reasons.${reason}`, ranges)}
            description={describeRows(group)}
            trailing={
              <AppText variant="section" color="warning" isTabular>
                {group.length}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
});
