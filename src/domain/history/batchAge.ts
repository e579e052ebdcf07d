import { countCalendarDays } from '../dates';
import type { Batch } from '../records/batch';

/** Counts calendar days from the start date to `today`. */
export function countDaysSinceStart(batch: Batch, today: string): number {
  return Math.max(0, countCalendarDays(batch.startDate, today));
}
