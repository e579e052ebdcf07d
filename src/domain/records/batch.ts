import { z } from 'zod';
import { BATCH_NAME_MAX_LENGTH } from '../ranges';
import { VOLUME_UNITS } from '../units';
import {
  dateTimeSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  optionalTextSchema,
} from './fields';

export const WINE_STYLES = ['red', 'white', 'rosé', 'fruit', 'mead', 'other'] as const;
export type WineStyle = (typeof WINE_STYLES)[number];

export const BATCH_STATUSES = ['active', 'finished'] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

export const batchSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(BATCH_NAME_MAX_LENGTH),
  style: z.enum(WINE_STYLES),
  base: z.string(),
  startDate: localDateSchema,
  /** The target volume in `volumeUnit`. 0 means that the user entered none. */
  volume: z.number().nonnegative(),
  volumeUnit: z.enum(VOLUME_UNITS),
  yeast: optionalTextSchema,
  notes: optionalTextSchema,
  status: z.enum(BATCH_STATUSES),
  finishedAt: makeOptional(localDateSchema),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type Batch = z.output<typeof batchSchema>;

/** The fields of the batch form. */
export type BatchDetails = Omit<Batch, 'id' | 'status' | 'finishedAt' | 'createdAt' | 'updatedAt'>;
