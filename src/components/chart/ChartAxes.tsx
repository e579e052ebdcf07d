import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { colors, typography } from '../../constants/theme';
import type { ChartLayout, PlotArea } from '../../domain/chart/chartLayout';
import { countCalendarDays } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';

const LABEL_STYLE = {
  fontFamily: typography.micro.fontFamily,
  fontSize: typography.micro.fontSize,
};
const LABEL_BASELINE_OFFSET = 4;
const TIME_LABEL_OFFSET = 20;
const MIN_WIDTH_FOR_MIDDLE_LABEL = 240;

interface ChartAxesProps {
  layout: ChartLayout;
  area: PlotArea;
  width: number;
}

export function ChartAxes({ layout, area, width }: ChartAxesProps): ReactElement {
  const { units, formatDate, formatDateTime, formatFixed, formatNumber } = useFormatter();
  const start = new Date(layout.timeDomain.min);
  const end = new Date(layout.timeDomain.max);
  const middle = new Date((start.getTime() + end.getTime()) / 2);
  const isShort = countCalendarDays(start, end) < 2;
  const formatLabel = isShort ? formatDateTime : formatDate;
  const isInstant = start.getTime() === end.getTime();
  const hasMiddleLabel =
    isInstant || (!isShort && area.right - area.left >= MIN_WIDTH_FOR_MIDDLE_LABEL);

  const timeLabels = [
    { anchor: 'start', x: area.left - 6, time: start, isShown: !isInstant },
    { anchor: 'middle', x: (area.left + area.right) / 2, time: middle, isShown: hasMiddleLabel },
    { anchor: 'end', x: area.right + 6, time: end, isShown: !isInstant },
  ] as const;

  return (
    <G>
      {layout.gravityTicks.map(({ value, position }) => (
        <G key={value}>
          <Line
            x1={area.left - 6}
            x2={area.right + 6}
            y1={position}
            y2={position}
            stroke={colors.border}
          />
          <Text
            {...LABEL_STYLE}
            x={0}
            y={position + LABEL_BASELINE_OFFSET}
            fill={colors.textSecondary}
          >
            {units.gravityUnit === 'sg' ? formatFixed(value, 3) : formatNumber(value, 1)}
          </Text>
        </G>
      ))}
      {layout.secondTicks.map(({ value, position }) => (
        <Text
          key={value}
          {...LABEL_STYLE}
          x={width}
          y={position + LABEL_BASELINE_OFFSET}
          textAnchor="end"
          fill={colors.success}
        >
          {formatNumber(value, 1)}
        </Text>
      ))}
      {timeLabels
        .filter(label => label.isShown)
        .map(({ anchor, x, time }) => (
          <Text
            key={anchor}
            {...LABEL_STYLE}
            x={x}
            y={area.bottom + TIME_LABEL_OFFSET}
            textAnchor={anchor}
            fill={colors.textSecondary}
          >
            {formatLabel(time)}
          </Text>
        ))}
    </G>
  );
}
