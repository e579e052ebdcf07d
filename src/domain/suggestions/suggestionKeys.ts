import { countCalendarDays } from '../dates';
import type { JournalRecords } from '../records/journalRecords';
import type { Task } from '../records/task';

/** Ordered from the most to the least urgent. Stored keys contain these names. */
export const SUGGESTION_KINDS = [
  'reading',
  'notStarted',
  'stuck',
  'nutrient',
  'rack',
  'topping',
  'sulfite',
  'stabilise',
] as const;
export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

/** Calendar days without a reading before "Take SG reading" is raised. */
export const READING_INTERVAL_DAYS = 3;

/** The cause of "Take SG reading" for a batch without readings. */
export const START_CAUSE = 'start';

/** The titles that identify a suggestion in a task that has no key. */
const KINDS_BY_TITLE = new Map<string, SuggestionKind>([
  ['take sg reading', 'reading'],
  ['rack', 'rack'],
  ['check topping', 'topping'],
]);

/** Omit `cause` for a suggestion that is raised once per batch. */
export function createSuggestionKey(kind: SuggestionKind, batchId: string, cause?: string): string {
  return cause === undefined ? `${kind}:${batchId}` : `${kind}:${batchId}:${cause}`;
}

/** Returns the kind that a task's key names, or else the kind that its title identifies. */
export function identifyTaskKind(
  task: Pick<Task, 'title' | 'suggestionKey'>,
): SuggestionKind | null {
  const keyPrefix = task.suggestionKey?.split(':')[0];
  return SUGGESTION_KINDS.find(kind => kind === keyPrefix) ?? findKindByTitle(task.title);
}

/**
 * Reconstructs the key of a suggested task that was stored without one. Returns null when the task
 * is detached, its title identifies no suggestion, or `records` lacks the racking that caused it.
 */
export function deriveSuggestionKey(
  { title, batchId, dueAt }: Pick<Task, 'title' | 'batchId' | 'dueAt'>,
  records: Pick<JournalRecords, 'readings' | 'cellarOperations'>,
): string | null {
  if (batchId === null) return null;
  switch (findKindByTitle(title)) {
    case 'rack':
      return createSuggestionKey('rack', batchId);
    case 'reading': {
      // A reading closer to `dueAt` than the interval cannot have raised the suggestion.
      const [reading] = records.readings
        .filter(reading => reading.batchId === batchId)
        .filter(({ takenAt }) => countCalendarDays(takenAt, dueAt) >= READING_INTERVAL_DAYS)
        .sort((first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt));
      return createSuggestionKey('reading', batchId, reading?.id ?? START_CAUSE);
    }
    case 'topping': {
      const [racking] = records.cellarOperations
        .filter(operation => operation.batchId === batchId && operation.kind === 'racking')
        .filter(({ performedAt }) => performedAt < dueAt)
        .sort((first, second) => Date.parse(second.performedAt) - Date.parse(first.performedAt));
      return racking ? createSuggestionKey('topping', batchId, racking.id) : null;
    }
    default:
      return null;
  }
}

function findKindByTitle(title: string): SuggestionKind | null {
  return KINDS_BY_TITLE.get(title.trim().toLowerCase()) ?? null;
}
