import { z } from 'zod';
import { dateTimeSchema, fileNameSchema, idSchema, optionalTextSchema } from './fields';

export const photoSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  fileName: fileNameSchema,
  caption: optionalTextSchema,
  takenAt: dateTimeSchema,
});

export type Photo = z.output<typeof photoSchema>;
