import type { LabTest } from '../records/labTest';
import type { Reading } from '../records/reading';

export type MeasurementItem = { id: string; time: string } & (
  | { type: 'reading'; reading: Reading; previousSg: number | undefined }
  | { type: 'labTest'; labTest: LabTest }
);

/**
 * Merges the loaded readings (newest first) with the lab tests of the same period, newest first.
 * Older lab tests wait until `hasOlderReadings` is false or their page has loaded.
 */
export function mergeMeasurements(
  readings: Reading[],
  labTests: LabTest[],
  hasOlderReadings: boolean,
): MeasurementItem[] {
  const oldestTime = hasOlderReadings ? (readings.at(-1)?.takenAt ?? '') : '';
  const readingItems = readings.map((reading, index): MeasurementItem => ({
    type: 'reading',
    id: reading.id,
    time: reading.takenAt,
    reading,
    previousSg: readings[index + 1]?.sg,
  }));
  const labTestItems = labTests
    .filter(labTest => labTest.testedAt >= oldestTime)
    .map((labTest): MeasurementItem => ({
      type: 'labTest',
      id: labTest.id,
      time: labTest.testedAt,
      labTest,
    }));
  return [...readingItems, ...labTestItems].sort(
    (first, second) => Date.parse(second.time) - Date.parse(first.time),
  );
}
