import { z } from 'zod';
import { dateTimeSchema, idSchema } from './fields';

export const bottleLotSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  bottledAt: dateTimeSchema,
  sizeMl: z.int().min(1),
  countStart: z.int().min(1),
  countLeft: z.int().min(0),
});

export type BottleLot = z.output<typeof bottleLotSchema>;
