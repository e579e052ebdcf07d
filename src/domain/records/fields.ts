import { z } from 'zod';
import type { Range } from '../ranges';

export const idSchema = z.string().min(1).max(100);

/** A local calendar date, `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

/** An instant, normalized to UTC so that text order equals time order. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString());

/** A bare file name: no directory separator, no control character and no leading dot. */
export const fileNameSchema = z
  .string()
  .max(200)
  // eslint-disable-next-line no-control-regex
  .regex(/^(?!\.)[^/\\:\u0000-\u001f]+$/);

export function createNumberSchema(range: Range): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

/** Accepts an absent or null value, and outputs null for both. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const optionalTextSchema = makeOptional(z.string());
