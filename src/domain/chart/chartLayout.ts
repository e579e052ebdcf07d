import { convertSgToBrix } from '../gravity';
import type { GravitySample } from '../history/dailyGravity';
import type { DryForecast } from '../history/forecast';
import { isInRange, type Range } from '../ranges';
import type { GravityUnit } from '../units';
import { createAxis } from './axis';
import { createScale, downsamplePoints, getExtent, type Point } from './series';

/** The most points that all series of one chart have together. */
const MAX_CHART_POINT_COUNT = 300;
const MAX_OVERLAY_POINT_COUNT = 60;
const FORECAST_POINT_COUNT = 8;
const MIN_GRAVITY_SPANS: Record<GravityUnit, number> = { sg: 0.01, brix: 2.5 };

export interface SecondSeries {
  samples: { takenAt: string; value: number }[];
  /** The narrowest range that its axis shows. */
  minSpan: number;
}

export interface ChartData {
  /** Oldest first, and not empty. */
  readings: GravitySample[];
  secondSeries?: SecondSeries;
  /** Another batch's readings, already moved onto this batch's days. */
  comparedReadings?: GravitySample[];
  forecast?: DryForecast | null;
  additionTimes?: string[];
}

export interface Tick {
  value: number;
  position: number;
}

/** Every coordinate is in points. */
export interface ChartLayout {
  readingPoints: (Point & { sample: GravitySample })[];
  secondPoints: Point[];
  comparedPoints: Point[];
  forecastPoints: Point[];
  additionPositions: number[];
  gravityTicks: Tick[];
  secondTicks: Tick[];
  timeDomain: Range;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function layOutChart(data: ChartData, unit: GravityUnit, area: PlotArea): ChartLayout {
  const convertSample = (sample: GravitySample): Point & { sample: GravitySample } => ({
    x: Date.parse(sample.takenAt),
    y: unit === 'sg' ? sample.sg : convertSgToBrix(sample.sg),
    sample,
  });
  const secondPoints = downsamplePoints(
    (data.secondSeries?.samples ?? []).map(({ takenAt, value }) => ({
      x: Date.parse(takenAt),
      y: value,
    })),
    MAX_OVERLAY_POINT_COUNT,
  );
  const comparedPoints = downsamplePoints(
    (data.comparedReadings ?? []).map(convertSample),
    MAX_OVERLAY_POINT_COUNT,
  );
  const forecastPoints = projectForecast(data).map(convertSample);
  const readingPoints = downsamplePoints(
    data.readings.map(convertSample),
    MAX_CHART_POINT_COUNT - secondPoints.length - comparedPoints.length - forecastPoints.length,
  );

  const gravityPoints = [...readingPoints, ...comparedPoints, ...forecastPoints];
  const timeDomain = getExtent([...gravityPoints, ...secondPoints].map(({ x }) => x));
  const scaleTime = createScale(timeDomain, area.left, area.right);

  function createVerticalAxis(
    points: Point[],
    minSpan: number,
  ): { ticks: Tick[]; positionPoint<Item extends Point>(point: Item): Item } {
    const axis = createAxis(
      points.map(({ y }) => y),
      minSpan,
    );
    const scaleValue = createScale(axis.domain, area.bottom, area.top);
    return {
      ticks: axis.ticks.map(value => ({ value, position: scaleValue(value) })),
      positionPoint: point => ({ ...point, x: scaleTime(point.x), y: scaleValue(point.y) }),
    };
  }
  const gravityAxis = createVerticalAxis(gravityPoints, MIN_GRAVITY_SPANS[unit]);
  const secondAxis =
    data.secondSeries && secondPoints.length > 0
      ? createVerticalAxis(secondPoints, data.secondSeries.minSpan)
      : null;

  const additionPositions = (data.additionTimes ?? [])
    .map(time => Date.parse(time))
    .filter(time => isInRange(time, timeDomain))
    .map(time => Math.round(scaleTime(time)));

  return {
    readingPoints: readingPoints.map(gravityAxis.positionPoint),
    comparedPoints: comparedPoints.map(gravityAxis.positionPoint),
    forecastPoints: forecastPoints.map(gravityAxis.positionPoint),
    secondPoints: secondAxis ? secondPoints.map(secondAxis.positionPoint) : [],
    additionPositions: [...new Set(additionPositions)],
    gravityTicks: gravityAxis.ticks,
    secondTicks: secondAxis?.ticks ?? [],
    timeDomain,
  };
}

/** Returns a decelerating curve from the latest reading to the forecast's target. */
function projectForecast({ readings, forecast }: ChartData): GravitySample[] {
  const latestReading = readings.at(-1);
  if (!forecast || !latestReading || forecast.expectedAt <= latestReading.takenAt) return [];
  const startTime = Date.parse(latestReading.takenAt);
  const durationMs = Date.parse(forecast.expectedAt) - startTime;
  return Array.from({ length: FORECAST_POINT_COUNT }, (_, index) => {
    const progress = index / (FORECAST_POINT_COUNT - 1);
    return {
      takenAt: new Date(startTime + progress * durationMs).toISOString(),
      sg: forecast.targetSg + (latestReading.sg - forecast.targetSg) * (1 - progress) ** 1.5,
    };
  });
}
