import { z } from 'zod';
import { SPIRIT_ABV_RANGE } from '../ranges';
import {
  createNumberSchema,
  dateTimeSchema,
  idSchema,
  makeOptional,
  optionalTextSchema,
} from './fields';

export const ADDITION_UNITS = ['g', 'kg', 'ml', 'L', 'tsp', 'oz', 'lb'] as const;
export type AdditionUnit = (typeof ADDITION_UNITS)[number];

export const ADDITION_CATEGORIES = [
  'sugar',
  'water',
  'spirit',
  'yeast',
  'nutrient',
  'sulfite',
  'sorbate',
  'acid',
  'fining',
  'oak',
  'other',
] as const;
export type AdditionCategory = (typeof ADDITION_CATEGORIES)[number];

export const additionSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  addedAt: dateTimeSchema,
  ingredient: z.string().min(1),
  amount: z.number().positive(),
  unit: z.enum(ADDITION_UNITS),
  note: optionalTextSchema,
  category: makeOptional(z.enum(ADDITION_CATEGORIES)),
  /** The strength of a spirit. */
  abvPercent: makeOptional(createNumberSchema(SPIRIT_ABV_RANGE)),
});

export type Addition = z.output<typeof additionSchema>;
