import strings from '../../i18n/en/additions.json';
import {
  getDefaultUnit,
  inferCategory,
  resolveCategory,
  SUGGESTED_INGREDIENTS,
} from './ingredients';

describe('inferCategory', () => {
  test.each([
    ['sugar', 'sugar'],
    ['Orange blossom HONEY', 'sugar'],
    ['Sugar syrup in water', 'sugar'],
    ['Campden tablets', 'sulfite'],
    ['sulphite', 'sulfite'],
    ['Sodium metabisulphite', 'sulfite'],
    ['SO₂', 'sulfite'],
    ['K-meta', 'sulfite'],
    ['Sorbic acid', 'sorbate'],
    ['Yeast nutrient', 'nutrient'],
    ['Champagne yeast', 'yeast'],
    ['Brandy-soaked oak chips', 'oak'],
    ['Bentonite in water', 'fining'],
    ['Vodka', 'spirit'],
    ['Spring water', 'water'],
  ])('%s is in category %s', (ingredient, expectedCategory) => {
    expect(inferCategory(ingredient)).toBe(expectedCategory);
  });

  test.each(['Honeysuckle', 'Watermelon', 'Ginger', 'Copper sulfate', 'Sugar-free sweetener', ''])(
    '"%s" matches no category',
    ingredient => {
      expect(inferCategory(ingredient)).toBe('other');
    },
  );

  test.each(SUGGESTED_INGREDIENTS)('agrees with the suggestion $id', ({ id, category }) => {
    expect(inferCategory(strings.ingredients[id])).toBe(category);
  });
});

describe('resolveCategory', () => {
  const assignment = { ingredient: 'Slivovitz', category: 'spirit' };

  test('keeps the assigned category when words are added to the name', () => {
    expect(resolveCategory('Old slivovitz', assignment)).toBe('spirit');
  });

  test('drops the assigned category when the name is replaced', () => {
    expect(resolveCategory('Cinnamon', assignment)).toBe('other');
  });

  test('drops the assigned category when an added word implies another', () => {
    expect(resolveCategory('Slivovitz yeast', assignment)).toBe('yeast');
  });

  test('drops the assigned category when the name becomes part of a longer word', () => {
    expect(resolveCategory('Honeysuckle', { ingredient: 'Honey', category: 'sugar' })).toBe(
      'other',
    );
  });
});

test.each([
  ['sugar', 'g', 'g'],
  ['sugar', 'oz', 'oz'],
  ['sulfite', 'oz', 'g'],
  ['water', 'oz', 'L'],
  ['spirit', 'g', 'ml'],
])('the default unit of %s with weight unit %s is %s', (category, weightUnit, expectedUnit) => {
  expect(getDefaultUnit(category, weightUnit)).toBe(expectedUnit);
});
