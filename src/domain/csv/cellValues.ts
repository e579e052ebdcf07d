import { normalizeUnit, type Column } from './columns';

interface CellNumber {
  value: number;
  /** The unit that follows the number, as normalized by `normalizeUnit`, or an empty string. */
  unit: string;
}

const PLAIN_NUMBER_PATTERN = /^\d+(?:\.\d+)?$/;
const NUMBER_PATTERN =
  /^([+\-−–]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?)\s*([°º℃℉%a-z\ufffd]\D*)?$/i;
const THOUSANDS_SPACE_PATTERN = /^(\d)\s(\d{3})/;
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|n\/?a|nan|null|none)$/i;

/** Matches text that a spreadsheet would evaluate, and such text after leading apostrophes. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Parses a number with a decimal point or comma and an optional unit, such as `21,5 °C`. */
export function parseCellNumber(text: string): CellNumber | null {
  if (PLAIN_NUMBER_PATTERN.test(text)) return { value: Number(text), unit: '' };

  const match = NUMBER_PATTERN.exec(text.replace(THOUSANDS_SPACE_PATTERN, '$1$2'));
  if (!match?.[1]) return null;
  return {
    value: Number(match[1].replace(',', '.').replace(/^[−–]/, '-')),
    unit: match[2] ? normalizeUnit(match[2]) : '',
  };
}

/** Returns the trimmed cell, or an empty string when the column or the cell is missing. */
export function getCellText(cells: string[], column: Column | undefined): string {
  return column ? (cells[column.index]?.trim() ?? '') : '';
}

/** As `getCellText`, but a placeholder such as `-` or `n/a` also becomes an empty string. */
export function getMeasurementText(cells: string[], column: Column | undefined): string {
  const text = getCellText(cells, column);
  return text !== '' && PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Prefixes an apostrophe, so that a spreadsheet treats the cell as text. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
