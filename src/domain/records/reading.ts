import { z } from 'zod';
import { BRIX_RANGE, PH_RANGE, SG_RANGE, TA_GL_RANGE, TEMPERATURE_C_RANGE } from '../ranges';
import {
  createNumberSchema,
  dateTimeSchema,
  idSchema,
  makeOptional,
  optionalTextSchema,
} from './fields';

export const INSTRUMENTS = ['hydrometer', 'refractometer'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export const readingSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  takenAt: dateTimeSchema,
  /** For a refractometer reading, the SG after the correction for alcohol. */
  sg: createNumberSchema(SG_RANGE),
  tempC: makeOptional(createNumberSchema(TEMPERATURE_C_RANGE)),
  ph: makeOptional(createNumberSchema(PH_RANGE)),
  taGL: makeOptional(createNumberSchema(TA_GL_RANGE)),
  note: optionalTextSchema,
  /** Null counts as a hydrometer. */
  instrument: makeOptional(z.enum(INSTRUMENTS)),
  /** The Brix that a refractometer showed. */
  measuredBrix: makeOptional(createNumberSchema(BRIX_RANGE)),
});

export type Reading = z.output<typeof readingSchema>;
