import { v5 as createNameUuid } from 'uuid';
import type { CellarOperation } from '../records/cellarOperation';
import { taskSchema, type Task } from '../records/task';
import { identifyTaskKind } from '../suggestions/suggestionKeys';
import { calculateNextDueAt } from './taskSchedule';

/** The UUID namespace of every id that is derived from a task. */
export const TASK_ID_NAMESPACE = '6f1d3c0e-8a54-4b7f-9c21-5e0b7a9d4c38';

/**
 * The records that completing a task creates. Their ids derive from the task's id, so reopening the
 * task finds them and completing it again duplicates neither.
 */
export interface CompletionRecords {
  racking: CellarOperation | null;
  nextTask: Task | null;
}

export function isRackingTask(task: Pick<Task, 'title' | 'suggestionKey' | 'batchId'>): boolean {
  return task.batchId !== null && identifyTaskKind(task) === 'rack';
}

export function createCompletionRecords(task: Task, doneAt: string): CompletionRecords {
  return { racking: createRacking(task, doneAt), nextTask: createNextTask(task, doneAt) };
}

function createRacking(task: Task, doneAt: string): CellarOperation | null {
  if (task.batchId === null || !isRackingTask(task)) return null;
  return {
    id: createNameUuid(`racking:${task.id}`, TASK_ID_NAMESPACE),
    batchId: task.batchId,
    performedAt: doneAt,
    kind: 'racking',
    volumeAfterL: null,
    note: null,
  };
}

function createNextTask(task: Task, doneAt: string): Task | null {
  if (task.repeatIntervalDays === null) return null;
  return taskSchema.parse({
    ...task,
    id: createNameUuid(`next:${task.id}`, TASK_ID_NAMESPACE),
    dueAt: calculateNextDueAt(task.dueAt, task.repeatIntervalDays, doneAt),
    notificationId: null,
    done: false,
    doneAt: null,
  });
}
