import type { AdditionCategory } from '../domain/records/addition';
import type { IconName } from './icons';
import type { Tone } from './theme';

export const CATEGORY_ICONS: Record<AdditionCategory, { name: IconName; tone: Tone }> = {
  sugar: { name: 'cube-outline', tone: 'warning' },
  water: { name: 'water-outline', tone: 'neutral' },
  spirit: { name: 'bottle-outline', tone: 'warning' },
  yeast: { name: 'sparkles-outline', tone: 'success' },
  nutrient: { name: 'nutrition-outline', tone: 'success' },
  sulfite: { name: 'shield-checkmark-outline', tone: 'accent' },
  sorbate: { name: 'pause-circle-outline', tone: 'accent' },
  acid: { name: 'flask-outline', tone: 'accent' },
  fining: { name: 'funnel-outline', tone: 'neutral' },
  oak: { name: 'leaf-outline', tone: 'warning' },
  other: { name: 'beaker-outline', tone: 'neutral' },
};
