import { estateTemplate } from './estate';
import { gardenTemplate } from './garden';
import { hillsideTemplate } from './hillside';
import { honeycombTemplate } from './honeycomb';
import { kraftTemplate } from './kraft';
import { midnightTemplate } from './midnight';
import { modernTemplate } from './modern';
import { reserveTemplate } from './reserve';
import type { LabelTemplate } from './template';

export const TEMPLATE_IDS = [
  'estate',
  'reserve',
  'modern',
  'garden',
  'kraft',
  'hillside',
  'honeycomb',
  'midnight',
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const DEFAULT_TEMPLATE_ID: TemplateId = 'estate';

export const LABEL_TEMPLATES: Record<TemplateId, LabelTemplate> = {
  estate: estateTemplate,
  reserve: reserveTemplate,
  modern: modernTemplate,
  garden: gardenTemplate,
  kraft: kraftTemplate,
  hillside: hillsideTemplate,
  honeycomb: honeycombTemplate,
  midnight: midnightTemplate,
};
