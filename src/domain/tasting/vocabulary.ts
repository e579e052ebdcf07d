import type { WineStyle } from '../records/batch';

export const HUES = [
  'straw',
  'lemon',
  'gold',
  'amber',
  'copper',
  'brown',
  'salmon',
  'pink',
  'ruby',
  'purple',
  'garnet',
  'tawny',
] as const;
export type Hue = (typeof HUES)[number];

export const CLARITY_LEVELS = ['brilliant', 'clear', 'hazy', 'cloudy'] as const;

const STYLE_AROMAS = {
  red: ['cherry', 'plum', 'blackberry', 'pepper', 'vanilla', 'oak', 'earthy'],
  white: ['citrus', 'apple', 'pear', 'peach', 'floral', 'grassy', 'oak'],
  rosé: ['strawberry', 'raspberry', 'melon', 'citrus', 'peach', 'floral'],
  fruit: ['blackberry', 'plum', 'apple', 'jammy', 'floral', 'spice'],
  mead: ['honey', 'floral', 'citrus', 'beeswax', 'vanilla', 'spice'],
  other: ['fruity', 'floral', 'citrus', 'spice', 'earthy', 'oak'],
} as const;

/** Offered for every style, because they signal a young or a faulty wine. */
const DIAGNOSTIC_AROMAS = ['yeasty', 'rottenEgg', 'vinegar'] as const;

export type Aroma = (typeof STYLE_AROMAS)[WineStyle][number] | (typeof DIAGNOSTIC_AROMAS)[number];

export const PALATE_DESCRIPTORS = [
  'dry',
  'offDry',
  'sweet',
  'crisp',
  'sharp',
  'smooth',
  'tannic',
  'light',
  'fullBodied',
  'hot',
  'balanced',
] as const;

export function listAromas(style: WineStyle): Aroma[] {
  return [...STYLE_AROMAS[style], ...DIAGNOSTIC_AROMAS];
}
