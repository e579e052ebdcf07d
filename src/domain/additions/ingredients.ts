import type { AdditionCategory, AdditionUnit } from '../records/addition';
import { normalizeSearchText } from '../search';
import type { WeightUnit } from '../units';

export const SUGGESTED_INGREDIENTS = [
  { id: 'sugar', category: 'sugar' },
  { id: 'yeast', category: 'yeast' },
  { id: 'nutrient', category: 'nutrient' },
  { id: 'campden', category: 'sulfite' },
  { id: 'water', category: 'water' },
  { id: 'honey', category: 'sugar' },
  { id: 'metabisulfite', category: 'sulfite' },
  { id: 'sorbate', category: 'sorbate' },
  { id: 'pecticEnzyme', category: 'other' },
  { id: 'acidBlend', category: 'acid' },
  { id: 'tartaricAcid', category: 'acid' },
  { id: 'tannin', category: 'other' },
  { id: 'bentonite', category: 'fining' },
  { id: 'oakChips', category: 'oak' },
  { id: 'brandy', category: 'spirit' },
] as const;

export interface CategorizedIngredient {
  ingredient: string;
  category: AdditionCategory;
}

/**
 * The first matching rule applies, so "yeast nutrient" is a nutrient, "sorbic acid" is sorbate and
 * "bentonite in water" is a fining agent. Keywords are regular expressions that match whole words.
 */
const CATEGORY_RULES = [
  createRule('other', ['sugar[ -](free|substitute)', 'tannin', 'ascorbic', 'acid reducer']),
  createRule('sorbate', ['sorbate', 'sorbic', 'k-?sorb', 'sorbistat', 'stabili[sz]er']),
  createRule('sulfite', ['(meta-?)?(bi)?sul(f|ph)ite', 'campden', 'k[ -]?meta', 'kms', 'so2']),
  createRule('nutrient', ['nutrient', 'energi[sz]er', 'fermaid', 'go[ -]?ferm', 'yeast hull']),
  createRule('nutrient', ['dap', 'diammonium']),
  createRule('yeast', ['yeast', 'lalvin', 'gervin', 'ec[ -]?1118', '71b', 'd47', 'rc[ -]?212']),
  createRule('fining', ['fining', 'bentonite', 'isinglass', 'gelatine?', 'chitosan', 'kieselsol']),
  createRule('fining', ['sparkolloid', 'pvpp', 'egg white']),
  createRule('oak', ['oak']),
  createRule('acid', ['acid', 'tartaric', 'citric', 'malic', 'lemon juice']),
  createRule('sugar', ['sugar', 'honey', 'sucrose', 'dextrose', 'glucose', 'fructose', 'syrup']),
  createRule('sugar', ['molasses', 'treacle', 'demerara', 'concentrate', 'wine conditioner']),
  createRule('spirit', ['spirit', 'brandy', 'cognac', 'vodka', 'rum', 'gin', 'whiske?y', 'grappa']),
  createRule('water', ['water']),
];

function createRule(category: AdditionCategory, keywords: string[]) {
  return { category, pattern: new RegExp(`\\b(${keywords.join('|')})s?\\b`) };
}

/** Returns the category that an ingredient's name implies, or `other` for an unknown name. */
export function inferCategory(ingredient: string): AdditionCategory {
  const name = normalizeSearchText(ingredient);
  return CATEGORY_RULES.find(({ pattern }) => pattern.test(name))?.category ?? 'other';
}

/**
 * Returns the category of an edited ingredient name. `assignment`, the last category that was set
 * explicitly, applies only while `ingredient` contains its name and implies no different category.
 */
export function resolveCategory(
  ingredient: string,
  assignment: CategorizedIngredient,
): AdditionCategory {
  const assignedName = normalizeSearchText(assignment.ingredient).trim();
  const inferredCategory = inferCategory(ingredient);
  const isSameIngredient =
    assignedName !== '' &&
    ` ${normalizeSearchText(ingredient)} `.includes(` ${assignedName} `) &&
    inferredCategory === inferCategory(assignedName);
  return isSameIngredient ? assignment.category : inferredCategory;
}

export function isCampdenTablet(ingredient: string): boolean {
  return normalizeSearchText(ingredient).includes('campden');
}

export function getDefaultUnit(category: AdditionCategory, weightUnit: WeightUnit): AdditionUnit {
  switch (category) {
    case 'water':
      return 'L';
    case 'spirit':
      return 'ml';
    // These doses are small fractions of an ounce, and their packets state grams in every country.
    case 'yeast':
    case 'nutrient':
    case 'sulfite':
    case 'sorbate':
      return 'g';
    default:
      return weightUnit;
  }
}
