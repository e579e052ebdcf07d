import {
  cellarOperationSchema,
  type CellarOperation,
  type OperationKind,
} from '../../../src/domain/records/cellarOperation';
import type { JournalRecords } from '../../../src/domain/records/journalRecords';
import { taskSchema, type Task } from '../../../src/domain/records/task';
import { BATCH_AGES, type SampleBatchId } from './sampleBatches';
import { getDaysAgo } from './sampleTime';

type OperationRow = [day: number, kind: OperationKind, volumeAfterL?: number, note?: string];

function createTask(id: string, title: string, details: Partial<Task>): Task {
  return taskSchema.parse({ id, title, remind: true, done: false, source: 'user', ...details });
}

function createDoneTask(batchId: SampleBatchId, day: number, title: string): Task {
  const doneAt = getDaysAgo(BATCH_AGES[batchId] - day, 18);
  const details = { batchId, dueAt: doneAt, done: true, doneAt };
  return createTask(`${batchId}-task-${day}`, title, details);
}

function createOperations(batchId: SampleBatchId, rows: OperationRow[]): CellarOperation[] {
  return rows.map(([day, kind, volumeAfterL, note]) =>
    cellarOperationSchema.parse({
      id: `${batchId}-operation-${day}`,
      batchId,
      performedAt: getDaysAgo(BATCH_AGES[batchId] - day, 11),
      kind,
      volumeAfterL,
      note,
    }),
  );
}

export const sampleTasks: Partial<JournalRecords> = {
  tasks: [
    createTask('punch-down', 'Punch down the cap', {
      batchId: 'merlot',
      dueAt: getDaysAgo(0, 7),
      repeatIntervalDays: 1,
    }),
    createTask('order-corks', 'Order corks', { dueAt: getDaysAgo(0, 18), remind: false }),
    createTask('press', 'Press the skins', { batchId: 'merlot', dueAt: getDaysAgo(-2, 10) }),
    createTask('taste', 'Taste for sweetness', { batchId: 'mead', dueAt: getDaysAgo(-12, 19) }),
    createDoneTask('merlot', 3, 'Add yeast nutrient'),
    createDoneTask('merlot', 1, 'Pitch the yeast'),
    createDoneTask('mead', 72, 'Test pH and sulfite'),
    createDoneTask('mead', 7, 'Stir and degas'),
    createDoneTask('zinfandel', 272, 'Wash bottles'),
  ],
  cellarOperations: [
    ...createOperations('mead', [
      [22, 'racking', 10.4, 'Into glass, off the heavy lees'],
      [53, 'topping', 10.8],
    ]),
    ...createOperations('elderflower', [[20, 'racking', 4.5]]),
    ...createOperations('rose', [
      [0, 'pressing', 24],
      [32, 'racking', 22.8],
    ]),
    ...createOperations('zinfandel', [
      [10, 'pressing', 26, 'Free run and a light press'],
      [12, 'racking', 25],
      [15, 'mlfStart'],
      [58, 'mlfEnd'],
      [60, 'racking', 24],
      [150, 'topping', 24.4],
    ]),
    ...createOperations('blackberry', [[16, 'racking', 9]]),
  ],
};
