import { convertBrixToSg, convertSgToBrix } from '../gravity';
import { roundToDigits } from '../numbers';
import { BRIX_RANGE, isInRange, SG_RANGE } from '../ranges';
import { INSTRUMENTS, type Instrument } from '../records/reading';
import { getCellText, getMeasurementText, parseCellNumber } from './cellValues';
import type { Columns } from './columns';

export interface RowGravity {
  sg: number;
  /** True when `sg` was converted from `brix`, with no correction for alcohol. */
  isFromBrix: boolean;
  brix: number | null;
  instrument: Instrument | null;
}

interface GravityError {
  reason: 'invalidGravity' | 'gravityOutOfRange';
  text: string;
}

const SG_UNITS = ['', 'sg'];
const BRIX_UNITS = ['', '%', 'b', 'bx', 'brix', 'p', 'plato'];

/** Reads the row's SG, or else its Brix. Returns null when the row has neither. */
export function readGravity(cells: string[], columns: Columns): RowGravity | GravityError | null {
  const sgText = getMeasurementText(cells, columns.sg);
  const brixText = getMeasurementText(cells, columns.brix);
  const refractometerText = getMeasurementText(cells, columns.refractometerBrix);
  const text = sgText || brixText || refractometerText;
  if (text === '') return null;

  const number = parseCellNumber(text);
  if (!number) return { reason: 'invalidGravity', text };
  const instrumentText = getCellText(cells, columns.instrument).toLowerCase();
  const instrument = INSTRUMENTS.find(name => name === instrumentText) ?? null;

  if (sgText !== '' && SG_UNITS.includes(number.unit)) {
    const sg = convertThousandthsToSg(number.value);
    if (!isInRange(sg, SG_RANGE)) return { reason: 'gravityOutOfRange', text };
    // In a file with an instrument column, this Brix is the value from which the SG was derived.
    const brix = columns.instrument ? parseBrix(refractometerText) : null;
    return { sg, isFromBrix: false, brix, instrument };
  }

  const isRefractometer = sgText === '' && brixText === '';
  const scaleSg = convertThousandthsToSg(number.value);
  // A refractometer can have an SG scale. In wine it never shows a Brix as low as SG_RANGE.
  const isSgScale =
    isRefractometer && SG_UNITS.includes(number.unit) && isInRange(scaleSg, SG_RANGE);
  if (!isSgScale && !BRIX_UNITS.includes(number.unit)) return { reason: 'invalidGravity', text };

  const brix = isSgScale ? convertSgToBrix(scaleSg) : number.value;
  if (!isInRange(brix, BRIX_RANGE)) return { reason: 'gravityOutOfRange', text };
  return {
    sg: convertBrixToSg(brix),
    isFromBrix: true,
    brix,
    instrument: isRefractometer ? 'refractometer' : instrument,
  };
}

function parseBrix(text: string): number | null {
  const number = parseCellNumber(text);
  return number && isInRange(number.value, BRIX_RANGE) ? number.value : null;
}

/** Converts `1090` to 1.090, and returns an ordinary SG unchanged. */
function convertThousandthsToSg(value: number): number {
  return value >= SG_RANGE.min * 1000 ? roundToDigits(value / 1000, 8) : value;
}
