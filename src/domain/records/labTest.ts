import { z } from 'zod';
import { FREE_SO2_MGL_RANGE, PH_RANGE, TA_GL_RANGE } from '../ranges';
import {
  createNumberSchema,
  dateTimeSchema,
  idSchema,
  makeOptional,
  optionalTextSchema,
} from './fields';

interface LabMeasurements {
  ph: number | null;
  taGL: number | null;
  freeSo2MgL: number | null;
}

export function hasLabMeasurement({ ph, taGL, freeSo2MgL }: LabMeasurements): boolean {
  return ph !== null || taGL !== null || freeSo2MgL !== null;
}

export const labTestSchema = z
  .object({
    id: idSchema,
    batchId: idSchema,
    testedAt: dateTimeSchema,
    ph: makeOptional(createNumberSchema(PH_RANGE)),
    taGL: makeOptional(createNumberSchema(TA_GL_RANGE)),
    freeSo2MgL: makeOptional(createNumberSchema(FREE_SO2_MGL_RANGE)),
    note: optionalTextSchema,
  })
  .refine(hasLabMeasurement, 'At least one of ph, taGL and freeSo2MgL is required');

export type LabTest = z.output<typeof labTestSchema>;
