import { z } from 'zod';
import { dateTimeSchema, fileNameSchema, idSchema, makeOptional } from './fields';

export const labelSettingsSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  template: z.string(),
  title: z.string(),
  vintage: makeOptional(z.int()),
  styleText: z.string(),
  abvText: z.string(),
  freeText: z.string(),
  bgColor: z.string(),
  textColor: z.string(),
  font: z.string(),
  /** A factor applied to the template's text sizes. */
  textScale: z.number().positive().default(1),
  imageFile: makeOptional(fileNameSchema),
  updatedAt: dateTimeSchema,
});

export type LabelSettings = z.output<typeof labelSettingsSchema>;
