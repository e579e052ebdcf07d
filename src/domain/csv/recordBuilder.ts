import type { StoredGravity } from '../history/gravityEntry';
import { calculateRefractometerSg, canCorrectRefractometer } from '../history/refractometer';
import { isInRange, TEMPERATURE_C_RANGE } from '../ranges';
import type { Addition } from '../records/addition';
import type { Instrument } from '../records/reading';
import { convertToCelsius, type TemperatureUnit } from '../units';
import type { CsvIssues, CsvReading, CsvRecords } from './csvTypes';
import type { RowGravity } from './rowGravity';
import type { DataRow } from './rowReader';

interface RecordContext {
  /** Null leaves out the temperatures that have no unit. */
  tempUnit: TemperatureUnit | null;
  brixInstrument: Instrument | null;
  /** The batch's reading with the most sugar before the first row. */
  storedOriginal: CsvReading | undefined;
  additions: Addition[];
}

/** Returns a function that appends a row's records to `output`. Call it with the oldest row first. */
export function createRecordBuilder(
  context: RecordContext,
  output: CsvRecords & CsvIssues,
): (row: DataRow, takenAt: string) => void {
  let originalReading = context.storedOriginal;

  /** Returns null for a refractometer value that cannot be corrected for alcohol. */
  function resolveGravity(gravity: RowGravity, takenAt: string): StoredGravity | null {
    const { sg, brix, isFromBrix } = gravity;
    if (!isFromBrix || brix === null)
      return { sg, instrument: gravity.instrument, measuredBrix: brix };

    const instrument = gravity.instrument ?? context.brixInstrument;
    if (instrument !== 'refractometer') return { sg, instrument, measuredBrix: null };

    const readings = originalReading ? [originalReading] : [];
    const isCorrectable = canCorrectRefractometer(
      { readings, additions: context.additions },
      takenAt,
    );
    if (brix < 0 || !isCorrectable) return null;
    return { sg: calculateRefractometerSg(brix, originalReading), instrument, measuredBrix: brix };
  }

  function resolveTempC({ temperature, rowNumber }: DataRow): number | null {
    const unit = temperature?.unit ?? context.tempUnit;
    if (!temperature || unit === null) return null;
    const tempC = convertToCelsius(temperature.value, unit);
    if (isInRange(tempC, TEMPERATURE_C_RANGE)) return tempC;
    output.ignoredValues.push({ rowNumber, reason: 'temp', text: String(temperature.value) });
    return null;
  }

  return (row, takenAt) => {
    const { rowNumber, ph, taGL, freeSo2MgL, note } = row;
    if (!row.gravity) {
      output.labTests.push({ testedAt: takenAt, ph, taGL, freeSo2MgL, note });
      return;
    }

    const gravity = resolveGravity(row.gravity, takenAt);
    if (!gravity) {
      output.skippedRows.push({ rowNumber, reason: 'uncorrectable', text: `${row.gravity.brix}` });
      return;
    }
    const { sg, instrument, measuredBrix } = gravity;
    const reading = {
      takenAt,
      sg,
      tempC: resolveTempC(row),
      ph,
      taGL,
      note,
      instrument,
      measuredBrix,
    };
    output.readings.push(reading);
    if (!originalReading || sg > originalReading.sg) originalReading = reading;

    // A reading has no field for free SO2.
    if (freeSo2MgL !== null) {
      output.labTests.push({ testedAt: takenAt, ph: null, taGL: null, freeSo2MgL, note: null });
    }
  };
}
