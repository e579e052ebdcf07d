import { convertToLocalDate, MS_PER_DAY } from '../dates';
import type { CsvOptions, DateOrder } from './csvTypes';

export interface CellTime {
  /** Milliseconds since midnight on the wall clock. */
  timeOfDayMs: number;
  /** Null means the device's time zone. */
  utcOffsetMinutes: number | null;
}

export interface CellDate {
  /** Null for text such as `14-Sep`, which is how Excel saves a date typed without a year. */
  year: number | null;
  month: number;
  day: number;
  /** True for text such as `03/10/2025`: `month` is its first number and `day` its second. */
  needsOrder: boolean;
  time: CellTime | null;
}

type Period = Pick<CsvOptions, 'startDate' | 'now'>;

const MIN_YEAR = 1950;
const MAX_YEAR = 2200;
/** The spreadsheet serial day of 1970-01-01. */
const UNIX_EPOCH_SERIAL_DAY = 25_569;
const SECONDS_PER_DAY = 86_400;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const NUMERIC_DATE_PATTERN = /^(\d{1,4})[-/.] ?(\d\d?)[-/.] ?(\d{1,4})(?!\d)\.?[t,\s]*(.*)$/i;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_DAY_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const UNIX_TIME_PATTERN = /^(?:\d{10}|\d{13})$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const DAY_MONTH_NAME_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th)?[-/.\s]*(?:of\s)?([a-z]{3})[a-z]*[-/.,\s]*(\d{4}|\d\d)(?![\d:.])[,\s]*(.*)$/i;
const MONTH_NAME_DAY_PATTERN =
  /^([a-z]{3})[a-z]*[-/.\s]*(\d\d?)(?:st|nd|rd|th)?[-/.,\s]+(\d{4}|\d\d)(?![\d:.])[,\s]*(.*)$/i;
const YEARLESS_DATE_PATTERN =
  /^(?:\d\d?\/\d\d?|\d\d?(?:st|nd|rd|th)?[-\s][a-z]{3,9}|[a-z]{3,9}\.?[-\s]\d\d?(?:st|nd|rd|th)?)$/i;
const TIME_PATTERN =
  /^(?:at\s)?(\d\d?)(?:[:.h]?(\d\d)(?:[:.](\d\d(?:[.,]\d+)?))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?\s*(?:([+-])(\d\d):?(\d\d)?)?(?:\s\(.*\))?$/i;
/** `9:00-10:00`, which TIME_PATTERN would read as a time with a UTC offset. */
const TIME_SPAN_PATTERN = /^\d\d?(?:[:.]\d\d)?\s*-/;
const DAY_FRACTION_PATTERN = /^0[.,]\d{3,}$/;

/** Parses a date with an optional time of day. Returns null for unsupported text. */
export function parseCellDate(text: string): CellDate | null {
  if (SERIAL_DAY_PATTERN.test(text)) return convertSerialDay(Number(text.replace(',', '.')));

  const dateText = text.replace(WEEKDAY_PATTERN, '');
  const numeric = NUMERIC_DATE_PATTERN.exec(dateText) ?? COMPACT_DATE_PATTERN.exec(dateText);
  if (numeric) {
    const [, first = '', second, third, timeText] = numeric;
    return first.length === 4
      ? createCellDate(first, Number(second), Number(third), timeText)
      : createCellDate(third, Number(first), Number(second), timeText, true);
  }

  if (UNIX_TIME_PATTERN.test(text)) return convertEpochMs(Number(text.padEnd(13, '0')), 0);

  if (YEARLESS_DATE_PATTERN.test(dateText)) {
    const date = parseCellDate(`${dateText}/${MIN_YEAR}`);
    return date?.month ? { ...date, year: null } : null;
  }

  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(dateText);
  if (dayFirst) {
    return createCellDate(dayFirst[3], parseMonth(dayFirst[2]), Number(dayFirst[1]), dayFirst[4]);
  }
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(dateText);
  if (!monthFirst) return null;
  const [, monthName, dayText, yearText, timeText] = monthFirst;
  return createCellDate(yearText, parseMonth(monthName), Number(dayText), timeText);
}

/** Parses a time of day such as `14:30`, `2:30 PM`, `9am`, `14:30:00Z` or a fraction of a day. */
export function parseCellTime(text: string): CellTime | null {
  if (DAY_FRACTION_PATTERN.test(text)) {
    const secondCount = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
    return { timeOfDayMs: secondCount * 1000, utcOffsetMinutes: null };
  }
  return TIME_SPAN_PATTERN.test(text) ? null : parseClockTime(text);
}

function parseClockTime(text: string): CellTime | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;

  const meridiem = match[4]?.toLowerCase();
  const clockHour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const second = Number(match[3]?.replace(',', '.') ?? 0);
  if (clockHour > (meridiem ? 12 : 23) || minute > 59 || second >= 60) return null;

  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  const hasOffset = match[5] !== undefined || match[6] !== undefined;
  const offsetMinutes = Number(match[7] ?? 0) * 60 + Number(match[8] ?? 0);
  return {
    timeOfDayMs: Math.round((hour * 3600 + minute * 60 + second) * 1000),
    utcOffsetMinutes: hasOffset ? offsetMinutes * (match[6] === '-' ? -1 : 1) : null,
  };
}

/**
 * Returns the instant, or null when the calendar has no such day. A date without a time is the start
 * of that local day. A date without a year must occur exactly once in `period`.
 */
export function resolveCellDate(
  date: CellDate,
  order: DateOrder,
  period: Period = {},
): Date | null {
  if (date.year === null) return resolveYearlessDate(date, order, period);

  const isSwapped = date.needsOrder && order === 'dayFirst';
  const monthIndex = (isSwapped ? date.day : date.month) - 1;
  const day = isSwapped ? date.month : date.day;
  const utcMidnightMs = Date.UTC(date.year, monthIndex, day);
  const isValid =
    date.year >= MIN_YEAR &&
    date.year <= MAX_YEAR &&
    monthIndex >= 0 &&
    monthIndex < 12 &&
    day >= 1 &&
    utcMidnightMs < Date.UTC(date.year, monthIndex + 1, 1);
  if (!isValid) return null;

  const timeOfDayMs = date.time?.timeOfDayMs ?? 0;
  const utcOffsetMinutes = date.time?.utcOffsetMinutes ?? null;
  return utcOffsetMinutes === null
    ? new Date(date.year, monthIndex, day, 0, 0, 0, timeOfDayMs)
    : new Date(utcMidnightMs + timeOfDayMs - utcOffsetMinutes * 60_000);
}

function resolveYearlessDate(
  date: CellDate,
  order: DateOrder,
  { startDate, now }: Period,
): Date | null {
  if (!startDate || !now) return null;
  const instants: Date[] = [];
  for (let year = Number(startDate.slice(0, 4)); year <= now.getFullYear(); year += 1) {
    const instant = resolveCellDate({ ...date, year }, order);
    if (instant && instant <= now && convertToLocalDate(instant) >= startDate)
      instants.push(instant);
  }
  return instants.length > 1 ? null : (instants[0] ?? null);
}

function createCellDate(
  yearText: string | undefined,
  month: number,
  day: number,
  timeText = '',
  needsOrder = false,
): CellDate | null {
  const time = timeText === '' ? null : parseClockTime(timeText);
  if (timeText !== '' && time === null) return null;
  const year = Number(yearText) + (yearText?.length === 2 ? 2000 : 0);
  return { year, month, day, needsOrder, time };
}

/** Returns 1 to 12, or 0 for an unknown name. */
function parseMonth(name = ''): number {
  return MONTH_NAMES.indexOf(name.toLowerCase()) + 1;
}

function convertSerialDay(serialDay: number): CellDate {
  const secondCount = Math.round((serialDay - UNIX_EPOCH_SERIAL_DAY) * SECONDS_PER_DAY);
  const date = convertEpochMs(secondCount * 1000, null);
  return Number.isInteger(serialDay) ? { ...date, time: null } : date;
}

function convertEpochMs(epochMs: number, utcOffsetMinutes: number | null): CellDate {
  const date = new Date(epochMs);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    needsOrder: false,
    time: { timeOfDayMs: epochMs % MS_PER_DAY, utcOffsetMinutes },
  };
}
