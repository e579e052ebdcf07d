import type { Task } from '../records/task';

/** The fields of the task form. */
export type TaskDetails = Pick<
  Task,
  'title' | 'dueAt' | 'batchId' | 'remind' | 'repeatIntervalDays'
>;

export interface ListedTask extends Task {
  batchName: string | null;
}

export interface TaskScope {
  /** Omit it to list the tasks of every batch and those without one. */
  batchId?: string;
  /** The largest number of done tasks to load. Omit it to load them all. */
  doneLimit?: number;
}

export interface TaskList {
  /** Every open task, earliest due time first. */
  openTasks: ListedTask[];
  /** At most `doneLimit` done tasks, latest first. */
  doneTasks: ListedTask[];
  doneCount: number;
}
