import { FREE_SO2_MGL_RANGE, isInRange, PH_RANGE, TA_GL_RANGE, type Range } from '../ranges';
import type { TemperatureUnit } from '../units';
import { parseCellDate, parseCellTime, type CellDate, type CellTime } from './cellDates';
import { getCellText, getMeasurementText, parseCellNumber, unescapeFormula } from './cellValues';
import { DATE_COLUMN_NAMES, type Column } from './columns';
import type { CsvTable } from './csvTable';
import type { CsvIssues, OptionalField, SkipReason } from './csvTypes';
import { readGravity, type RowGravity } from './rowGravity';

/** A valid row, before the date order, the temperature unit and the instrument are applied. */
export interface DataRow {
  rowNumber: number;
  dateText: string;
  date: CellDate;
  gravity: RowGravity | null;
  temperature: { value: number; unit: TemperatureUnit | null } | null;
  ph: number | null;
  taGL: number | null;
  freeSo2MgL: number | null;
  note: string | null;
}

interface SourceRow {
  cells: string[];
  rowNumber: number;
}

/** A Tilt Pi logs this temperature when it has none. */
const MISSING_TEMPERATURE = 999;

/** A lower TA without a unit is probably a percentage, as American test kits give it. */
const MIN_UNITLESS_TA = 1.5;

/** The factor that converts each accepted unit to the stored unit. */
type UnitFactors = Partial<Record<string, number>>;

const LAB_FIELDS: Record<'ph' | 'ta' | 'freeSo2', { range: Range; factors: UnitFactors }> = {
  ph: { range: PH_RANGE, factors: { '': 1, ph: 1 } },
  ta: { range: TA_GL_RANGE, factors: { '': 1, gl: 1, '%': 10, g100ml: 10 } },
  freeSo2: { range: FREE_SO2_MGL_RANGE, factors: { '': 1, mgl: 1, ppm: 1 } },
};
const TEMPERATURE_UNIT_NAMES: Partial<Record<string, TemperatureUnit | null>> = {
  '': null,
  c: 'C',
  celsius: 'C',
  f: 'F',
  fahrenheit: 'F',
};

/**
 * Returns a function that converts a row's cells to values. It returns null for a blank or skipped
 * row, and appends what it rejects to `issues`.
 */
export function createRowReader(
  table: CsvTable,
  issues: CsvIssues,
): (row: SourceRow) => DataRow | null {
  const { columns } = table;
  const cellCount = table.headerCells.length;
  const dateColumn = chooseDateColumn(table);
  const timeColumn = columns.time === dateColumn ? undefined : columns.time;
  const seenRowTexts = new Set<string>();

  function skipRow({ rowNumber }: SourceRow, reason: SkipReason, text = ''): null {
    issues.skippedRows.push({ rowNumber, reason, text });
    return null;
  }

  function ignoreValue({ rowNumber }: SourceRow, reason: OptionalField, text: string): null {
    issues.ignoredValues.push({ rowNumber, reason, text });
    return null;
  }

  function readTime(row: SourceRow, date: CellDate): CellTime | null {
    const text = getMeasurementText(row.cells, timeColumn);
    // A spreadsheet can write a date without a time as 0:00, beside the real time.
    if (text === '' || date.time?.timeOfDayMs) {
      return date.time && applyHeaderTimeZone(date.time, dateColumn);
    }
    const time = parseCellTime(text) ?? date.time ?? parseCellDate(text)?.time;
    if (!time) return ignoreValue(row, 'time', text);
    return applyHeaderTimeZone(applyHeaderTimeZone(time, timeColumn), dateColumn);
  }

  function readTemperature(row: SourceRow): DataRow['temperature'] {
    const text = getMeasurementText(row.cells, columns.temp);
    if (!columns.temp || text === '') return null;
    const number = parseCellNumber(text);
    const unit = TEMPERATURE_UNIT_NAMES[number?.unit || columns.temp.unit];
    if (!number || unit === undefined) return ignoreValue(row, 'temp', text);
    return number.value === MISSING_TEMPERATURE ? null : { value: number.value, unit };
  }

  function readLabValue(row: SourceRow, field: keyof typeof LAB_FIELDS): number | null {
    const column = columns[field];
    const text = getMeasurementText(row.cells, column);
    if (!column || text === '') return null;
    const { range, factors } = LAB_FIELDS[field];
    const number = parseCellNumber(text);
    const unit = number?.unit || column.unit;
    const factor = factors[unit];
    if (!number || factor === undefined) return ignoreValue(row, field, text);
    if (field === 'ta' && unit === '' && number.value < MIN_UNITLESS_TA) {
      return ignoreValue(row, 'taUnit', text);
    }
    const value = number.value * factor;
    return isInRange(value, range) ? value : ignoreValue(row, field, text);
  }

  return row => {
    const { cells, rowNumber } = row;
    const rowText = cells.join('\t').trimEnd();
    if (rowText === '') return null;
    // An unquoted delimiter, such as a decimal comma, shifts every later cell.
    const hasExtraCells = cells.length > cellCount && cells.slice(cellCount).join('').trim() !== '';
    if (hasExtraCells) return skipRow(row, 'extraCells');
    if (seenRowTexts.has(rowText)) return skipRow(row, 'repeatedRow');
    seenRowTexts.add(rowText);

    const dateText = getCellText(cells, dateColumn);
    const date = parseCellDate(dateText);
    if (!date) return skipRow(row, 'invalidDate', dateText);

    const gravity = readGravity(cells, columns);
    if (gravity && 'reason' in gravity) return skipRow(row, gravity.reason, gravity.text);
    const ph = readLabValue(row, 'ph');
    const taGL = readLabValue(row, 'ta');
    const freeSo2MgL = readLabValue(row, 'freeSo2');
    if ((gravity ?? ph ?? taGL ?? freeSo2MgL) === null) return skipRow(row, 'noMeasurement');

    date.time = readTime(row, date);
    const temperature = gravity && readTemperature(row);
    const note = unescapeFormula(getCellText(cells, columns.note)) || null;
    return { rowNumber, dateText, date, gravity, temperature, ph, taGL, freeSo2MgL, note };
  };
}

/** Returns the most preferred date column whose sample cells contain a date. */
function chooseDateColumn({ columns, sampleRows }: CsvTable): Column | undefined {
  const candidates = DATE_COLUMN_NAMES.flatMap(name => columns[name] ?? []);
  const hasDate = (column: Column): boolean =>
    sampleRows.some(cells => parseCellDate(getCellText(cells, column)));
  return candidates.find(hasDate) ?? candidates[0];
}

function applyHeaderTimeZone(time: CellTime, column: Column | undefined): CellTime {
  const isUtc = column?.unit === 'utc' || column?.unit === 'gmt';
  return isUtc && time.utcOffsetMinutes === null ? { ...time, utcOffsetMinutes: 0 } : time;
}
