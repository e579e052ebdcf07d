export const GRAVITY_UNITS = ['sg', 'brix'] as const;
export type GravityUnit = (typeof GRAVITY_UNITS)[number];

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** `gal` is the US gallon. */
export const VOLUME_UNITS = ['L', 'gal', 'imperialGal'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const WEIGHT_UNITS = ['g', 'oz'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const LITRES_PER_UNIT: Record<VolumeUnit, number> = {
  L: 1,
  gal: 3.785411784,
  imperialGal: 4.54609,
};

const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 };
export type MassUnit = keyof typeof GRAMS_PER_UNIT;

export function convertToLitres(volume: number, unit: VolumeUnit): number {
  return volume * LITRES_PER_UNIT[unit];
}

export function convertFromLitres(litres: number, unit: VolumeUnit): number {
  return litres / LITRES_PER_UNIT[unit];
}

export function convertToGrams(mass: number, unit: MassUnit): number {
  return mass * GRAMS_PER_UNIT[unit];
}

export function convertFromGrams(grams: number, unit: MassUnit): number {
  return grams / GRAMS_PER_UNIT[unit];
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'C' ? temperature : ((temperature - 32) * 5) / 9;
}

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'C' ? tempC : (tempC * 9) / 5 + 32;
}
