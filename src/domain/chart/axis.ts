import { roundToDigits } from '../numbers';
import type { Range } from '../ranges';
import { getExtent } from './series';

export interface Axis {
  domain: Range;
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 3.5;
const PADDING_FRACTION = 0.08;

/** Returns a padded axis at least `minSpan` wide, with ticks at multiples of 1, 2 or 5. */
export function createAxis(values: number[], minSpan: number): Axis {
  const { min, max } = getExtent(values);
  const halfSpan = Math.max(max - min, minSpan) * (0.5 + PADDING_FRACTION);
  const domain = { min: (min + max) / 2 - halfSpan, max: (min + max) / 2 + halfSpan };

  const minStep = (domain.max - domain.min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.ceil(domain.min / step);
  const tickCount = Math.floor(domain.max / step) - firstMultiple + 1;
  const ticks = Array.from({ length: tickCount }, (_, index) =>
    roundToDigits((firstMultiple + index) * step, 6),
  );
  return { domain, ticks };
}
