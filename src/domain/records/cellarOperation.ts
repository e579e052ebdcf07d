import { z } from 'zod';
import { dateTimeSchema, idSchema, makeOptional, optionalTextSchema } from './fields';

export const OPERATION_KINDS = ['pressing', 'racking', 'topping', 'mlfStart', 'mlfEnd'] as const;
export type OperationKind = (typeof OPERATION_KINDS)[number];

export const cellarOperationSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  performedAt: dateTimeSchema,
  kind: z.enum(OPERATION_KINDS),
  volumeAfterL: makeOptional(z.number().positive()),
  note: optionalTextSchema,
});

export type CellarOperation = z.output<typeof cellarOperationSchema>;
