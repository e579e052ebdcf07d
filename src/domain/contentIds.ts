/** Ids that link calculators, guides, glossary terms and suggestions to each other. */

export const CALCULATOR_IDS = [
  'brixSg',
  'sugarAddition',
  'sugarWater',
  'targetGravity',
  'dilution',
  'acid',
  'temperatureCorrection',
  'refractometer',
  'nutrient',
  'abv',
  'sulfite',
  'sorbate',
  'backSweetening',
  'blending',
  'bottleCount',
] as const;
export type CalculatorId = (typeof CALCULATOR_IDS)[number];

export const GUIDE_IDS = [
  'first-batch',
  'kits',
  'fruit-wine',
  'red-from-grapes',
  'white-from-grapes',
  'mead',
  'hydrometer',
  'racking',
  'stabilising',
  'bottling',
  'troubleshooting',
  'safety',
] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

/** The glossary terms that form fields can open. */
export const FIELD_TERM_IDS = [
  'sg',
  'brix',
  'ph',
  'ta',
  'free-so2',
  'molecular-so2',
  'abv',
  'yan',
  'mlf',
  'must',
] as const;
export type FieldTermId = (typeof FIELD_TERM_IDS)[number];
