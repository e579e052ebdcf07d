import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, radius, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { layOutChart, type ChartData, type ChartLayout } from '../../domain/chart/chartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { joinCaption } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { ChartPlot } from './ChartPlot';

const HEIGHT = 164;
const CARD_INSET = 2 * (SCREEN_GUTTER + spacing.lg + 1);
const DRAG_THRESHOLD = 6;
const CURSOR_SIZE = 12;
/** How long the cursor remains after the touch ends. */
const CURSOR_TIMEOUT_MS = 3000;

interface GravityChartProps extends ChartData {
  color: string;
  /** The number of stored readings, when `readings` is a reduced series. */
  readingCount?: number;
}

/** Plots gravity against time. Touching or dragging shows the nearest reading. */
export function GravityChart({
  readings,
  secondSeries,
  comparedReadings,
  forecast,
  additionTimes,
  color,
  readingCount = readings.length,
}: GravityChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { units, formatDate, formatGravity } = useFormatter();
  // The estimate is exact inside a full-width card, which saves a second layout.
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width - CARD_INSET);
  const [cursor, setCursor] = useState<{ x: number; isHeld: boolean } | null>(null);
  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
    onBegin: ({ x }) => setCursor({ x, isHeld: true }),
    onUpdate: ({ x }) => setCursor({ x, isHeld: true }),
    onFinalize: () => setCursor(current => current && { ...current, isHeld: false }),
  });
  useEffect(() => {
    if (!cursor || cursor.isHeld) return undefined;
    const timeout = setTimeout(() => setCursor(null), CURSOR_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [cursor]);

  const area = useMemo(
    () => ({ left: 44, right: width - (secondSeries ? 32 : 8), top: 6, bottom: HEIGHT - 26 }),
    [width, secondSeries],
  );
  const layout = useMemo(
    () =>
      readings.length > 0 &&
      layOutChart(
        { readings, secondSeries, comparedReadings, forecast, additionTimes },
        units.gravityUnit,
        area,
      ),
    [readings, secondSeries, comparedReadings, forecast, additionTimes, units.gravityUnit, area],
  );
  const firstReading = readings[0];
  const latestReading = readings.at(-1);
  if (!layout || !firstReading || !latestReading) return null;

  const summary = t(
    readingCount === 1 ? 'analysis.chart.summarySingle' : 'analysis.chart.summary',
    {
      count: readingCount,
      first: formatGravity(firstReading.sg),
      firstDate: formatDate(firstReading.takenAt),
      latest: formatGravity(latestReading.sg),
      latestDate: formatDate(latestReading.takenAt),
    },
  );

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={styles.chart}>
        <ChartPlot layout={layout} area={area} width={width} height={HEIGHT} color={color} />
        {cursor && <ChartCursor layout={layout} cursorX={cursor.x} width={width} color={color} />}
      </View>
    </GestureDetector>
  );
}

interface ChartCursorProps {
  layout: ChartLayout;
  cursorX: number;
  width: number;
  color: string;
}

function ChartCursor({ layout, cursorX, width, color }: ChartCursorProps): ReactElement {
  const { formatDateTime, formatGravity } = useFormatter();
  const { x, y, sample } = layout.readingPoints.reduce((nearest, point) =>
    Math.abs(point.x - cursorX) <= Math.abs(nearest.x - cursorX) ? point : nearest,
  );
  const isInUpperHalf = y < HEIGHT / 3;

  return (
    <View style={styles.overlay}>
      <View style={[styles.rule, { left: x }]} />
      <View
        style={[
          styles.cursor,
          { left: x - CURSOR_SIZE / 2, top: y - CURSOR_SIZE / 2, backgroundColor: color },
        ]}
      />
      {/* The spacers move the tooltip with the cursor and keep it inside the chart. */}
      <View style={[styles.tooltipRow, { top: isInUpperHalf ? y + 14 : y - 42 }]}>
        <View style={{ flexGrow: x }} />
        <View style={styles.tooltip}>
          <AppText variant="badge" isTabular maxFontSizeMultiplier={1.3}>
            {joinCaption(formatGravity(sample.sg), formatDateTime(sample.takenAt))}
          </AppText>
        </View>
        <View style={{ flexGrow: width - x }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 24,
    width: 1,
    backgroundColor: colors.borderStrong,
  },
  cursor: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
  tooltipRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.elevated,
  },
});
