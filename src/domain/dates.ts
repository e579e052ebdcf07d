import dayjs from 'dayjs';

export const MS_PER_DAY = 86_400_000;

/** A Date, an ISO datetime, or a local calendar date (`YYYY-MM-DD`). */
export type DateInput = Date | string;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function convertToLocalDate(input: DateInput): string {
  return dayjs(input).format('YYYY-MM-DD');
}

/** Returns the index of the local calendar day, counted from 1970-01-01. */
export function getDayIndex(input: DateInput): number {
  // dayjs is avoided here: this runs for each reading, and dayjs parses 20 times slower on Hermes.
  const isLocalDate = typeof input === 'string' && !input.includes('T');
  if (isLocalDate) return Date.parse(input) / MS_PER_DAY;
  const date = new Date(input);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** Counts local calendar days from `start` to `end`. Negative when `end` is earlier. */
export function countCalendarDays(start: DateInput, end: DateInput): number {
  return getDayIndex(end) - getDayIndex(start);
}

/** Moves `dateTime` to `localDate` and keeps its local time of day. */
export function replaceLocalDate(dateTime: string, localDate: string): string {
  return dayjs(`${localDate}T${dayjs(dateTime).format('HH:mm:ss.SSS')}`).toISOString();
}

export function getTimeOfDay(dateTime: string): TimeOfDay {
  const date = dayjs(dateTime);
  return { hour: date.hour(), minute: date.minute() };
}

/** Moves `dateTime` to a local time of day and keeps its local date. */
export function replaceTimeOfDay(dateTime: string, { hour, minute }: TimeOfDay): string {
  return dayjs(dateTime).hour(hour).minute(minute).startOf('minute').toISOString();
}
