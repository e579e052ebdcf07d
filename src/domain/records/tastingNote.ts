import { z } from 'zod';
import { SCORE_RANGE } from '../ranges';
import {
  createNumberSchema,
  dateTimeSchema,
  idSchema,
  makeOptional,
  optionalTextSchema,
} from './fields';

export const tastingNoteSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  tastedAt: dateTimeSchema,
  appearance: optionalTextSchema,
  aroma: optionalTextSchema,
  palate: optionalTextSchema,
  score: makeOptional(createNumberSchema(SCORE_RANGE).int()),
  notes: optionalTextSchema,
});

export type TastingNote = z.output<typeof tastingNoteSchema>;
