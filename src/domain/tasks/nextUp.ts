import type { Suggestion } from '../suggestions/suggestion';
import type { ListedTask } from './taskList';
import { isDueByToday } from './taskSchedule';

type NextUp = { type: 'task'; task: ListedTask } | { type: 'suggestion'; suggestion: Suggestion };

/**
 * Selects a due reading, then the earliest open task if it is due by today, then the most urgent of
 * `suggestions`. A reading comes first because the other suggestions depend on it.
 */
export function selectNextUp(
  earliestTask: ListedTask | null,
  suggestions: Suggestion[],
  today: string,
): NextUp | null {
  const [suggestion] = suggestions;
  if (suggestion?.kind !== 'reading' && earliestTask && isDueByToday(earliestTask, today)) {
    return { type: 'task', task: earliestTask };
  }
  return suggestion ? { type: 'suggestion', suggestion } : null;
}
