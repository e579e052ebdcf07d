import { convertBrixToSg } from '../gravity';
import type { Instrument, Reading } from '../records/reading';
import type { GravityUnit } from '../units';
import type { BatchHistory } from './batchHistory';
import {
  calculateRefractometerSg,
  canCorrectRefractometer,
  findOriginalReading,
  hasFermentationStarted,
} from './refractometer';

export type StoredGravity = Pick<Reading, 'sg' | 'instrument' | 'measuredBrix'>;

export interface GravityEntry {
  unit: GravityUnit;
  /** In `unit`. */
  value: number;
  instrument: Instrument | null;
  takenAt: string;
}

export type ResolvedGravity =
  | { status: 'resolved'; gravity: StoredGravity }
  | { status: 'needsInstrument' | 'negativeRefractometer' | 'uncorrectable' };

/** Turns an entered gravity into the stored fields. `history` excludes the reading being edited. */
export function resolveGravityEntry(
  { unit, value, instrument, takenAt }: GravityEntry,
  history: BatchHistory,
): ResolvedGravity {
  const sg = unit === 'sg' ? value : convertBrixToSg(value);
  if (unit === 'sg' || !hasFermentationStarted(history, takenAt, sg)) {
    return { status: 'resolved', gravity: { sg, instrument: null, measuredBrix: null } };
  }
  if (instrument === null) return { status: 'needsInstrument' };
  if (instrument === 'hydrometer')
    return { status: 'resolved', gravity: { sg, instrument, measuredBrix: null } };

  if (value < 0) return { status: 'negativeRefractometer' };
  if (!canCorrectRefractometer(history, takenAt)) return { status: 'uncorrectable' };
  const originalReading = findOriginalReading(
    history.readings.filter(reading => reading.takenAt <= takenAt),
  );
  return {
    status: 'resolved',
    gravity: {
      sg: calculateRefractometerSg(value, originalReading),
      instrument,
      measuredBrix: value,
    },
  };
}
