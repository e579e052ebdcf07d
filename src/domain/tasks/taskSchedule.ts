import dayjs from 'dayjs';
import { countCalendarDays } from '../dates';
import type { Task } from '../records/task';

const MIN_LEAD_MINUTES = 15;
const FIRST_DEFAULT_HOUR = 9;
const LAST_DEFAULT_HOUR = 21;

/** Returns the next whole hour that is at least 15 minutes away and between 9:00 and 21:00. */
export function calculateDefaultDueAt(now: Date): string {
  const nextHour = dayjs(now).add(MIN_LEAD_MINUTES, 'minute').startOf('hour').add(1, 'hour');
  if (nextHour.hour() < FIRST_DEFAULT_HOUR) return nextHour.hour(FIRST_DEFAULT_HOUR).toISOString();
  if (nextHour.hour() <= LAST_DEFAULT_HOUR) return nextHour.toISOString();
  return nextHour.add(1, 'day').hour(FIRST_DEFAULT_HOUR).toISOString();
}

/** Returns the first repeat of `dueAt` after `doneAt`. The local time of day is kept. */
export function calculateNextDueAt(dueAt: string, intervalDays: number, doneAt: string): string {
  const elapsedCount = Math.max(1, Math.floor(countCalendarDays(dueAt, doneAt) / intervalDays));
  const candidate = dayjs(dueAt).add(elapsedCount * intervalDays, 'day');
  const repeatCount = candidate.isAfter(doneAt) ? elapsedCount : elapsedCount + 1;
  return dayjs(dueAt)
    .add(repeatCount * intervalDays, 'day')
    .toISOString();
}

export function isOverdue({ done, dueAt }: Pick<Task, 'done' | 'dueAt'>, now: Date): boolean {
  return !done && Date.parse(dueAt) <= now.getTime();
}

/** Whether the task is due on `today` or earlier. */
export function isDueByToday({ dueAt }: Pick<Task, 'dueAt'>, today: string): boolean {
  return countCalendarDays(today, dueAt) <= 0;
}
