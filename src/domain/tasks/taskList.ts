import type { Task } from '../records/task';

/** The fields of the task form. */
export type TaskDetails = Pick<
  Task,
  'title' | 'dueAt' | 'batchId' | 'remind' | 'repeatIntervalDays'
>;

export interface ListedTask extends Task {
  batchName: string | null;
}

export interface TaskList {
  /** Every open task, earliest due time first. */
  openTasks: ListedTask[];
  /** The requested number of done tasks, latest first. */
  doneTasks: ListedTask[];
  doneCount: number;
}
