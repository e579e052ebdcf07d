import { countCalendarDays, getDayIndex } from '../dates';
import { calculateSgDrop } from '../gravity';
import { filterAdditions, type BatchHistory } from '../history/batchHistory';
import { getMalolacticState } from '../history/cellarState';
import { DRY_SG, findDryReading } from '../history/stage';
import type { CellarOperation, OperationKind } from '../records/cellarOperation';
import { calculateGravityTrend, findWindowStart } from './gravityTrend';
import type { Finding } from './suggestion';

const TOPPING_INTERVAL_DAYS = 30;
const SULFITE_INTERVAL_DAYS = 60;
const STABLE_DAY_COUNT = 7;
const STABLE_MAX_MOVEMENT = 0.001;

export function checkRackingDue({ readings, operations }: BatchHistory): Finding | null {
  if (!findDryReading(readings)) return null;
  const dryReadings = readings.filter(reading => calculateSgDrop(reading.sg, DRY_SG) <= 0);
  const [firstReading] = dryReadings;
  const latestReading = dryReadings.at(-1);
  if (!firstReading || !latestReading) return null;

  const racking = findLatestOperation(operations, 'racking');
  if (racking && racking.performedAt >= firstReading.takenAt) return null;
  return { dayCount: countCalendarDays(firstReading.takenAt, latestReading.takenAt), sg: DRY_SG };
}

export function checkToppingDue({ operations }: BatchHistory, today: string): Finding | null {
  const racking = findLatestOperation(operations, 'racking');
  if (!racking) return null;
  const countDaysSinceRacking = (date: string): number =>
    countCalendarDays(racking.performedAt, date);

  const topping = findLatestOperation(operations, 'topping');
  if (topping && countDaysSinceRacking(topping.performedAt) >= TOPPING_INTERVAL_DAYS) return null;
  const dayCount = countDaysSinceRacking(today);
  return dayCount >= TOPPING_INTERVAL_DAYS ? { cause: racking.id, dayCount } : null;
}

export function checkSulfiteDue(
  { additions, labTests, operations }: BatchHistory,
  ageingStart: string,
  today: string,
): Finding | null {
  // Sulfite would stop the malolactic bacteria.
  if (getMalolacticState(operations) === 'active') return null;

  const [latestCheck = { id: 'ageing', time: ageingStart }] = [
    ...filterAdditions(additions, 'sulfite').map(({ id, addedAt }) => ({ id, time: addedAt })),
    ...labTests
      .filter(labTest => labTest.freeSo2MgL !== null)
      .map(({ id, testedAt }) => ({ id, time: testedAt })),
  ]
    .filter(({ time }) => time >= ageingStart)
    .sort((first, second) => Date.parse(second.time) - Date.parse(first.time));

  const dayCount = countCalendarDays(latestCheck.time, today);
  const intervalCount = Math.floor(dayCount / SULFITE_INTERVAL_DAYS);
  return intervalCount >= 1 ? { cause: `${latestCheck.id}:${intervalCount}`, dayCount } : null;
}

export function checkReadyToStabilise(history: BatchHistory): Finding | null {
  const { readings, additions, operations } = history;
  if (filterAdditions(additions, 'sorbate', 'spirit').length > 0) return null;
  if (getMalolacticState(operations) === 'active') return null;

  // A corrected refractometer reading is too coarse to show a movement of 0.001.
  const { days } = calculateGravityTrend({
    ...history,
    readings: readings.filter(reading => reading.instrument !== 'refractometer'),
  });
  const latestDay = days.at(-1);
  const startDay = latestDay && findWindowStart(days, latestDay, STABLE_DAY_COUNT);
  if (!latestDay || !startDay) return null;

  const hasUnmeasuredSugar = filterAdditions(additions, 'sugar').some(
    addition => getDayIndex(addition.addedAt) >= latestDay.dayIndex,
  );
  const isStable = Math.abs(calculateSgDrop(startDay.sg, latestDay.sg)) <= STABLE_MAX_MOVEMENT;
  if (hasUnmeasuredSugar || !isStable) return null;
  return { dayCount: latestDay.dayIndex - startDay.dayIndex, sg: latestDay.sg };
}

function findLatestOperation(
  operations: CellarOperation[],
  kind: OperationKind,
): CellarOperation | undefined {
  return operations.filter(operation => operation.kind === kind).at(-1);
}
