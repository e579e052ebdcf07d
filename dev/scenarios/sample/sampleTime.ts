import dayjs from 'dayjs';

/** Returns the ISO datetime at a local time, `dayCount` days before today. */
export function getDaysAgo(dayCount: number, hour = 9, minute = 0): string {
  return dayjs()
    .subtract(dayCount, 'day')
    .hour(hour)
    .minute(minute)
    .startOf('minute')
    .toISOString();
}
