import { z } from 'zod';
import { REPEAT_INTERVAL_DAYS_RANGE, TASK_TITLE_MAX_LENGTH } from '../ranges';
import {
  createNumberSchema,
  dateTimeSchema,
  idSchema,
  makeOptional,
  optionalTextSchema,
} from './fields';

export const TASK_SOURCES = ['user', 'suggested'] as const;

export const taskSchema = z.object({
  id: idSchema,
  batchId: makeOptional(idSchema),
  title: z.string().min(1).max(TASK_TITLE_MAX_LENGTH),
  dueAt: dateTimeSchema,
  remind: z.boolean(),
  notificationId: optionalTextSchema,
  done: z.boolean(),
  doneAt: makeOptional(dateTimeSchema),
  source: z.enum(TASK_SOURCES),
  suggestionKey: optionalTextSchema,
  repeatIntervalDays: makeOptional(createNumberSchema(REPEAT_INTERVAL_DAYS_RANGE).int()),
});

export type Task = z.output<typeof taskSchema>;
