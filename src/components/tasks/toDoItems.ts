import type { Suggestion } from '../../domain/suggestions/suggestion';
import type { ListedTask, TaskList } from '../../domain/tasks/taskList';
import { isDueByToday } from '../../domain/tasks/taskSchedule';

/** More cards than this would push today's tasks off the first screen. */
const COLLAPSED_SUGGESTION_COUNT = 2;

type Section = 'suggested' | 'today' | 'upcoming' | 'done';

export type ToDoItem = { key: string } & (
  | { type: 'header'; section: Section; count?: number }
  | { type: 'suggestion'; suggestion: Suggestion }
  | { type: 'suggestionToggle'; hiddenCount: number }
  | { type: 'nothingToday' }
  | { type: 'task'; task: ListedTask; isFirst: boolean; isLast: boolean }
);

interface ToDoContent {
  taskList: TaskList;
  suggestions: Suggestion[];
  showsAllSuggestions: boolean;
  today: string;
}

/** Flattens the sections of To Do into the items of one list. */
export function createToDoItems({
  taskList: { openTasks, doneTasks, doneCount },
  suggestions,
  showsAllSuggestions,
  today,
}: ToDoContent): ToDoItem[] {
  const todayTasks = openTasks.filter(task => isDueByToday(task, today));
  const emptyTodayItems: ToDoItem[] = [
    createHeader('today'),
    { key: 'nothingToday', type: 'nothingToday' },
  ];
  return [
    ...createSuggestionItems(suggestions, showsAllSuggestions),
    ...(todayTasks.length > 0 ? createTaskItems('today', todayTasks) : emptyTodayItems),
    ...createTaskItems('upcoming', openTasks.slice(todayTasks.length)),
    ...createTaskItems('done', doneTasks, doneCount),
  ];
}

function createHeader(section: Section, count?: number): ToDoItem {
  return { key: section, type: 'header', section, count };
}

function createSuggestionItems(suggestions: Suggestion[], showsAll: boolean): ToDoItem[] {
  if (suggestions.length === 0) return [];
  const items = suggestions
    .slice(0, showsAll ? undefined : COLLAPSED_SUGGESTION_COUNT)
    .map((suggestion): ToDoItem => ({ key: suggestion.key, type: 'suggestion', suggestion }));
  if (suggestions.length > COLLAPSED_SUGGESTION_COUNT) {
    const hiddenCount = suggestions.length - items.length;
    items.push({ key: 'suggestionToggle', type: 'suggestionToggle', hiddenCount });
  }
  return [createHeader('suggested', suggestions.length), ...items];
}

function createTaskItems(section: Section, tasks: ListedTask[], count = tasks.length): ToDoItem[] {
  if (tasks.length === 0) return [];
  return [
    createHeader(section, count),
    ...tasks.map((task, index): ToDoItem => ({
      key: `${section}:${task.id}`,
      type: 'task',
      task,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    })),
  ];
}
