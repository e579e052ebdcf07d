import { normalizeSearchText } from '../search';

export interface Column {
  index: number;
  /** The unit that the header states, as normalized by `normalizeUnit`, or an empty string. */
  unit: string;
}

/** Each pattern matches a whole header, reduced to letters and digits. Group 1 is the unit. */
const NAME_PATTERNS = {
  timepoint: /^timepoint$/,
  date: /^(?:reading|sample|test|log)?(?:date|datum|fecha)(?:(?:and)?time|taken|of(?:reading|sample|test))?(utc|gmt)?$/,
  timestamp: /^(?:timestamp|logtime|takenat|created(?:at|on))(utc|gmt)?$/,
  time: /^(?:time(?:ofday)?|zeit|uhrzeit|heure|hora)(utc|gmt)?$/,
  day: /^day$/,
  sg: /^(?:current|measured|corrected)?(?:sg|spgr|(?:specific)?gravity|hydrometer|density|densite|dichte)(?:reading)?(?:sg)?$/,
  brix: /^(?:sugar|gravity|hydrometer|deg(?:rees)?|o)?(?:brix|bx|plato|balling)(?:reading)?$/,
  refractometerBrix: /^(?:brix|sg|gravity)?refractometer(?:brix|bx|sg|reading)?$/,
  instrument: /^instrument$/,
  temp: /^(?:must|wine|juice|beer|sample)?temp(?:erature?)?(?:in)?(?:deg(?:rees)?|o)?(c|f|celsius|fahrenheit)?$/,
  ph: /^(?:must|wine|juice)?ph(?:value|level)?$/,
  ta: /^(?:ta|(?:titratable|total)?acid(?:ity)?)(gl|g100ml)?(?:(?:as)?tartaric(?:acid)?)?$/,
  freeSo2: /^(?:f|free)(?:so2|sulfites?|sulphites?)(?:mgl|ppm)?$/,
  note: /^(?:notes?|comments?|remarks?|observations?|bemerkung(?:en)?)(?:(?:and)?(?:notes|comments|observations))?$/,
};

type ColumnName = keyof typeof NAME_PATTERNS;
export type Columns = Partial<Record<ColumnName, Column>>;

/** In order of preference. A Tilt's `Timepoint` is first because a serial day is unambiguous. */
export const DATE_COLUMN_NAMES = ['timepoint', 'date', 'timestamp', 'time', 'day'] as const;
const MEASUREMENT_COLUMN_NAMES = [
  'sg',
  'brix',
  'refractometerBrix',
  'ph',
  'ta',
  'freeSo2',
] as const;
const COLUMN_NAMES = [
  ...DATE_COLUMN_NAMES,
  ...MEASUREMENT_COLUMN_NAMES,
  'instrument',
  'temp',
  'note',
] as const;

const BRACKETED_TEXT_PATTERN = /[([].*[)\]]/;

/** Reduces a header or a unit to lower-case letters, digits and `%`: `(°F)` becomes `f`. */
export function normalizeUnit(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z0-9%]/g, '');
}

/** Matches header cells to columns. Of several cells with the same meaning, the first is used. */
export function matchColumns(headerCells: string[]): Columns {
  const columns: Columns = {};
  headerCells.forEach((cell, index) => {
    const match = matchHeader(cell) ?? matchHeader(cell.replace(BRACKETED_TEXT_PATTERN, ''));
    if (match) columns[match.name] ??= { index, unit: cell.includes('%') ? '%' : match.unit };
  });
  return columns;
}

function matchHeader(cell: string): { name: ColumnName; unit: string } | null {
  const header = normalizeUnit(cell).replace(/%/g, '');
  for (const name of COLUMN_NAMES) {
    const match = NAME_PATTERNS[name].exec(header);
    if (match) return { name, unit: match[1] ?? '' };
  }
  return null;
}

export function listUnusedHeaders(headerCells: string[], columns: Columns): string[] {
  const usedIndexes = Object.values(columns).map(column => column.index);
  return headerCells
    .map(cell => cell.trim())
    .filter((cell, index) => cell !== '' && !usedIndexes.includes(index));
}

export function hasRequiredColumns(columns: Columns): boolean {
  return (
    DATE_COLUMN_NAMES.some(name => columns[name]) &&
    MEASUREMENT_COLUMN_NAMES.some(name => columns[name])
  );
}
