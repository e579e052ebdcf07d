import { z } from 'zod';
import { dateTimeSchema, makeOptional } from './records/fields';
import { INSTRUMENTS } from './records/reading';
import { GRAVITY_UNITS, TEMPERATURE_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from './units';

export const settingsSchema = z.object({
  gravityUnit: z.enum(GRAVITY_UNITS),
  tempUnit: z.enum(TEMPERATURE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  weightUnit: z.enum(WEIGHT_UNITS),
  proUnlocked: z.boolean().default(false),
  purchaseRef: makeOptional(z.string()),
  dismissedSuggestions: z.array(z.string()).default([]),
  /** Ticked step ids by checklist id. */
  checklistTicks: z.record(z.string(), z.array(z.string())).default({}),
  /** The instrument last chosen for a Brix reading after fermentation started. */
  brixInstrument: makeOptional(z.enum(INSTRUMENTS)),
  hydrometerCalibrationTempC: z.number().default(20),
  lastBackupAt: makeOptional(dateTimeSchema),
  /** The time of the first journal change that no backup contains. */
  unsavedChangesSince: makeOptional(dateTimeSchema),
});

export type Settings = z.output<typeof settingsSchema>;

/** Returns first-launch settings for an ISO 3166 country code. */
export function createDefaultSettings(countryCode: string): Settings {
  const usesUsUnits = countryCode === 'US';
  return settingsSchema.parse({
    gravityUnit: 'sg',
    tempUnit: usesUsUnits ? 'F' : 'C',
    volumeUnit: usesUsUnits ? 'gal' : 'L',
    weightUnit: usesUsUnits ? 'oz' : 'g',
  });
}
