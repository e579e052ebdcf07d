import type { Range } from '../ranges';

export interface Point {
  x: number;
  y: number;
}

/** Returns the bounds of a non-empty list. */
export function getExtent(values: number[]): Range {
  return values.reduce(
    (range, value) => ({ min: Math.min(range.min, value), max: Math.max(range.max, value) }),
    { min: Infinity, max: -Infinity },
  );
}

/** Maps `domain` linearly onto `start`..`end`. A domain of zero width maps to the midpoint. */
export function createScale(domain: Range, start: number, end: number): (value: number) => number {
  const domainWidth = domain.max - domain.min;
  if (domainWidth === 0) return () => (start + end) / 2;
  return value => start + ((value - domain.min) / domainWidth) * (end - start);
}

/** Reduces points ordered by x to at most `maxCount`, keeping both ends and each bucket's extremes. */
export function downsamplePoints<Item extends Point>(points: Item[], maxCount: number): Item[] {
  if (points.length <= maxCount) return points;
  const innerPoints = points.slice(1, -1);
  const bucketCount = Math.floor((maxCount - 2) / 2);
  const extremes = Array.from({ length: bucketCount }, (_, index) => {
    const bucket = innerPoints.slice(
      Math.floor((index * innerPoints.length) / bucketCount),
      Math.floor(((index + 1) * innerPoints.length) / bucketCount),
    );
    const lowest = bucket.reduce((best, point) => (point.y < best.y ? point : best));
    const highest = bucket.reduce((best, point) => (point.y > best.y ? point : best));
    return bucket.filter(point => point === lowest || point === highest);
  });
  return [...points.slice(0, 1), ...extremes.flat(), ...points.slice(-1)];
}

/**
 * Returns an SVG path through points ordered by x. The curve is monotone between neighbours, so it
 * never shows a value beyond the two measurements that it joins.
 */
export function createCurvePath(points: Point[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${formatPoint(point.x, point.y)}`;
      const step = (point.x - previous.x) / 3;
      const startY = previous.y + step * calculateTangent(points[index - 2], previous, point);
      const endY = point.y - step * calculateTangent(previous, point, points[index + 1]);
      return `C${formatPoint(previous.x + step, startY)} ${formatPoint(point.x - step, endY)} ${formatPoint(point.x, point.y)}`;
    })
    .join('');
}

/** The harmonic mean of the two adjacent slopes, or 0 at a turning point. */
function calculateTangent(
  previous: Point | undefined,
  point: Point,
  next: Point | undefined,
): number {
  const slopeBefore = previous && calculateSlope(previous, point);
  const slopeAfter = next && calculateSlope(point, next);
  if (slopeBefore === undefined || slopeAfter === undefined) return slopeBefore ?? slopeAfter ?? 0;
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

function calculateSlope(from: Point, to: Point): number {
  return to.x === from.x ? 0 : (to.y - from.y) / (to.x - from.x);
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}
