import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { ChartLayout, PlotArea } from '../../domain/chart/chartLayout';
import { createCurvePath, type Point } from '../../domain/chart/series';
import { ChartAxes } from './ChartAxes';

/** Above this many readings, dots would hide the line. */
const MAX_DOT_COUNT = 24;
const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface ChartPlotProps {
  layout: ChartLayout;
  area: PlotArea;
  width: number;
  height: number;
  color: string;
}

export const ChartPlot = memo(function ChartPlot({
  layout,
  area,
  width,
  height,
  color,
}: ChartPlotProps): ReactElement {
  const gradientId = useId();
  const { readingPoints, secondPoints, comparedPoints, forecastPoints, additionPositions } = layout;
  const curvePath = createCurvePath(readingPoints);
  const markerPath = additionPositions.map(x => `M${x},${area.bottom - 4}l4,7h-8z`).join('');

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.36} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <ChartAxes layout={layout} area={area} width={width} />
      <Path
        d={`${curvePath}V${area.bottom}H${readingPoints[0]?.x}z`}
        fill={`url(#${gradientId})`}
      />
      <OverlayLine points={comparedPoints} color={colors.textSoft} />
      <OverlayLine points={secondPoints} color={colors.success} />
      {forecastPoints.length > 0 && (
        <Path
          testID="chart-forecast"
          d={createCurvePath(forecastPoints)}
          {...LINE_STYLE}
          stroke={color}
          strokeWidth={2}
          strokeDasharray="2 5"
        />
      )}
      <Path d={curvePath} {...LINE_STYLE} stroke={color} strokeWidth={2.25} />
      {readingPoints.length <= MAX_DOT_COUNT &&
        readingPoints.map(({ x, y }, index) => (
          <Circle
            key={index}
            testID="chart-point"
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.card}
            stroke={color}
            strokeWidth={2}
          />
        ))}
      {markerPath !== '' && <Path d={markerPath} fill={colors.accent} />}
    </Svg>
  );
});

function OverlayLine({ points, color }: { points: Point[]; color: string }): ReactElement | null {
  const [firstPoint] = points;
  if (!firstPoint) return null;
  if (points.length === 1) return <Circle cx={firstPoint.x} cy={firstPoint.y} r={3} fill={color} />;
  return <Path d={createCurvePath(points)} {...LINE_STYLE} stroke={color} strokeWidth={1.5} />;
}
