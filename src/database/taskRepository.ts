import { and, desc, eq, getTableColumns, gt, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Task } from '../domain/records/task';
import type { ListedTask, TaskList, TaskScope } from '../domain/tasks/taskList';
import type { Database } from './client';
import { batches, tasks } from './schema';

/** The shared `insertionOrder` is ambiguous in a join. */
const taskInsertionOrder = sql`${tasks}.rowid`;
/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;
const isOpen = eq(tasks.done, false);

function selectListedTasks(database: Database, condition: SQL | undefined) {
  return database
    .select({ ...getTableColumns(tasks), batchName: batches.name })
    .from(tasks)
    .leftJoin(batches, eq(batches.id, tasks.batchId))
    .where(condition);
}

export async function loadTaskList(
  database: Database,
  { batchId, doneLimit = NO_LIMIT }: TaskScope,
): Promise<TaskList> {
  const isInScope = batchId === undefined ? undefined : eq(tasks.batchId, batchId);
  const isDone = and(isInScope, eq(tasks.done, true));
  const [openTasks, doneTasks, doneCount] = await Promise.all([
    selectListedTasks(database, and(isInScope, isOpen)).orderBy(tasks.dueAt, taskInsertionOrder),
    selectListedTasks(database, isDone)
      .orderBy(desc(tasks.doneAt), desc(taskInsertionOrder))
      .limit(doneLimit),
    database.$count(tasks, isDone),
  ]);
  return { openTasks, doneTasks, doneCount };
}

export async function findEarliestOpenTask(database: Database): Promise<ListedTask | null> {
  const [task] = await selectListedTasks(database, isOpen)
    .orderBy(tasks.dueAt, taskInsertionOrder)
    .limit(1);
  return task ?? null;
}

/** Returns the earliest `limit` open tasks that have a reminder due after `now`. */
export async function listUpcomingReminderTasks(
  database: Database,
  now: string,
  limit: number,
): Promise<ListedTask[]> {
  return selectListedTasks(database, and(isOpen, eq(tasks.remind, true), gt(tasks.dueAt, now)))
    .orderBy(tasks.dueAt, taskInsertionOrder)
    .limit(limit);
}

export async function listTasksWithNotification(database: Database): Promise<ListedTask[]> {
  return selectListedTasks(database, isNotNull(tasks.notificationId));
}

/** Returns those of `suggestionKeys` that a task has, whether it is open, done or detached. */
export async function filterAddedSuggestionKeys(
  database: Database,
  suggestionKeys: string[],
): Promise<Set<string | null>> {
  const rows = await database
    .selectDistinct({ suggestionKey: tasks.suggestionKey })
    .from(tasks)
    .where(inArray(tasks.suggestionKey, suggestionKeys));
  return new Set(rows.map(row => row.suggestionKey));
}

export async function findTask(database: Database, taskId: string): Promise<Task | null> {
  const [task] = await database.select().from(tasks).where(eq(tasks.id, taskId));
  return task ?? null;
}

/** Does nothing when a task with the same id exists. */
export async function insertTask(database: Database, task: Task): Promise<void> {
  await database.insert(tasks).values(task).onConflictDoNothing();
}

export async function updateTask(
  database: Database,
  taskId: string,
  changes: Partial<Omit<Task, 'id'>>,
): Promise<void> {
  await database.update(tasks).set(changes).where(eq(tasks.id, taskId));
}

export async function deleteTask(database: Database, taskId: string): Promise<void> {
  await database.delete(tasks).where(eq(tasks.id, taskId));
}
